import { convertDigits, extractDigits } from './digits';

// Printable ASCII, and NUL, which callers use as a separator.
const PLAIN_PREFIX = /^[\0 -~]*/;

// Marks that are letters in their script, as in Devanagari or Thai, are kept.
const IGNORED_RANGES = [
  '\u0300-\u036f', // Latin, Greek and Cyrillic accents
  '\u0591-\u05bd\u064b-\u065f', // Hebrew and Arabic vowel points
  '\ufe00-\ufe0f', // Variation selectors
  '\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff', // Format characters
];

// Characters with no Unicode decomposition to the form that people type.
const TYPED_FORMS = new Map(
  Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ł: 'l',
    ı: 'i',
    ς: 'σ',
    // Persian and Urdu text has either the Arabic or the Persian kaf and yeh.
    '\u0643': '\u06a9',
    '\u0649': '\u06cc',
    '\u064a': '\u06cc',
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
    '‐': '-',
    '–': '-',
    '—': '-',
  }),
);

// NFKD converts the other kinds of whitespace to a space.
for (const character of '\t\n\v\f\r\u1680\u2028\u2029') {
  TYPED_FORMS.set(character, ' ');
}

const REPLACED_CHARACTERS = new RegExp(
  `[${[...IGNORED_RANGES, ...TYPED_FORMS.keys()].join('')}]`,
  'g',
);

const OUTER_PUNCTUATION = /^["'(¿¡«.]+|["'),.:;!?»。、]+$/g;
const TYPED_NUMBER = /^\+?\d[\d()-]*\d$/;
const DIGIT_SEPARATOR = '[\\s()\\u2010-\\u2014-]{1,3}';
// The lookbehind keeps the search linear in a long run of digits.
const SEPARATED_NUMBER = new RegExp(
  `\\d(?<!\\d\\d)\\d*(?:${DIGIT_SEPARATOR}\\d+)+`,
  'g',
);
// A phone number is written with either a trunk prefix or a country code.
const DIALLING_PREFIX =
  /(?<![^ (])(?<!\d[ ()-]{1,3})(?:00\d{0,3}|\+\d{1,3}|0)(?=(?:[ ()-]{0,3}\d){7})/g;

const isPlainText = text => PLAIN_PREFIX.exec(text)[0].length === text.length;
const getTypedForm = character => TYPED_FORMS.get(character) ?? '';

/** Removes case, accents and format characters, and collapses whitespace. */
export function foldText(text) {
  // `normalize` calls into Java on Hermes, so plain text skips it.
  const folded = isPlainText(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(REPLACED_CHARACTERS, getTypedForm);
  return folded.includes('  ') ? folded.replace(/ +/g, ' ') : folded;
}

/** Folds a search query for comparison with the result of `foldText`. */
export const foldQuery = query => foldText(query).trim();

function foldTextAndDigits(text) {
  const folded = foldText(text);
  return isPlainText(folded) ? folded : convertDigits(folded);
}

const foldedCharacters = new Map();

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    foldedCharacters.set(character, foldTextAndDigits(character));
  }
  return foldedCharacters.get(character);
}

/** Folds `text`, and maps each folded index to its range in `text`. */
function foldWithRanges(text) {
  const ranges = [];
  let folded = '';
  let start = 0;
  let endsWithSpace = false;
  for (const character of text) {
    const range = { start, end: start + character.length };
    const part = foldCharacter(character);
    if (part !== '' && !(part === ' ' && endsWithSpace)) {
      folded += part;
      endsWithSpace = part === ' ';
      while (ranges.length < folded.length) {
        ranges.push(range);
      }
    } else if (ranges.length > 0) {
      ranges[ranges.length - 1].end = range.end;
    }
    start = range.end;
  }
  return { folded, ranges };
}

function parseWord(token) {
  const word = token.replace(OUTER_PUNCTUATION, '') || token;
  return TYPED_NUMBER.test(word) ? extractDigits(word) : word;
}

/** Returns the distinct folded words of `query`. A number keeps only its digits. */
export function parseQuery(query) {
  const words = foldTextAndDigits(query)
    .replace(DIALLING_PREFIX, '')
    .split(' ')
    .filter(Boolean)
    .map(parseWord);
  return Array.from(new Set(words));
}

/** Returns the numbers in `text` that are written with spaces or dashes. */
export const findSeparatedNumbers = text =>
  (isPlainText(text) ? text : convertDigits(text)).match(SEPARATED_NUMBER) ??
  [];

/**
 * Returns the string in which to look for the words from `parseQuery`: the
 * folded `text`, followed by the digits of each separated number.
 */
export function buildSearchableText(text) {
  const folded = foldTextAndDigits(text);
  const numbers = folded.match(SEPARATED_NUMBER);
  return numbers ? [folded, ...numbers.map(extractDigits)].join(' ') : folded;
}

const createWordPattern = word =>
  new RegExp(
    /^\d+$/.test(word)
      ? Array.from(word).join(`(?:${DIGIT_SEPARATOR})?`)
      : word.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'),
    'g',
  );

function mergeRanges(ranges) {
  const merged = [];
  for (const range of ranges.sort((a, b) => a.start - b.start)) {
    const previous = merged[merged.length - 1];
    if (previous?.end >= range.start) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push(range);
    }
  }
  return merged;
}

/**
 * Returns the sorted, disjoint `{start, end}` ranges of `text` that match any
 * of the `words` from `parseQuery`.
 */
export function findMatchRanges(text, words) {
  const searchableText = words.length > 0 ? buildSearchableText(text) : '';
  const foundWords = words.filter(word => searchableText.includes(word));
  if (foundWords.length === 0) {
    return [];
  }
  const { folded, ranges } = foldWithRanges(text);
  const matches = foundWords.flatMap(word =>
    Array.from(folded.matchAll(createWordPattern(word)), match => ({
      start: ranges[match.index].start,
      end: ranges[match.index + match[0].length - 1].end,
    })),
  );
  return mergeRanges(matches);
}
