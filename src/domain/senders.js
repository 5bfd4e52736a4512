import { convertDigits, extractDigits } from './digits';
import { memoizeByReference } from './memoizeByReference';

const COMPARED_DIGIT_COUNT = 8;
// Iceland, and local numbers in North America, have 7 digits.
const MIN_SUFFIX_DIGIT_COUNT = 7;

// The zero-width joiner and non-joiner are part of emoji and of Persian words.
const INVISIBLE_CHARACTERS = /(?!\u200c|\u200d)\p{Cf}/gu;
const HAS_NON_ASCII = /[\u0080-\uffff]/;
const PHONE_NUMBER = /^(?=.*\d)\(?\+?[\d\s()./\u2010-\u2015-]{3,40}$/;
const TEL_URI = /^tel:([^;,]{1,80})/i;
const PERCENT_ESCAPES = /%[\da-f]{2}/gi;
const MESSAGE_COUNT_SUFFIX = / \(\d{1,3}( [^()]{1,30})?\)$/;

/** Removes invisible characters and differences in spacing and composition. */
export function normalizeName(name) {
  const visible = HAS_NON_ASCII.test(name)
    ? name.replace(INVISIBLE_CHARACTERS, '').normalize('NFC')
    : name;
  return visible.replace(/\s+/g, ' ').trim();
}

export const isPhoneNumber = text => PHONE_NUMBER.test(convertDigits(text));

/** Removes a suffix such as " (2 messages)" from a title or a sender's name. */
export const removeMessageCount = name =>
  name.endsWith(')') ? name.replace(MESSAGE_COUNT_SUFFIX, '') : name;

const parseTelUri = uri =>
  uri?.match(TEL_URI)?.[1].replace(PERCENT_ESCAPES, '');

/** Returns `{senderName, senderNumber}`; the number has digits only. */
export function parseSender(name, uri, key) {
  const senderName = (name && normalizeName(name)) || null;
  const number =
    parseTelUri(uri) ??
    parseTelUri(key) ??
    [senderName && removeMessageCount(senderName), key].find(
      text => text && isPhoneNumber(text),
    );
  return {
    senderName,
    senderNumber: (number && extractDigits(number)) || null,
  };
}

/**
 * Indexes `[{displayName, phoneNumbers}]`. `contactsByNumber` has the last 8
 * digits of each number as keys, and `contactsBySuffix` the last 7.
 */
export const getContactIndex = memoizeByReference(contacts => {
  const names = new Set();
  const contactsByNumber = new Map();
  const contactsBySuffix = new Map();
  const addContact = (map, key, contact) =>
    map.get(key)?.push(contact) ?? map.set(key, [contact]);
  for (const contact of contacts) {
    names.add(normalizeName(contact.displayName ?? ''));
    for (const digits of contact.phoneNumbers.map(extractDigits)) {
      addContact(
        contactsByNumber,
        digits.slice(-COMPARED_DIGIT_COUNT),
        contact,
      );
      addContact(
        contactsBySuffix,
        digits.slice(-MIN_SUFFIX_DIGIT_COUNT),
        contact,
      );
    }
  }
  return { names, contactsByNumber, contactsBySuffix };
});

/**
 * Returns the contacts that have the number `digits`, or undefined. Numbers
 * match by their last 8 digits. One of 7 digits matches as a suffix of the
 * other, and a shorter one only whole.
 */
export function findContactsByNumber(digits, contactIndex) {
  const { contactsByNumber, contactsBySuffix } = contactIndex;
  if (!digits) {
    return undefined;
  }
  return digits.length === MIN_SUFFIX_DIGIT_COUNT
    ? contactsBySuffix.get(digits)
    : contactsByNumber.get(digits.slice(-COMPARED_DIGIT_COUNT)) ??
        contactsByNumber.get(digits.slice(-MIN_SUFFIX_DIGIT_COUNT));
}

/** Returns `contact` for a saved number or exact name, `unknown` or `none`. */
export function classifySender({ senderName, senderNumber }, contactIndex) {
  if (senderName === null && senderNumber === null) {
    return 'none';
  }
  return contactIndex.names.has(senderName) ||
    findContactsByNumber(senderNumber, contactIndex)
    ? 'contact'
    : 'unknown';
}
