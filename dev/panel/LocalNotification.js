import usePhone from '../browser/usePhone';
import AppTile from '../components/AppTile';
import Button from '../components/Button';
import DismissButton from '../components/DismissButton';
import EntryText from '../components/EntryText';
import { AFTERBELL } from '../data/apps';

/** One of Afterbell's own notifications, with its press, action and dismissal. */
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
      <DismissButton
        label={`Swipe away: ${title}`}
        onClick={() => simulator.dismissLocalNotification(id)}
      />
    </div>
  );
}
