import usePhone from '../browser/usePhone';
import OutputEntry from '../components/OutputEntry';
import Section from '../components/Section';

const MAX_ROW_COUNT = 5;

export default function OutputsSection() {
  const recentOutputs = usePhone().outputs.slice(-MAX_ROW_COUNT).reverse();
  return (
    <Section title="Sent out by the app">
      {recentOutputs.map(output => (
        <OutputEntry key={output.id} output={output} />
      ))}
      {recentOutputs.length === 0 && (
        <p className="hint">
          What Afterbell shares, copies or opens shows here.
        </p>
      )}
    </Section>
  );
}
