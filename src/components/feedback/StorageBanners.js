import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { commitState } from '../../application/commitState';
import useServices from '../../hooks/useServices';
import { quarantineNoticeDismissed } from '../../store/metadataSlice';
import Banner from './Banner';

const StorageBanners = () => {
  const dispatch = useDispatch();
  const hasSaveFailed = useSelector(state => state.storageStatus.hasSaveFailed);
  const hasQuarantineNotice = useSelector(
    state => state.metadata.hasQuarantineNotice,
  );
  const consequence = useServices().listener
    ? 'New notifications stay in the status bar until saving works again.'
    : 'Your latest changes are not stored yet.';
  return (
    <>
      {hasSaveFailed && (
        <Banner
          testID="save-failed-banner"
          tone="error"
          title="Saving failed"
          message={`${consequence} Check that your phone has free space.`}
          actions={[
            { label: 'Try again', onPress: () => dispatch(commitState()) },
          ]}
        />
      )}
      {hasQuarantineNotice && (
        <Banner
          testID="quarantine-banner"
          tone="warning"
          title="Some saved data was damaged"
          message="Afterbell set it aside and opened the rest. A few items may be missing."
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
