import Bell from 'lucide-react-native/icons/bell';
import BookUser from 'lucide-react-native/icons/book-user';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openAccessSettings } from '../../application/access';
import { requestPermissionOrOpenSettings } from '../../application/permissions';
import Card from '../../components/layout/Card';
import PermissionRow from './PermissionRow';

const PERMISSIONS = {
  notifications: {
    icon: Bell,
    title: 'Send notifications',
    purpose: 'Digest and focus indicator',
  },
  contacts: { icon: BookUser, title: 'Contacts', purpose: 'Sorts your texts' },
  location: {
    icon: MapPin,
    title: 'Location',
    purpose: 'Meet Up and Restrooms',
  },
};

const PermissionsCard = () => {
  const dispatch = useDispatch();
  const { accessStatus, permissions } = useSelector(state => state.device);
  return (
    <Card title="Permissions">
      <PermissionRow
        icon={Inbox}
        title="Notification access"
        purpose="Fills your inbox"
        status={accessStatus}
        onGrant={() => dispatch(openAccessSettings())}
        testID="permission-access"
      />
      {Object.entries(PERMISSIONS).map(([name, description]) => (
        <PermissionRow
          key={name}
          {...description}
          status={permissions[name]}
          onGrant={() => dispatch(requestPermissionOrOpenSettings(name))}
          testID={`permission-${name}`}
        />
      ))}
    </Card>
  );
};

export default memo(PermissionsCard);
