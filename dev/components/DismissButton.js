import X from 'lucide-react-native/icons/x';
import Button from './Button';

export default function DismissButton({ label, onClick }) {
  return (
    <Button variant="icon-only" Icon={X} aria-label={label} onClick={onClick} />
  );
}
