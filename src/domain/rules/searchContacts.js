import { extractDigits } from '../digits';
import { memoizeByReference } from '../memoizeByReference';
import {
  findContactsByNumber,
  getContactIndex,
  isPhoneNumber,
  normalizeName,
} from '../senders';
import { buildSearchableText, parseQuery } from '../textSearch';

// Each account on the phone can have its own copy of a contact.
const mergeContactsByName = memoizeByReference(contacts => {
  const contactsByName = new Map();
  for (const contact of contacts) {
    const displayName = normalizeName(contact.displayName ?? '');
    const name = buildSearchableText(displayName);
    const otherNumbers = contactsByName.get(name)?.phoneNumbers ?? [];
    const phoneNumbers = Array.from(
      new Set([...otherNumbers, ...contact.phoneNumbers]),
    );
    contactsByName.set(name, {
      displayName,
      phoneNumbers: phoneNumbers.filter(extractDigits),
    });
  }
  const names = Array.from(contactsByName.keys()).filter(Boolean).sort();
  return { names, people: names.map(name => contactsByName.get(name)) };
});

const getJoinedDigits = memoizeByReference(people =>
  people.map(person => person.phoneNumbers.map(extractDigits).join()),
);

function filterByNumber(people, digits) {
  const wholeMatches = findContactsByNumber(digits, getContactIndex(people));
  // A number in international format has no trunk prefix.
  const significantDigits = digits.replace(/^0+(?=.)/, '');
  const joinedDigits = getJoinedDigits(people);
  return people.filter(
    (person, index) =>
      wholeMatches?.includes(person) ||
      joinedDigits[index].includes(significantDigits),
  );
}

/** Returns the named `contacts` whose name or number matches, sorted by name. */
export function searchContacts(contacts, query) {
  const { names, people } = mergeContactsByName(contacts);
  if (isPhoneNumber(normalizeName(query))) {
    return filterByNumber(people, extractDigits(query));
  }
  const words = parseQuery(query);
  return people.filter((_, index) =>
    words.every(word => names[index].includes(word)),
  );
}
