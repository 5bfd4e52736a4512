export default function EntryText({ title, text, note }) {
  return (
    <span className="entry-text">
      <strong>{title}</strong>
      {text && <span>{text}</span>}
      {note && <small className="hint">{note}</small>}
    </span>
  );
}
