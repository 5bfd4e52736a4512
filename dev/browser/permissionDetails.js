import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';

export const PERMISSION_DETAILS = {
  contacts: {
    Icon: Users,
    label: 'Read contacts',
    promptText: 'access your contacts',
  },
  location: {
    Icon: MapPin,
    label: 'Device location',
    promptText: 'access this device’s location',
  },
  notifications: {
    Icon: Bell,
    label: 'Send notifications',
    promptText: 'send you notifications',
  },
};

export const getPermissionNames = platform =>
  platform === 'android' ? Object.keys(PERMISSION_DETAILS) : ['location'];
