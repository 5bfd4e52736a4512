import X from 'lucide-react-native/icons/x';
import usePhone from '../browser/usePhone';
import AppTile from '../components/AppTile';
import Button from '../components/Button';
import EntryText from '../components/EntryText';

// `postNotification` accepts wrongly typed fields, which React cannot render.
const isText = value => typeof value === 'string' && value !== '';

export default function ActiveNotification({ payload }) {
  const { simulator } = usePhone();
  const { appLabel, title, text, bigText, messages, progressMax } = payload;
  const lastMessage = Array.isArray(messages) ? messages.at(-1) : undefined;
  return (
    <div className="entry" data-testid="status-bar-row">
      <AppTile packageName={payload.packageName} />
      <EntryText
        title={[appLabel, title].filter(isText).join(' · ')}
        text={[lastMessage?.text, text, bigText].find(isText)}
      />
      {progressMax > 0 && (
        <progress value={payload.progress} max={progressMax} />
      )}
      <Button
        variant="icon-only"
        Icon={X}
        aria-label="Swipe away"
        onClick={() => simulator.dismissNotification(payload.key)}
      />
    </div>
  );
}
