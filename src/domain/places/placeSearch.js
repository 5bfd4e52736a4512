import { foldText } from '../textSearch';

const MAX_RESULT_COUNT = 6;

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
 * Returns the normalized `query` up to the first words, ending at a comma or at
 * its end, that satisfy `isLocality`. A postcode before them is removed too.
 */
function removeTrailingLocality(query, isLocality) {
  const keptWords = [];
  for (const segment of query.split(',').map(normalizeText).filter(Boolean)) {
    let offset = 0;
    for (const word of segment.split(' ')) {
      if (keptWords.length > 0 && isLocality(segment.slice(offset))) {
        return keptWords.join(' ').replace(TRAILING_POSTCODE, '');
      }
      keptWords.push(word);
      offset += word.length + 1;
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

/** The words can be in any order: "10 Main Street" is "Main Street 10". */
const matchesWholeName = ({ names }, { phrase, words }) =>
  names.some(
    name => name.length === phrase.length && hasWholeWords(` ${name} `, words),
  );

// Best rank first. Each predicate receives an entry that contains every word.
const RANK_PREDICATES = [
  matchesWholeName,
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

/** Returns a search for `query` as typed, and for each form without a locality. */
function createSearches({ entries, localities }, query) {
  const fullPhrase = normalizeText(query);
  const phrases = new Set([
    fullPhrase,
    removeTrailingLocality(query, text => localities.includes(text)),
    removeLeadingLocality(fullPhrase, localities),
  ]);
  const searches = [...phrases]
    .filter(Boolean)
    .map(phrase => createSearch(entries, phrase));

  // "Hel" and "Helsinki Finland" may not be a locality, so the text before them
  // must be a whole name.
  const namePhrase = removeTrailingLocality(query, text =>
    localities.some(
      name => name.startsWith(text) || text.startsWith(`${name} `),
    ),
  );
  if (!phrases.has(namePhrase)) {
    const search = createSearch(entries, namePhrase);
    const candidates = search.candidates.filter(entry =>
      matchesWholeName(entry, search),
    );
    searches.push({ ...search, candidates });
  }
  return searches;
}

/** Matches that have the same rank keep the order of the indexed list. */
export function searchPlaces(placeIndex, query) {
  const searches = createSearches(placeIndex, query);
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
