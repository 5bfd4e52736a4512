import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Vibrate from 'lucide-react-native/icons/vibrate';

const NEWS = {
  icon: Newspaper,
  color: 'orange',
  title: 'News',
  text: 'Evening briefing',
};
const MAIL = {
  icon: Mail,
  color: 'danger',
  title: 'Mail',
  text: 'Lease draft for review',
};
const CHAT = {
  icon: MessageCircle,
  color: 'green',
  title: 'Chat',
  text: 'See you at the gate',
};
const COLLECTED = { label: 'Collected', tone: 'info' };
const ALLOWED = { label: 'Allowed', tone: 'success' };

export const PANELS = [
  {
    icon: BellOff,
    title: 'Clear your status bar',
    message:
      'With focus on, Afterbell collects notifications as they arrive. Apps you allow still come through.',
    samples: [
      { ...NEWS, status: COLLECTED },
      { ...CHAT, status: COLLECTED },
      {
        icon: Calendar,
        color: 'violet',
        title: 'Calendar',
        text: 'Seminar at 14:00',
        status: ALLOWED,
      },
    ],
  },
  {
    icon: ShieldCheck,
    title: 'Calls still ring',
    message:
      'Sounds, vibration, calls and alarms are left to your phone. For full quiet, switch it to silent too.',
    samples: [
      {
        icon: Phone,
        color: 'green',
        title: 'Calls',
        text: 'Never collected',
        status: ALLOWED,
      },
      {
        icon: AlarmClock,
        color: 'orange',
        title: 'Alarms',
        text: 'Never collected',
        status: ALLOWED,
      },
      {
        icon: Vibrate,
        color: 'violet',
        title: 'Sound and vibration',
        text: 'As set on your phone',
      },
    ],
  },
  {
    icon: Inbox,
    title: 'Read them when you choose',
    message:
      'Afterbell needs notification access to move them into your inbox. They stay on this phone.',
    samples: [{ ...NEWS, depth: 2 }, { ...MAIL, depth: 1 }, CHAT],
    hasArrow: true,
  },
];
