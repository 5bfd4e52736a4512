import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { dispatchAndLogFailure } from '../../application/logFailure';
import { addPeople, requestContactsIfDenied } from '../../application/rules';
import { parsePeople } from '../../domain/rules/allowlistInput';
import { isContactListed } from '../../domain/rules/allowlistPeople';
import { searchContacts } from '../../domain/rules/searchContacts';

// A sheet's content is not virtualized.
const PAGE_ROW_COUNT = 40;

export default function usePeoplePicker() {
  const dispatch = useDispatch();
  const people = useSelector(state => state.allowlist.people);
  const contacts = useSelector(state => state.device.contacts);
  const [query, setQuery] = useState('');
  const [maxRowCount, setMaxRowCount] = useState(PAGE_ROW_COUNT);
  // These rows come first, and stay when unchecked, so that no row moves.
  const [pinnedPeople, setPinnedPeople] = useState(people);
  const isSearching = query.trim() !== '';

  const matchingContacts = useMemo(
    () => searchContacts(contacts, query),
    [contacts, query],
  );
  const matchingPeople = isSearching
    ? searchContacts(pinnedPeople, query)
    : pinnedPeople;
  const matches = [
    ...matchingPeople,
    ...matchingContacts
      .slice(0, maxRowCount)
      .filter(contact => !isContactListed(contact, matchingPeople)),
  ];
  const { items: typedPeople, error } = isSearching
    ? parsePeople(query, people)
    : {};

  // A query that matches a contact is a search; any other is a person to add.
  const isQueryPending = typedPeople !== undefined && matches.length === 0;

  useEffect(() => {
    dispatchAndLogFailure(
      dispatch,
      'requestContacts',
      requestContactsIfDenied(),
    );
  }, [dispatch]);

  function addTypedPeople() {
    dispatch(addPeople(typedPeople));
    setPinnedPeople([
      ...typedPeople.filter(person => !isContactListed(person, pinnedPeople)),
      ...pinnedPeople,
    ]);
    setQuery('');
  }

  return {
    query,
    rows: matches.map(person => ({
      person,
      isChecked: isContactListed(person, people),
    })),
    hasMoreRows: matchingContacts.length > maxRowCount,
    selectedCount: people.length,
    typedPeople,
    error: matches.length === 0 ? error : undefined,
    changeQuery(text) {
      setQuery(text);
      setMaxRowCount(PAGE_ROW_COUNT);
    },
    showMoreRows: () => setMaxRowCount(maxRowCount + PAGE_ROW_COUNT),
    addTypedPeople,
    isQueryPending,
    submitQuery: () => isQueryPending && addTypedPeople(),
  };
}
