import { memoizeByReference } from './memoizeByReference';

const COMPARED_DIGIT_COUNT = 8;

// The zero-width joiner and non-joiner are part of emoji and of Persian words.
const INVISIBLE_CHARACTERS = /(?!\u200c|\u200d)\p{Cf}/gu;
const HAS_NON_ASCII = /[\u0080-\uffff]/;
const PHONE_NUMBER = /^\(?\+?[\d\s()./\u2010-\u2015-]{3,40}$/;
const TEL_URI = /^tel:([^;,]{1,80})/i;
const PERCENT_ESCAPES = /%[\da-f]{2}/gi;

// Arabic-Indic, Persian and full-width digits; each block starts at a multiple of 16.
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

const convertDigits = text =>
  text.replace(NON_ASCII_DIGITS, digit => digit.charCodeAt(0) % 16);

const extractDigits = text => convertDigits(text).replace(/\D/g, '');

/** Removes invisible characters and differences in spacing and composition. */
export function normalizeName(name) {
  const visible = HAS_NON_ASCII.test(name)
    ? name.replace(INVISIBLE_CHARACTERS, '').normalize('NFC')
    : name;
  return visible.replace(/\s+/g, ' ').trim();
}

/** Returns `{senderName, senderNumber}`; the number has digits only. */
export function parseSender(name, uri, key) {
  const senderName = (name && normalizeName(name)) || null;
  const uriNumber = uri?.match(TEL_URI)?.[1].replace(PERCENT_ESCAPES, '');
  const number =
    uriNumber ??
    [senderName, key].find(
      text => text && PHONE_NUMBER.test(convertDigits(text)),
    );
  return {
    senderName,
    senderNumber: (number && extractDigits(number)) || null,
  };
}

/** Indexes `[{displayName, phoneNumbers}]` for `isSenderIndexed`. */
export const getContactIndex = memoizeByReference(contacts => {
  const names = new Set();
  const numbers = new Set();
  for (const { displayName, phoneNumbers } of contacts) {
    names.add(normalizeName(displayName ?? ''));
    for (const phoneNumber of phoneNumbers) {
      numbers.add(extractDigits(phoneNumber).slice(-COMPARED_DIGIT_COUNT));
    }
  }
  return { names, numbers };
});

/** Matches the last 8 digits, all of a shorter number, or the exact name. */
export const isSenderIndexed = ({ senderName, senderNumber }, contactIndex) =>
  contactIndex.names.has(senderName) ||
  contactIndex.numbers.has(senderNumber?.slice(-COMPARED_DIGIT_COUNT));

/** Returns `contact`, `unknown` or `none`. */
export function classifySender(sender, contactIndex) {
  if (sender.senderName === null && sender.senderNumber === null) {
    return 'none';
  }
  return isSenderIndexed(sender, contactIndex) ? 'contact' : 'unknown';
}
