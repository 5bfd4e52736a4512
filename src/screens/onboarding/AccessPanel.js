import Archive from 'lucide-react-native/icons/archive';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import { memo } from 'react';
import Banner from '../../components/feedback/Banner';
import ListRow from '../../components/layout/ListRow';
import RowGroup from '../../components/layout/RowGroup';
import OnboardingPanel from './OnboardingPanel';

const AccessPanel = ({ isAccessRefused, onRetry }) => (
  <OnboardingPanel
    icon={Inbox}
    title="Read them when you choose"
    message="Afterbell needs notification access to move the rest into your inbox."
  >
    {isAccessRefused ? (
      <Banner
        testID="access-retry-banner"
        tone="warning"
        title="Access was not granted"
        message="Switch on Afterbell in the list. If its switch is greyed out, open Afterbell’s App info, tap the three dots and choose “Allow restricted settings” first."
        actions={[{ label: 'Try again', onPress: onRetry }]}
      />
    ) : (
      <RowGroup>
        <ListRow
          icon={Lock}
          title="They stay on this phone"
          subtitle="No account and no server"
        />
        <ListRow
          icon={Archive}
          title="Saved, then cleared"
          subtitle="Collecting loses nothing"
        />
        <ListRow
          icon={ToggleLeft}
          title="You decide when"
          subtitle="Focus starts switched off"
        />
      </RowGroup>
    )}
  </OnboardingPanel>
);

export default memo(AccessPanel);
