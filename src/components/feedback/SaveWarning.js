import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { commitState } from '../../application/commitState';
import useServices from '../../hooks/useServices';
import Banner from './Banner';

/** Renders a banner while the last save has failed or is stalled. */
const SaveWarning = ({ style }) => {
  const dispatch = useDispatch();
  const { listener } = useServices();
  const { hasSaveFailed, isSaveStalled } = useSelector(
    state => state.storageStatus,
  );
  const message = listener
    ? 'Changes are not saved, and notifications stay in the status bar.'
    : 'Changes are not saved.';
  if (hasSaveFailed) {
    return (
      <Banner
        testID="save-failed-banner"
        tone="error"
        title="Saving failed"
        message={`${message} Check for free space.`}
        titleAction={{
          label: 'Try again',
          onPress: () => dispatch(commitState()),
        }}
        style={style}
      />
    );
  }
  return (
    isSaveStalled && (
      <Banner
        testID="save-stalled-banner"
        tone="warning"
        title="Saving is taking too long"
        message={message}
        style={style}
      />
    )
  );
};

export default memo(SaveWarning);
