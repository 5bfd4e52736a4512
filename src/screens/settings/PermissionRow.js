import Bell from 'lucide-react-native/icons/bell';
import BookUser from 'lucide-react-native/icons/book-user';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { requestPermissionOrOpenSettings } from '../../application/permissions';
import StatusRow from './StatusRow';

const PERMISSIONS = {
  notifications: {
    icon: Bell,
    title: 'Send notifications',
    purpose: 'For the digest and focus updates',
  },
  contacts: {
    icon: BookUser,
    title: 'Contacts',
    purpose: 'For sorting your texts',
  },
  location: {
    icon: MapPin,
    title: 'Location',
    purpose: 'For Meet Up and Restrooms',
  },
};

/** `name` is a key of `PERMISSIONS`. */
const PermissionRow = ({ name }) => {
  const dispatch = useDispatch();
  const status = useSelector(state => state.device.permissions[name]);
  const { icon, title, purpose } = PERMISSIONS[name];
  const subtitles = { denied: purpose, blocked: 'Blocked in system settings' };
  return (
    <StatusRow
      icon={icon}
      title={title}
      subtitle={subtitles[status]}
      isOn={status === 'granted'}
      action={{
        label: 'Allow',
        onPress: () => dispatch(requestPermissionOrOpenSettings(name)),
      }}
      testID={`permission-${name}`}
    />
  );
};

export default memo(PermissionRow);
