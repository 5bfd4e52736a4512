// Everything but printable ASCII and NUL, which callers use as a separator.
const SPECIAL_CHARACTERS = /[^\0 -~]+/g;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, variation
// selectors and format characters. Marks that are letters in their script, as
// in Devanagari or Thai, are kept.
const IGNORED_CHARACTERS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]|\p{Cf}/gu;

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
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
    '‐': '-',
    '–': '-',
    '—': '-',
  }),
);

const OUTER_PUNCTUATION = /^["'(¿¡«.]+|["'),.:;!?»。、]+$/g;
const TYPED_NUMBER = /^\+?\d[\d()-]*\d$/;
const DIGIT_SEPARATOR = '[ ()-]{1,3}';
const SEPARATED_NUMBER = new RegExp(`\\d+(?:${DIGIT_SEPARATOR}\\d+)+`, 'g');

const getDigits = text => text.replace(/\D/g, '');

// `normalize` calls into Java on Hermes, so it runs once per distinct character.
const foldedCharacters = new Map();

function foldCharacter(character) {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const base = character
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_CHARACTERS, '')
      .replace(/\s/g, ' ');
    folded = TYPED_FORMS.get(base) ?? base;
    foldedCharacters.set(character, folded);
  }
  return folded;
}

const foldCharacters = text =>
  text.length === 1
    ? foldCharacter(text)
    : Array.from(text, foldCharacter).join('');

/** Removes case, accents and format characters, and collapses whitespace. */
export function foldText(text) {
  const folded = text.replace(SPECIAL_CHARACTERS, foldCharacters).toLowerCase();
  return folded.includes('  ') ? folded.replace(/ +/g, ' ') : folded;
}

/** Folds a search query for comparison with the result of `foldText`. */
export const foldQuery = query => foldText(query).trim();

/** Folds `text`, and maps each folded index to its range in `text`. */
function foldWithRanges(text) {
  const ranges = [];
  let folded = '';
  let start = 0;
  let endsWithSpace = false;
  for (const character of text) {
    const range = { start, end: start + character.length };
    const part = foldText(character);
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
  return TYPED_NUMBER.test(word) ? getDigits(word) : word;
}

/**
 * Returns the distinct folded words of `query`. The longest is first, because
 * it usually rejects the most candidates.
 */
export function parseQuery(query) {
  const words = foldText(query).split(' ').filter(Boolean).map(parseWord);
  return Array.from(new Set(words)).sort((a, b) => b.length - a.length);
}

/**
 * Returns the string in which to look for the words from `parseQuery`: the
 * folded `text`, followed by the digits of each number that has separators.
 */
export function buildSearchableText(text) {
  const folded = foldText(text);
  const numbers = folded.match(SEPARATED_NUMBER);
  return numbers ? [folded, ...numbers.map(getDigits)].join(' ') : folded;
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
  if (words.length === 0) {
    return [];
  }
  const { folded, ranges } = foldWithRanges(text);
  const matches = Array.from(words).flatMap(word =>
    Array.from(folded.matchAll(createWordPattern(word)), match => ({
      start: ranges[match.index].start,
      end: ranges[match.index + match[0].length - 1].end,
    })),
  );
  return mergeRanges(matches);
}
