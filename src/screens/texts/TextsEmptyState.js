import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setRuleMode } from '../../application/rules';
import EmptyState from '../../components/feedback/EmptyState';
import { describeTextCollection } from '../../domain/inbox/describeTextCollection';
import useEffectiveFocus from '../../hooks/useEffectiveFocus';
import { selectCaptureError } from '../../store/selectors/focus';
import { selectRuleMode } from '../../store/selectors/rules';

const TITLES = {
  contacts: 'No texts from contacts',
  unknown: 'No unknown senders',
};

const TextsEmptyState = ({ segment }) => {
  const dispatch = useDispatch();
  const smsApp = useSelector(state => state.device.defaultSmsApp);
  const { message, canSetRule } = describeTextCollection({
    canCollect: useSelector(selectCaptureError) === null,
    focusMode: useEffectiveFocus().focus.mode,
    appLabel: smsApp?.appLabel ?? null,
    ruleMode: useSelector(state => smsApp && selectRuleMode(state, smsApp)),
  });
  const collectAction = canSetRule && {
    label: `Set ${smsApp.appLabel} to Collect`,
    onPress: () => dispatch(setRuleMode(smsApp, 'collect')),
  };
  return (
    <EmptyState
      icon={MessageSquareText}
      title={TITLES[segment]}
      message={`Only collected messages appear here. ${message}`}
      actions={collectAction ? [collectAction] : []}
    />
  );
};

export default memo(TextsEmptyState);
