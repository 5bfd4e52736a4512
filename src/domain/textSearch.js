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

/** Returns the `{start, end}` ranges of `text` that match `foldedQuery`. */
export function findMatchRanges(text, foldedQuery) {
  if (foldedQuery === '' || !foldText(text).includes(foldedQuery)) {
    return [];
  }
  const { folded, ranges } = foldWithRanges(text);
  const matches = [];
  let index = folded.indexOf(foldedQuery);
  while (index !== -1) {
    const lastRange = ranges[index + foldedQuery.length - 1];
    matches.push({ start: ranges[index].start, end: lastRange.end });
    index += foldedQuery.length;
    while (ranges[index] === lastRange) {
      index += 1;
    }
    index = folded.indexOf(foldedQuery, index);
  }
  return matches;
}
