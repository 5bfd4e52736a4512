import { memo, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import SearchField from '../../components/forms/SearchField';
import ListRow from '../../components/layout/ListRow';
import AppText from '../../components/typography/AppText';
import { searchContacts } from '../../domain/searchContacts';

const MAX_ROW_COUNT = 30;

const ContactList = ({ onSelect }) => {
  const contacts = useSelector(state => state.device.contacts);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchContacts(contacts, query),
    [contacts, query],
  );
  return (
    <>
      <SearchField
        placeholder="Search contacts"
        value={query}
        onChangeText={setQuery}
      />
      {matches.slice(0, MAX_ROW_COUNT).map((contact, index) => (
        <ListRow
          key={index}
          title={contact.displayName}
          subtitle={contact.phoneNumbers.join(', ')}
          trailing={null}
          onPress={() => onSelect(contact)}
        />
      ))}
      {matches.length === 0 && (
        <AppText color="muted">
          No contacts found. You can type a name or number instead.
        </AppText>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <AppText color="muted">Search to see the rest.</AppText>
      )}
    </>
  );
};

export default memo(ContactList);
