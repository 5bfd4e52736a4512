import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Inbox from 'lucide-react-native/icons/inbox';

/** The words and colour names of each focus mode. */
export const FOCUS_MODE_DETAILS = {
  off: {
    label: 'Off',
    icon: Bell,
    background: 'border',
    foreground: 'text',
    outline: 'border',
    tone: 'neutral',
    description:
      'Notifications arrive as usual, except from apps you set to Collect.',
  },
  collect_all: {
    label: 'Collect All',
    icon: Inbox,
    background: 'primary',
    foreground: 'onPrimary',
    outline: 'collected',
    tone: 'success',
    activity: 'Collecting',
    description:
      'Notifications wait in your inbox. Calls and alarms still come through.',
  },
  hide_all: {
    label: 'Hide All',
    icon: EyeOff,
    background: 'hidden',
    foreground: 'onBright',
    outline: 'hidden',
    tone: 'warning',
    activity: 'Hiding',
    description:
      'Notifications vanish and nothing is kept. Calls and alarms still ring.',
  },
};
