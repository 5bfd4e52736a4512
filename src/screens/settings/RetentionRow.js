import { memo, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../domain/formatCount';
import { MAX_RETENTION_DAYS } from '../../domain/settings';
import useNow from '../../hooks/useNow';
import { countExpiredRecords } from '../../store/selectors/inbox';
import { retentionChanged } from '../../store/settingsSlice';
import PickerRow from './PickerRow';
import RowWarning from './RowWarning';

const RETENTION_OPTIONS = Array.from(
  { length: MAX_RETENTION_DAYS },
  (_, index) => ({ value: index + 1, label: formatCount(index + 1, 'day') }),
);

const RetentionRow = () => {
  const dispatch = useDispatch();
  const now = useNow();
  const retentionDays = useSelector(state => state.settings.retentionDays);
  const notifications = useSelector(state => state.notifications);
  // Records expire every day, so the warning appears only after a change.
  const [isChanged, setIsChanged] = useState(false);
  const expiredCount = useMemo(
    () =>
      isChanged ? countExpiredRecords(notifications, retentionDays, now) : 0,
    [isChanged, notifications, retentionDays, now],
  );
  const changeRetention = days => {
    setIsChanged(true);
    dispatch(retentionChanged(days));
  };
  return (
    <>
      <PickerRow
        title="Keep notifications"
        options={RETENTION_OPTIONS}
        value={retentionDays}
        onChange={changeRetention}
        testID="settings-retention"
      />
      {expiredCount > 0 && (
        <RowWarning
          message={`${formatCount(
            expiredCount,
            'notification',
          )} older than that will be deleted at the next daily clean-up.`}
        />
      )}
    </>
  );
};

export default memo(RetentionRow);
