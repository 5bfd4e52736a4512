import { normalizeName, parseSender } from './senders';
import { foldQuery } from './textSearch';

const MAX_ALLOWLIST_ENTRY_COUNT = 200;
const MAX_INPUT_LENGTH = 60;

export const SIGN_IN_WORDS = [
  'code',
  'OTP',
  'passcode',
  'verification',
  'one-time',
];

// A comma before a digit belongs to a number, as in "1,000".
const WORD_SEPARATOR = /,(?!\d)|[，、]/;

/** Returns the `words` that differ from `storedWords` and from each other. */
export function filterNewWords(words, storedWords) {
  const seen = new Set(storedWords.map(foldQuery));
  return words.filter(word => seen.size < seen.add(foldQuery(word)).size);
}

/** Parses comma-separated words or phrases. Returns `{words}` or `{error}`. */
export function parseWords(input, storedWords) {
  const typedWords = input
    .split(WORD_SEPARATOR)
    .map(normalizeName)
    .filter(foldQuery);
  const words = filterNewWords(typedWords, storedWords);
  if (typedWords.length === 0) {
    return { error: 'Type a word first' };
  }
  if (words.length === 0) {
    return { error: 'Already on your list' };
  }
  if (words.some(word => word.length > MAX_INPUT_LENGTH)) {
    return { error: `Use at most ${MAX_INPUT_LENGTH} characters` };
  }
  if (storedWords.length + words.length > MAX_ALLOWLIST_ENTRY_COUNT) {
    return { error: `You can list up to ${MAX_ALLOWLIST_ENTRY_COUNT} words` };
  }
  return { words };
}

/** Parses a typed name or phone number. Returns `{person}` or `{error}`. */
export function parsePerson(input, storedPeople) {
  const { senderName: displayName, senderNumber } = parseSender(input);
  const storedNames = storedPeople.map(person => person.displayName);
  if (!foldQuery(input)) {
    return { error: 'Type a name or number first' };
  }
  if (filterNewWords([displayName], storedNames).length === 0) {
    return { error: 'Already on your list' };
  }
  if (displayName.length > MAX_INPUT_LENGTH) {
    return { error: `Use at most ${MAX_INPUT_LENGTH} characters` };
  }
  if (storedPeople.length >= MAX_ALLOWLIST_ENTRY_COUNT) {
    return { error: `You can list up to ${MAX_ALLOWLIST_ENTRY_COUNT} people` };
  }
  const phoneNumbers = senderNumber === null ? [] : [senderNumber];
  return { person: { displayName, phoneNumbers } };
}
