export default function Switch({ label, isOn, onChange }) {
  return (
    <button
      type="button"
      role="switch"
      aria-checked={isOn}
      className="setting switch"
      onClick={() => onChange(!isOn)}
    >
      {label}
      <span className="switch-track" />
    </button>
  );
}
