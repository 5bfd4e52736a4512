import { useDispatch, useSelector } from 'react-redux';
import { openAccessSettings } from '../../application/access';
import useReconnect, {
  RECONNECT_FAILURE_MESSAGE,
} from '../../hooks/useReconnect';
import useServices from '../../hooks/useServices';

/** Returns a banner's `{title, message, actions}`, or undefined if connected. */
export default function useAccessError() {
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const accessStatus = useSelector(state => state.device.accessStatus);
  const { reconnect, isReconnecting, hasFailed } = useReconnect();
  const openSettings = () => dispatch(openAccessSettings());
  const appInfoAction = {
    label: 'App info',
    onPress: () => permissions.openSettings(),
  };

  return {
    denied: {
      title: 'Notification access is off',
      message: 'Afterbell cannot collect anything until you grant it.',
      actions: [{ label: 'Grant access', onPress: openSettings }],
    },
    disconnected: {
      title: `Afterbell ${hasFailed ? 'is still' : 'was'} disconnected`,
      message: hasFailed
        ? RECONNECT_FAILURE_MESSAGE
        : 'Android stopped passing notifications on.',
      actions: [
        ...(hasFailed ? [appInfoAction] : []),
        {
          label: isReconnecting ? 'Reconnecting…' : 'Reconnect',
          disabled: isReconnecting,
          onPress: reconnect,
        },
        { label: 'Open settings', onPress: openSettings },
      ],
    },
    unsupported: {
      title: 'This phone cannot collect notifications',
      message:
        'It does not offer notification access to apps. Meet Up and Restrooms still work.',
    },
  }[accessStatus];
}
