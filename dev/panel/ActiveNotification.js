import { formatAppLabel } from '../../src/domain/apps';
import { getPostOutcome } from '../browser/getPostOutcome';
import usePhone from '../browser/usePhone';
import AppTile from '../components/AppTile';
import DismissButton from '../components/DismissButton';
import EntryText from '../components/EntryText';

// `postNotification` accepts wrongly typed fields, which React cannot render.
const isText = value => typeof value === 'string' && value !== '';

export default function ActiveNotification({ payload }) {
  const { simulator, runtime } = usePhone();
  const { title, text, bigText, messages, progressMax } = payload;
  const lastMessage = Array.isArray(messages) ? messages.at(-1) : undefined;
  const { reason } = getPostOutcome(runtime, payload);
  return (
    <div className="entry" data-testid="status-bar-row">
      <AppTile packageName={payload.packageName} />
      <EntryText
        title={[formatAppLabel(payload), title].filter(isText).join(' · ')}
        text={[lastMessage?.text, text, bigText].find(isText)}
        note={reason && `Stays because ${reason}`}
      />
      {progressMax > 0 && (
        <progress value={payload.progress} max={progressMax} />
      )}
      <DismissButton
        label="Swipe away"
        onClick={() => simulator.dismissNotification(payload.key)}
      />
    </div>
  );
}
