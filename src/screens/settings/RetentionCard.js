import { memo, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import { formatCount } from '../../domain/formatCount';
import { EVENT_RETENTION_DAYS } from '../../domain/retention';
import { MAX_RETENTION_DAYS } from '../../domain/settings';
import useNow from '../../hooks/useNow';
import { countExpiredRecords } from '../../store/selectors/inbox';
import { retentionChanged } from '../../store/settingsSlice';
import PickerField from './PickerField';

const RETENTION_OPTIONS = Array.from(
  { length: MAX_RETENTION_DAYS },
  (_, index) => ({ value: index + 1, label: formatCount(index + 1, 'day') }),
);

const RetentionCard = () => {
  const dispatch = useDispatch();
  const now = useNow();
  const retentionDays = useSelector(state => state.settings.retentionDays);
  const notifications = useSelector(state => state.notifications);
  const expiredCount = useMemo(
    () => countExpiredRecords(notifications, retentionDays, now),
    [notifications, retentionDays, now],
  );
  return (
    <Card title="Inbox">
      <PickerField
        label="Keep notifications for"
        options={RETENTION_OPTIONS}
        value={retentionDays}
        onChange={days => dispatch(retentionChanged(days))}
        testID="settings-retention"
      />
      {expiredCount > 0 && (
        <AppText role="status" aria-live="polite" color="warning">
          {formatCount(expiredCount, 'notification')} older than that will be
          deleted at the next daily clean-up.
        </AppText>
      )}
      <AppText variant="caption" color="muted">
        Reports keep counts, without any text, for {EVENT_RETENTION_DAYS} days.
      </AppText>
    </Card>
  );
};

export default memo(RetentionCard);
