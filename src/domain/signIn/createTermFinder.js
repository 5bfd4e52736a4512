import { foldText } from '../textSearch';
import { isWordBoundary } from '../wordBoundaries';
import TERMS_BY_LANGUAGE from './terms.json';

// A term is indexed by its first key, so a text is searched for few terms.
const INDEX_KEYS = /^\*(?=[a-z])|\b[a-z\d]{1,3}|[^\0-~]/g;
const WILDCARD = '*';

// Most posts need two types, so each type is indexed on first use.
const indexesByType = {};

function indexTerms(type) {
  const lists = Object.values(TERMS_BY_LANGUAGE).map(terms => terms[type]);
  const termsByKey = new Map();
  for (const term of foldText(lists.filter(Boolean).join(', ')).split(', ')) {
    const [key] = term.match(INDEX_KEYS);
    const terms = termsByKey.get(key) ?? [];
    terms.push({ term, stem: term.replaceAll(WILDCARD, '') });
    termsByKey.set(key, terms);
  }
  return termsByKey;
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
function findRanges(text, { term, stem }) {
  const ranges = [];
  let index = text.indexOf(stem);
  while (index !== -1) {
    const start = findWordBoundary(text, index, -1);
    const end = findWordBoundary(text, index + stem.length, 1);
    if (
      (start === index || term.startsWith(WILDCARD)) &&
      (end === index + stem.length || term.endsWith(WILDCARD))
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
  const keys = new Set(foldedText.match(INDEX_KEYS)).add(WILDCARD);
  return type => {
    const termsByKey = (indexesByType[type] ??= indexTerms(type));
    const ranges = [];
    const addRanges = entry =>
      foldedText.includes(entry.stem) &&
      ranges.push(...findRanges(foldedText, entry));
    keys.forEach(key => termsByKey.get(key)?.forEach(addRanges));
    return ranges;
  };
}
