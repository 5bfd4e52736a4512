import { memoizeByReference } from './memoizeByReference';
import { foldQuery, foldText } from './textSearch';

const sortContacts = memoizeByReference(contacts =>
  contacts
    .filter(contact => contact.displayName)
    .map(contact => ({
      contact,
      searchText: foldText(`${contact.displayName}\0${contact.phoneNumbers}`),
    }))
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1)),
);

/** Returns the named `contacts` whose name or number matches, sorted by name. */
export function searchContacts(contacts, query) {
  const foldedQuery = foldQuery(query);
  return sortContacts(contacts)
    .filter(({ searchText }) => searchText.includes(foldedQuery))
    .map(({ contact }) => contact);
}
