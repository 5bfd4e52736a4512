import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';

/** Returns the icon and label of the action that inverts a row's read mark. */
export default function getReadToggle({ isUnread }) {
  return isUnread
    ? { icon: MailOpen, label: 'Mark read' }
    : { icon: Mail, label: 'Mark unread' };
}
