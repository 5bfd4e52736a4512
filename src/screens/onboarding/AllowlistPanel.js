import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { memo, useState } from 'react';
import { useSelector } from 'react-redux';
import AllowlistRows from '../../components/allowlist/AllowlistRows';
import PeoplePicker from '../../components/allowlist/PeoplePicker';
import ListRow from '../../components/layout/ListRow';
import { formatPeople } from '../../domain/rules/formatAllowlist';
import OnboardingPanel from './OnboardingPanel';

const AllowlistPanel = () => {
  const people = useSelector(state => state.allowlist.people);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <OnboardingPanel
      icon={ShieldCheck}
      iconBackground="allowedFill"
      title="What should still reach you?"
      message="These stay in your status bar. You can change them in Rules."
      footnote="Sounds, vibration, calls and alarms are left to your phone. For full quiet, turn on Do Not Disturb too."
    >
      <AllowlistRows>
        <ListRow
          icon={Users}
          title="People"
          subtitle={
            people.length > 0 ? formatPeople(people) : 'Choose who gets through'
          }
          onPress={() => setIsPickerOpen(true)}
          testID="open-people-picker"
        />
      </AllowlistRows>
      {isPickerOpen && <PeoplePicker onClose={() => setIsPickerOpen(false)} />}
    </OnboardingPanel>
  );
};

export default memo(AllowlistPanel);
