/** `options` is a list of `{ value, label }`; `label` defaults to `value`. */
export default function Select({ label, options, onChange, ...selectProps }) {
  return (
    <label className="setting">
      {label}
      <select
        className="input"
        onChange={event => onChange?.(event.target.value)}
        {...selectProps}
      >
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label ?? option.value}
          </option>
        ))}
      </select>
    </label>
  );
}
