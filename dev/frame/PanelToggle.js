import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import Button from '../components/Button';

export default function PanelToggle({ isOpen, onChange }) {
  return (
    <Button
      variant="tonal"
      Icon={isOpen ? X : SlidersHorizontal}
      aria-expanded={isOpen}
      onClick={() => onChange(!isOpen)}
    >
      Simulator
    </Button>
  );
}
