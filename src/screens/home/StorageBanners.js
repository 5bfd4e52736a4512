import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { commitState } from '../../application/commitState';
import Banner from '../../components/Banner';
import { quarantineNoticeDismissed } from '../../store/historySlice';
import { selectIsInboxFull } from '../../store/selectors/inbox';

const StorageBanners = ({ onOpenInbox }) => {
  const dispatch = useDispatch();
  const hasSaveFailed = useSelector(state => state.storageStatus.hasSaveFailed);
  const isInboxFull = useSelector(selectIsInboxFull);
  const hasQuarantineNotice = useSelector(
    state => state.history.hasQuarantineNotice,
  );
  return (
    <>
      {hasSaveFailed && (
        <Banner
          testID="save-failed-banner"
          tone="error"
          title="Saving failed"
          message="New notifications stay in the status bar until saving works again. Check that your phone has free space."
          actions={[
            { label: 'Try again', onPress: () => dispatch(commitState()) },
          ]}
        />
      )}
      {isInboxFull && (
        <Banner
          testID="inbox-full-banner"
          tone="warning"
          title="Your inbox is full"
          message="New notifications stay in the status bar. Clear an app, or keep notifications for fewer days in Settings."
          actions={[{ label: 'Open Inbox', onPress: onOpenInbox }]}
        />
      )}
      {hasQuarantineNotice && (
        <Banner
          testID="quarantine-banner"
          tone="warning"
          title="Some saved data was damaged"
          message="Afterbell set it aside and opened the rest. A few notifications, plans or settings may be missing."
          actions={[
            {
              label: 'Got it',
              onPress: () => dispatch(quarantineNoticeDismissed()),
            },
          ]}
        />
      )}
    </>
  );
};

export default memo(StorageBanners);
