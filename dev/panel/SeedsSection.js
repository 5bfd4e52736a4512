import { reloadWithParameter } from '../browser/pageUrl';
import Button from '../components/Button';
import Section from '../components/Section';
import { SEEDS } from '../data/seeds';

export default function SeedsSection() {
  return (
    <Section title="Start over" detail="Replaces everything on the phone">
      <div className="button-row">
        {Object.entries(SEEDS).map(([name, { label }]) => (
          <Button key={name} onClick={() => reloadWithParameter('seed', name)}>
            {label}
          </Button>
        ))}
      </div>
    </Section>
  );
}
