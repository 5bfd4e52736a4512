import BookUser from 'lucide-react-native/icons/book-user';
import { memo, useState } from 'react';
import ContactsAccessBanner from '../../components/allowlist/ContactsAccessBanner';
import PeoplePicker from '../../components/allowlist/PeoplePicker';
import Button from '../../components/controls/Button';
import RemovableChips from '../../components/controls/RemovableChips';
import Card from '../../components/layout/Card';
import Avatar from '../../components/notifications/Avatar';
import { isPhoneNumber } from '../../domain/senders';
import AddField from './AddField';

const renderAvatar = name => <Avatar name={name} size={22} />;

const PeopleCard = ({ list }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card title="People">
      <RemovableChips
        labels={list.labels}
        renderLeading={renderAvatar}
        onRemove={list.onRemove}
      />
      {list.labels.some(isPhoneNumber) && (
        <ContactsAccessBanner message="Texts from a saved number often show only its name. Allow access to match those too." />
      )}
      <AddField
        label="Name or number"
        addLabel="Add person"
        placeholder="As it appears in messages"
        autoCapitalize="words"
        list={list}
        testID="allowlist-person-input"
      />
      <Button
        variant="secondary"
        color="link"
        icon={BookUser}
        label="Pick from contacts"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <PeoplePicker onClose={() => setIsPickerOpen(false)} />}
    </Card>
  );
};

export default memo(PeopleCard);
