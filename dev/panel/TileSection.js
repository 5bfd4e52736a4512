import BellDot from 'lucide-react-native/icons/bell-dot';
import usePhone from '../browser/usePhone';
import EntryText from '../components/EntryText';
import Section from '../components/Section';

export default function TileSection() {
  const { simulator, tile } = usePhone();
  return (
    <Section title="Quick Settings">
      <button
        type="button"
        aria-pressed={tile.isActive}
        className="entry quick-tile"
        data-testid="quick-settings-tile"
        onClick={simulator.pressTile}
      >
        <BellDot size={20} />
        <EntryText title="Collect All" text={tile.subtitle} />
      </button>
    </Section>
  );
}
