import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import usePhone from '../browser/usePhone';
import AppTile from '../components/AppTile';
import Button from '../components/Button';
import { AFTERBELL } from '../data/apps';

/** A page about Afterbell in the phone's own settings. */
export default function SystemPage({ title, children }) {
  const { simulator } = usePhone();
  return (
    <div role="dialog" aria-label={title} className="system-page">
      <header>
        <Button
          autoFocus
          variant="tonal"
          Icon={ArrowLeft}
          data-testid="system-back"
          onClick={() => simulator.setForeground(true)}
        >
          Back
        </Button>
        <span className="hint">System settings</span>
      </header>
      <h2>{title}</h2>
      <div className="system-page-app">
        <AppTile packageName={AFTERBELL.packageName} size={56} />
        {AFTERBELL.appLabel}
      </div>
      {children}
    </div>
  );
}
