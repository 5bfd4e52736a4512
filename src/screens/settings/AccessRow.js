import Inbox from 'lucide-react-native/icons/inbox';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openAccessSettings } from '../../application/access';
import useReconnect, {
  RECONNECT_FAILURE_MESSAGE,
} from '../../hooks/useReconnect';
import useServices from '../../hooks/useServices';
import RowWarning from './RowWarning';
import StatusRow from './StatusRow';

const SUBTITLES = {
  denied: 'Nothing is collected without it',
  disconnected: 'Allowed, but disconnected',
  unsupported: 'Not available on this phone',
};

const AccessRow = () => {
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const status = useSelector(state => state.device.accessStatus);
  const { reconnect, isReconnecting, hasFailed } = useReconnect();
  const openSettings = () => dispatch(openAccessSettings());
  const actionsByStatus = {
    denied: { label: 'Allow', onPress: openSettings },
    disconnected: {
      label: 'Fix',
      disabled: isReconnecting,
      onPress: reconnect,
    },
  };
  return (
    <>
      <StatusRow
        icon={Inbox}
        title="Notification access"
        subtitle={isReconnecting ? 'Reconnecting…' : SUBTITLES[status]}
        isOn={status === 'connected'}
        action={actionsByStatus[status]}
        testID="permission-access"
      />
      {hasFailed && (
        <RowWarning
          title="Afterbell could not reconnect"
          message={RECONNECT_FAILURE_MESSAGE}
          actions={[
            { label: 'App info', onPress: () => permissions.openSettings() },
            { label: 'Access settings', onPress: openSettings },
          ]}
        />
      )}
    </>
  );
};

export default memo(AccessRow);
