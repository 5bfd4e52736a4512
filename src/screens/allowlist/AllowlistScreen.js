import BookUser from 'lucide-react-native/icons/book-user';
import KeyRound from 'lucide-react-native/icons/key-round';
import RemovableChips from '../../components/controls/RemovableChips';
import Card from '../../components/layout/Card';
import ListRow from '../../components/layout/ListRow';
import Screen from '../../components/layout/Screen';
import Sheet from '../../components/overlays/Sheet';
import AppText from '../../components/typography/AppText';
import AddField from './AddField';
import ContactList from './ContactList';
import useAllowlist from './useAllowlist';

export default function AllowlistScreen() {
  const allowlist = useAllowlist();
  return (
    <Screen hasBackButton isScrollable title="Always let through">
      <AppText color="secondary">
        Notifications from these people, or with these words, stay in your
        status bar whatever your focus and rules say.
      </AppText>
      <Card title="People">
        <RemovableChips
          labels={allowlist.people.map(person => person.displayName)}
          onRemove={allowlist.removePerson}
        />
        <AddField
          label="Name or number"
          addLabel="Add person"
          placeholder="As it appears in messages"
          autoCapitalize="words"
          onAdd={allowlist.addTypedPerson}
          testID="allowlist-person-input"
        />
        <ListRow
          icon={BookUser}
          color="link"
          title="Pick from contacts"
          trailing={null}
          onPress={allowlist.openPicker}
        />
      </Card>
      <Card title="Words">
        <RemovableChips
          labels={allowlist.words}
          onRemove={allowlist.removeWord}
        />
        <AddField
          label="Whole word or phrase"
          addLabel="Add word"
          placeholder="For example, urgent"
          autoCapitalize="none"
          onAdd={allowlist.addTypedWords}
          testID="allowlist-keyword-input"
        />
        {allowlist.suggestedWords.length > 0 && (
          <ListRow
            icon={KeyRound}
            color="link"
            title="Let sign-in codes through"
            subtitle={`Adds ${allowlist.suggestedWords.join(', ')}`}
            trailing={null}
            onPress={allowlist.addSuggestedWords}
          />
        )}
      </Card>
      {allowlist.isPickerOpen && (
        <Sheet title="Pick a contact" onClose={allowlist.closePicker}>
          <ContactList onSelect={allowlist.addContact} />
        </Sheet>
      )}
    </Screen>
  );
}
