import { formatNumber } from '../../src/domain/formatCount';
import usePhone from '../browser/usePhone';
import Button from '../components/Button';
import Section from '../components/Section';
import ActiveNotification from './ActiveNotification';
import LocalNotification from './LocalNotification';

const MAX_ROW_COUNT = 8;

export default function StatusBarSection() {
  const { simulator, activeNotifications, localNotifications } = usePhone();
  const recentPayloads = activeNotifications.slice(-MAX_ROW_COUNT).reverse();
  const olderCount = activeNotifications.length - recentPayloads.length;
  const dismissAll = () =>
    activeNotifications.forEach(({ key }) =>
      simulator.dismissNotification(key),
    );
  const dismissButton = recentPayloads.length > 0 && (
    <Button variant="plain" onClick={dismissAll}>
      Swipe all away
    </Button>
  );

  return (
    <Section title="In the status bar" detail={dismissButton}>
      {localNotifications.map(item => (
        <LocalNotification key={item.id} notification={item} />
      ))}
      {recentPayloads.map(payload => (
        <ActiveNotification key={payload.key} payload={payload} />
      ))}
      {olderCount > 0 && (
        <p className="hint">And {formatNumber(olderCount)} older.</p>
      )}
      {localNotifications.length + recentPayloads.length === 0 && (
        <p className="hint">Empty. What Afterbell lets through stays here.</p>
      )}
    </Section>
  );
}
