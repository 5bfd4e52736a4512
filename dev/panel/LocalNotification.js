import usePhone from '../browser/usePhone';
import AppTile from '../components/AppTile';
import Button from '../components/Button';
import EntryText from '../components/EntryText';
import { AFTERBELL } from '../data/apps';

/** One of Afterbell's own notifications, with its tap and its action. */
export default function LocalNotification({ notification }) {
  const { simulator } = usePhone();
  const { id, title, body, action } = notification;
  return (
    <div className="entry" data-testid={`local-notification-${id}`}>
      <button
        type="button"
        className="entry entry-button"
        onClick={() => simulator.pressNotification(id)}
      >
        <AppTile packageName={AFTERBELL.packageName} />
        <EntryText title={title} text={body} />
      </button>
      {action && (
        <Button
          variant="tonal"
          onClick={() => simulator.pressNotificationAction(action.id)}
        >
          {action.label}
        </Button>
      )}
    </div>
  );
}
