import { extractDigits } from '../digits';
import { memoizeByReference } from '../memoizeByReference';
import {
  findContactsByNumber,
  getContactIndex,
  isPhoneNumber,
  normalizeName,
  removeMessageCount,
} from '../senders';
import { foldQuery } from '../textSearch';
import { containsPhrase } from '../wordBoundaries';

const NAME_PUNCTUATION = /[.\u2010-\u2015-]/g;
const EMOJI = /[\u2190-\u2bff\u{1f000}-\u{1faff}]/gu;

/**
 * @typedef {object} Person
 * @property {string} displayName A name or a number; unique in the allowlist.
 * @property {string[]} phoneNumbers
 * @property {string[]} [contactNames] Other names that the address book has for
 *   `phoneNumbers`. They are stored because a headless start reads no contacts.
 */

const getNames = ({ displayName, contactNames = [] }) =>
  isPhoneNumber(displayName) ? contactNames : [displayName, ...contactNames];

/** Returns the name to show for `person`, or the number if it has none. */
export const getPersonLabel = person =>
  getNames(person)[0] ?? person.displayName;

// Company directories write "Tomas Lind" as "Lind, Tomas".
const formatSurnameFirst = name => name.replace(/^(.+) (\S+)$/, '$2, $1');

// Apps differ in whether they keep the periods, hyphens and emoji of a name.
const foldName = name => foldQuery(name.replace(NAME_PUNCTUATION, ' '));
const foldWithoutEmoji = name => foldName(name.replace(EMOJI, ' '));

const getFoldedNames = memoizeByReference(people => {
  const names = people
    .flatMap(getNames)
    .flatMap(name => [foldName(name), foldWithoutEmoji(name)])
    .filter(Boolean);
  return Array.from(new Set([...names, ...names.map(formatSurnameFirst)]));
});

export const isNumberListed = (digits, people) =>
  findContactsByNumber(digits, getContactIndex(people)) !== undefined;

export const equalsListedName = (text, people) =>
  getFoldedNames(people).includes(foldName(removeMessageCount(text)));

export function containsListedName(text, people) {
  const foldedText = foldName(text);
  return getFoldedNames(people).some(
    name => foldedText.includes(name) && containsPhrase(foldedText, name),
  );
}

/** Whether messages from `person` match an entry of `people`. */
export const isPersonAllowed = ({ displayName, phoneNumbers }, people) =>
  phoneNumbers.some(number => isNumberListed(extractDigits(number), people)) ||
  containsListedName(displayName, people);

const isNumberOf = (person, other) =>
  isPhoneNumber(person.displayName) &&
  isNumberListed(extractDigits(person.displayName), [other]);

/** Two named people who share a number, such as a landline, are different. */
export const isSamePerson = (person, other) =>
  foldQuery(getPersonLabel(person)) === foldQuery(getPersonLabel(other)) ||
  isNumberOf(person, other) ||
  isNumberOf(other, person);

const findByNumbersOf = ({ phoneNumbers }, people) =>
  phoneNumbers.flatMap(
    number =>
      findContactsByNumber(extractDigits(number), getContactIndex(people)) ??
      [],
  );

/** Whether `people` has `contact` with a number, if `contact` has any. */
export const isContactListed = (contact, people) =>
  contact.phoneNumbers.length === 0
    ? people.some(person => person.displayName === contact.displayName)
    : findByNumbersOf(contact, people).some(person =>
        isSamePerson(person, contact),
      );

/** Returns `people` with `person` appended, or merged into the same person. */
export function mergePerson(people, person) {
  const matches = people.filter(other => isSamePerson(person, other));
  if (matches.length === 0) {
    return [...people, person];
  }
  const versions = [person, ...matches];
  const numbersByDigits = new Map(
    versions
      .flatMap(version => version.phoneNumbers)
      .map(number => [extractDigits(number), number]),
  );
  const merged = {
    ...(versions.find(version => !isPhoneNumber(version.displayName)) ??
      matches[0]),
    phoneNumbers: Array.from(numbersByDigits.values()),
  };
  return people
    .map(other => (other === matches[0] ? merged : other))
    .filter(other => !matches.includes(other));
}

/**
 * Returns `person` with current `contactNames`, or `person` itself if they are
 * unchanged or no contact has its numbers, as when the permission is revoked.
 */
export function resolveContactNames(person, contacts) {
  const names = new Set(
    findByNumbersOf(person, contacts)
      .map(contact => normalizeName(contact.displayName ?? ''))
      .filter(name => name !== '' && !isPhoneNumber(name)),
  );
  const contactNames = names.has(normalizeName(person.displayName))
    ? []
    : Array.from(names);
  const isUnchanged =
    contactNames.join() === (person.contactNames ?? []).join();
  return names.size === 0 || isUnchanged ? person : { ...person, contactNames };
}

/**
 * Returns the sender of a message or an email, or null if `record` has none.
 *
 * @param {import('../types').NotificationRecord} record
 * @returns {?Person}
 */
export function getRecordPerson({ category, senderName, senderNumber, title }) {
  const name = senderName ?? (category === 'email' ? title : senderNumber);
  const displayName = removeMessageCount(normalizeName(name ?? ''));
  return displayName === ''
    ? null
    : { displayName, phoneNumbers: senderNumber ? [senderNumber] : [] };
}
