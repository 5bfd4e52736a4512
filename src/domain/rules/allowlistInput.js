import { isPhoneNumber, normalizeName } from '../senders';
import { foldQuery } from '../textSearch';
import { isSamePerson } from './allowlistPeople';

const MAX_ITEM_COUNT = 200;
const MAX_ITEM_LENGTH = 60;

const PERSON_SEPARATOR = /[,;\n，、،]| and | & /i;
// A comma between digits belongs to a number, as in "1,000".
const WORD_SEPARATOR = /(?<!\d),|,(?!\d)|[;\n，、،]/;
const QUOTED_TEXT = /^["'“„‘«](.*)["'”“’»]$/;

const splitInput = (input, separator) =>
  input
    .split(separator)
    .map(item => normalizeName(item).replace(QUOTED_TEXT, '$1').trim())
    .filter(foldQuery);

/** Returns the `items` that equal no stored item and no earlier item. */
const filterNewItems = (items, storedItems, isEqual) =>
  items.filter(
    (item, index) =>
      ![...storedItems, ...items.slice(0, index)].some(other =>
        isEqual(item, other),
      ),
  );

/** Returns `{items}` or `{error}`. */
function parseItems(input, storedItems, format) {
  const texts = splitInput(input, format.separator);
  if (texts.length === 0) {
    return { error: format.emptyError };
  }
  if (texts.some(text => text.length > MAX_ITEM_LENGTH)) {
    return { error: `Use at most ${MAX_ITEM_LENGTH} characters` };
  }
  if (storedItems.length + texts.length > MAX_ITEM_COUNT) {
    return {
      error: `You can list up to ${MAX_ITEM_COUNT} ${format.pluralNoun}`,
    };
  }
  const items = filterNewItems(
    texts.map(format.createItem),
    storedItems,
    format.isEqual,
  );
  return items.length > 0 ? { items } : { error: 'Already on your list' };
}

/** Parses comma-separated words or phrases into `{items}` or `{error}`. */
export const parseWords = (input, storedWords) =>
  parseItems(input, storedWords, {
    separator: WORD_SEPARATOR,
    createItem: word => word,
    isEqual: (word, other) => foldQuery(word) === foldQuery(other),
    emptyError: 'Type a word first',
    pluralNoun: 'words',
  });

/** Parses comma-separated names or numbers into `{items}` or `{error}`. */
export const parsePeople = (input, storedPeople) =>
  parseItems(input, storedPeople, {
    separator: PERSON_SEPARATOR,
    createItem: text => ({
      displayName: text,
      phoneNumbers: isPhoneNumber(text) ? [text] : [],
    }),
    isEqual: isSamePerson,
    emptyError: 'Type a name or number first',
    pluralNoun: 'people',
  });
