import { foldText } from '../textSearch';
import { isWordBoundary } from '../wordBoundaries';
import TERMS_BY_LANGUAGE from './terms.json';

const NON_LATIN_LETTER = /[\u0370-\u1fff\u3040-\ud7ff]/;
const termsByType = new Map();

const parseTerm = term => ({
  stem: term.replaceAll('*', ''),
  allowsPrefix: term.startsWith('*'),
  allowsSuffix: term.endsWith('*'),
});

// Most posts need two types, so the others are not parsed at start-up.
function getTerms(type) {
  if (!termsByType.has(type)) {
    const lists = Object.values(TERMS_BY_LANGUAGE).map(terms => terms[type]);
    const all = foldText(lists.filter(Boolean).join(', '))
      .split(', ')
      .map(parseTerm);
    const latin = all.filter(({ stem }) => !NON_LATIN_LETTER.test(stem));
    termsByType.set(type, { all, latin });
  }
  return termsByType.get(type);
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
  const script = NON_LATIN_LETTER.test(foldedText) ? 'all' : 'latin';
  return type => {
    const terms = getTerms(type)[script];
    return terms
      .filter(term => foldedText.includes(term.stem))
      .flatMap(term => findRanges(foldedText, term));
  };
}
