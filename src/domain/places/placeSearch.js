import { foldText } from '../textSearch';

const MAX_RESULT_COUNT = 6;

// Without a comma before it, a shorter prefix is not read as a locality.
const MIN_PREFIX_LENGTH = 3;

const OMITTED_PUNCTUATION = /['.]/g;
const WORD_SEPARATORS = /[-,/&()" ]+/g;
const TRAILING_POSTCODE = / \d{4,}$/;

const normalizeText = text =>
  foldText(text)
    .replace(OMITTED_PUNCTUATION, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();

/** In `text`, every word has a space on both sides. */
function createEntry(place) {
  const { name, aliases = [], kind = '', address = '' } = place;
  const names = [name, ...aliases].map(normalizeText);
  const details = normalizeText(`${kind} ${address}`);
  return { place, names, text: ` ${names.join(' ')} ${details} ` };
}

/** `localities` are the names of the cities and districts that hold `places`. */
export const buildPlaceIndex = (places, localities = []) => ({
  entries: places.map(createEntry),
  localities: localities.map(normalizeText),
});

/**
 * Returns the normalized `query` without a trailing locality, which can be
 * incomplete, and without the postcode before it or the country after it.
 */
function removeTrailingLocality(query, localities) {
  const segments = query.split(',').map(normalizeText).filter(Boolean);
  const keptWords = [];
  for (const [segmentIndex, segment] of segments.entries()) {
    const words = segment.split(' ');
    const isLastSegment = segmentIndex === segments.length - 1;
    for (const [wordIndex, word] of words.entries()) {
      const suffix = words.slice(wordIndex).join(' ');
      const canBeIncomplete =
        isLastSegment &&
        (wordIndex === 0 || suffix.length >= MIN_PREFIX_LENGTH);
      const isLocality = localities.some(locality =>
        canBeIncomplete ? locality.startsWith(suffix) : locality === suffix,
      );
      if (isLocality && keptWords.length > 0) {
        return keptWords.join(' ').replace(TRAILING_POSTCODE, '');
      }
      keptWords.push(word);
    }
  }
  return keptWords.join(' ');
}

function removeLeadingLocality(phrase, localities) {
  const locality = localities.find(name => phrase.startsWith(`${name} `));
  return locality ? phrase.slice(locality.length + 1) : phrase;
}

const hasWholeWords = (text, words) =>
  words.every(word => text.includes(` ${word} `));

// Best rank first. Each predicate receives an entry that contains every word.
const RANK_PREDICATES = [
  // The whole name, in any word order: "10 Main Street" is "Main Street 10".
  ({ names }, { phrase, words }) =>
    names.some(
      name =>
        name.length === phrase.length && hasWholeWords(` ${name} `, words),
    ),
  // "Main Street 1" is a complete address, not the start of "Main Street 13".
  ({ text }, { hasDigit, words }) => hasDigit && hasWholeWords(text, words),
  ({ names }, { phrase }) => names.some(name => name.startsWith(phrase)),
  ({ names }, { phrase }) => names.some(name => name.includes(` ${phrase}`)),
  ({ text }, { words }) => words.every(word => text.includes(` ${word}`)),
  () => true,
];

function createSearch(entries, phrase) {
  const words = phrase.split(' ');
  const candidates = words.reduce(
    (remaining, word) => remaining.filter(({ text }) => text.includes(word)),
    entries,
  );
  return { phrase, words, hasDigit: /\d/.test(phrase), candidates };
}

/** Matches that have the same rank keep the order of the indexed list. */
export function searchPlaces({ entries, localities }, query) {
  const fullPhrase = normalizeText(query);
  const phrases = [
    fullPhrase,
    removeTrailingLocality(query, localities),
    removeLeadingLocality(fullPhrase, localities),
  ];
  const searches = [...new Set(phrases)]
    .filter(Boolean)
    .map(phrase => createSearch(entries, phrase));
  const matches = new Set();
  for (const isMatch of RANK_PREDICATES) {
    for (const search of searches) {
      for (const entry of search.candidates) {
        if (matches.size === MAX_RESULT_COUNT) {
          return [...matches];
        }
        if (isMatch(entry, search)) {
          matches.add(entry.place);
        }
      }
    }
  }
  return [...matches];
}
