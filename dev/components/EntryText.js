export default function EntryText({ title, text }) {
  return (
    <span className="entry-text">
      <strong>{title}</strong>
      {text && <span>{text}</span>}
    </span>
  );
}
