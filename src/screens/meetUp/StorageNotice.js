import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { commitState } from '../../application/commitState';
import Banner from '../../components/Banner';
import { quarantineNoticeDismissed } from '../../store/historySlice';

const SAVE_FAILED = {
  tone: 'error',
  title: 'Changes aren’t being saved',
  message: 'Free up some space on your phone, then try again.',
  label: 'Try again',
  createAction: commitState,
};

const QUARANTINED = {
  tone: 'warning',
  title: 'Some saved data was damaged',
  message: 'A few plans may be missing.',
  label: 'Got it',
  createAction: quarantineNoticeDismissed,
};

const selectNotice = ({ history, storageStatus }) =>
  (storageStatus.hasSaveFailed && SAVE_FAILED) ||
  (history.hasQuarantineNotice && QUARANTINED);

/** iOS has no Home screen, so storage problems also appear above the plans. */
const StorageNotice = () => {
  const dispatch = useDispatch();
  const notice = useSelector(selectNotice);
  if (!notice) {
    return null;
  }
  const { label, createAction, ...content } = notice;
  const onPress = () => dispatch(createAction());
  return <Banner {...content} actions={[{ label, onPress }]} />;
};

export default memo(StorageNotice);
