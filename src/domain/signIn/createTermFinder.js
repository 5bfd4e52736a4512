import { foldText } from '../textSearch';
import { isWordBoundary } from '../wordBoundaries';
import TERMS_BY_LANGUAGE from './terms.json';

const NON_LATIN_LETTER = /[\u0370-\u1fff\u3040-\ud7ff]/;
const FIRST_LETTERS = /^[a-z]{1,3}/;
const FIRST_LETTERS_OF_WORDS = /\b[a-z]{1,3}/g;
const LATIN_KEY = 'latin';
const NON_LATIN_KEY = 'nonLatin';

const indexesByType = new Map();

const parseTerm = term => ({
  stem: term.replaceAll('*', ''),
  allowsPrefix: term.startsWith('*'),
  allowsSuffix: term.endsWith('*'),
});

/**
 * Groups the terms of `type` by a key that any text with that term has: its
 * first letters if it starts a Latin word, and otherwise its script.
 */
function indexTerms(type) {
  const lists = Object.values(TERMS_BY_LANGUAGE).map(terms => terms[type]);
  const termsByKey = new Map();
  for (const term of foldText(lists.filter(Boolean).join(', ')).split(', ')) {
    const key = NON_LATIN_LETTER.test(term)
      ? NON_LATIN_KEY
      : term.match(FIRST_LETTERS)?.[0] ?? LATIN_KEY;
    const terms = termsByKey.get(key) ?? [];
    terms.push(parseTerm(term));
    termsByKey.set(key, terms);
  }
  return termsByKey;
}

// Most posts need two types, so the others are not indexed at start-up.
function getTermIndex(type) {
  if (!indexesByType.has(type)) {
    indexesByType.set(type, indexTerms(type));
  }
  return indexesByType.get(type);
}

/** Returns the nearest word boundary in the direction of `step`, 1 or -1. */
function findWordBoundary(text, startIndex, step) {
  let index = startIndex;
  while (index > 0 && !isWordBoundary(text, index)) {
    index += step;
  }
  return index;
}

/** Returns the ranges of the whole words in which `term` matches. */
function findRanges(text, { stem, allowsPrefix, allowsSuffix }) {
  const ranges = [];
  let index = text.indexOf(stem);
  while (index !== -1) {
    const start = findWordBoundary(text, index, -1);
    const end = findWordBoundary(text, index + stem.length, 1);
    if (
      (allowsPrefix || start === index) &&
      (allowsSuffix || end === index + stem.length)
    ) {
      ranges.push({ start, end });
    }
    index = text.indexOf(stem, end);
  }
  return ranges;
}

/**
 * Returns a function from a term type of terms.json to the `{start, end}`
 * ranges of those terms in `foldedText`. A term matches as whole words, except
 * at an end that has `*`.
 */
export function createTermFinder(foldedText) {
  const keys = [
    LATIN_KEY,
    ...new Set(foldedText.match(FIRST_LETTERS_OF_WORDS)),
  ];
  if (NON_LATIN_LETTER.test(foldedText)) {
    keys.push(NON_LATIN_KEY);
  }
  return type => {
    const termsByKey = getTermIndex(type);
    const ranges = [];
    const addRanges = term => {
      if (foldedText.includes(term.stem)) {
        ranges.push(...findRanges(foldedText, term));
      }
    };
    keys.forEach(key => termsByKey.get(key)?.forEach(addRanges));
    return ranges;
  };
}
