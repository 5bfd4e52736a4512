import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  openAccessSettings,
  reconnectListener,
} from '../../application/access';
import Banner from '../../components/feedback/Banner';
import createThemedStyles from '../../hooks/createThemedStyles';

const ACCESS_PROBLEMS = {
  denied: {
    title: 'Notification access is off',
    message: 'Afterbell cannot collect anything until you grant it.',
    actions: [{ label: 'Grant access', createThunk: openAccessSettings }],
  },
  disconnected: {
    title: 'Afterbell was disconnected',
    message:
      'Android stopped passing notifications on. If reconnecting does not help, switch notification access off and on again.',
    actions: [
      { label: 'Reconnect', createThunk: reconnectListener },
      { label: 'Open settings', createThunk: openAccessSettings },
    ],
  },
  unsupported: {
    title: 'This phone cannot collect notifications',
    message:
      'It does not offer notification access to apps. Meet Up and Restrooms still work.',
    actions: [],
  },
};

const AccessCard = () => {
  const dispatch = useDispatch();
  const styles = useStyles();
  const problem = useSelector(
    state => ACCESS_PROBLEMS[state.device.accessStatus],
  );
  if (!problem) {
    return null;
  }
  return (
    <Banner
      testID="regrant-card"
      tone="error"
      icon={BellOff}
      title={problem.title}
      message={problem.message}
      actions={problem.actions.map(({ label, createThunk }) => ({
        label,
        onPress: () => dispatch(createThunk()),
      }))}
      style={styles.card}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: 1, borderColor: colors.danger },
}));

export default memo(AccessCard);
