import BellOff from 'lucide-react-native/icons/bell-off';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { memo } from 'react';
import OnboardingPanel from './OnboardingPanel';
import SampleNotification from './SampleNotification';

const COLLECTED = { label: 'Collected', tone: 'info' };
const ALLOWED = { label: 'Allowed', tone: 'success' };

const CollectionPanel = () => (
  <OnboardingPanel
    icon={BellOff}
    title="Clear your status bar"
    message="With focus on, Afterbell collects notifications as they arrive. What cannot wait still comes through."
  >
    <SampleNotification
      icon={Newspaper}
      color="primary"
      title="News"
      text="Evening briefing"
      status={COLLECTED}
    />
    <SampleNotification
      icon={MessageCircle}
      color="primary"
      title="Chat"
      text="See you at the gate"
      status={COLLECTED}
    />
    <SampleNotification
      icon={Landmark}
      color="allowedFill"
      title="Bank"
      text="Your sign-in code"
      status={ALLOWED}
    />
  </OnboardingPanel>
);

export default memo(CollectionPanel);
