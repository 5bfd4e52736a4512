import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';

/** Returns the icon and label of the action that inverts a row's read state. */
export default function getReadToggle({ isUnread }) {
  return isUnread
    ? { icon: Check, label: 'Mark read' }
    : { icon: CircleDot, label: 'Mark unread' };
}
