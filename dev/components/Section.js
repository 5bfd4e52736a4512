export default function Section({ title, detail, children }) {
  return (
    <section aria-label={title} className="section">
      <header>
        <h3>{title}</h3>
        {detail}
      </header>
      {children}
    </section>
  );
}
