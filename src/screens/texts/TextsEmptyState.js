import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { dispatchAndLogFailure } from '../../application/logFailure';
import { setRuleMode } from '../../application/rules';
import EmptyState from '../../components/feedback/EmptyState';
import { selectRule } from '../../store/selectors/rules';

const TITLES = {
  contacts: 'No texts from contacts',
  unknown: 'No unknown senders',
};

const TextsEmptyState = ({ segment }) => {
  const dispatch = useDispatch();
  const smsApp = useSelector(state => state.device.defaultSmsApp);
  const isCollected = useSelector(
    state => selectRule(state, smsApp?.packageName)?.mode === 'collect',
  );
  const advice = isCollected
    ? `${smsApp.appLabel} is set to Collect, so new texts will be sorted as they arrive.`
    : 'Turn on Collect All, or set your messaging app to Collect.';
  const actions =
    smsApp && !isCollected
      ? [
          {
            label: `Set ${smsApp.appLabel} to Collect`,
            onPress: () =>
              dispatchAndLogFailure(
                dispatch,
                'setRuleMode',
                setRuleMode(smsApp, 'collect'),
              ),
          },
        ]
      : [];
  return (
    <EmptyState
      icon={MessageSquareText}
      title={TITLES[segment]}
      message={`Only collected messages appear here. ${advice}`}
      actions={actions}
    />
  );
};

export default memo(TextsEmptyState);
