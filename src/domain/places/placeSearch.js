import { foldText } from '../textSearch';

const MAX_RESULT_COUNT = 6;

// Control characters, which `foldText` keeps and place names lack.
const NAME_SEPARATOR = '\u0001';
const DETAIL_SEPARATOR = '\u0002';
const PLACE_SEPARATOR = '\u0003';

const OMITTED_PUNCTUATION = /['.]/g;
const WORD_SEPARATORS = / ?[-,/&()"][-,/&()" ]*/g;

const normalizeText = text =>
  foldText(text).replace(OMITTED_PUNCTUATION, '').replace(WORD_SEPARATORS, ' ');

function joinFields({ name, aliases, kind = '', address = '' }) {
  const names = aliases ? [name, ...aliases].join(NAME_SEPARATOR) : name;
  const details = `${kind} ${address}`.replaceAll(' ', DETAIL_SEPARATOR);
  return (
    NAME_SEPARATOR +
    (names ?? '') +
    NAME_SEPARATOR +
    DETAIL_SEPARATOR +
    details +
    PLACE_SEPARATOR
  );
}

/**
 * Joins the text of all places into one string, so that a search is a few
 * native `indexOf` calls rather than an interpreted loop.
 */
export function buildPlaceIndex(places) {
  const text = normalizeText(places.map(joinFields).join(''));
  const placesByEnd = new Map();
  let end = -1;
  places.forEach(place => {
    end = text.indexOf(PLACE_SEPARATOR, end + 1);
    placesByEnd.set(end, place);
  });
  return { text, placesByEnd };
}

/** Adds to `matches` the places whose text contains every one of `patterns`. */
function collectMatches({ text, placesByEnd }, patterns, matches) {
  let start = 0;
  const findOffset = pattern => text.indexOf(pattern, start);
  while (matches.size < MAX_RESULT_COUNT) {
    const offsets = patterns.map(findOffset);
    if (offsets.includes(-1)) {
      return;
    }
    const lastOffset = Math.max(...offsets);
    start = text.lastIndexOf(PLACE_SEPARATOR, lastOffset) + 1;
    if (Math.min(...offsets) >= start) {
      const end = text.indexOf(PLACE_SEPARATOR, lastOffset);
      matches.add(placesByEnd.get(end));
      start = end + 1;
    }
  }
}

/**
 * Ranks a whole name first, then the start of a name, the start of a word, and
 * all words anywhere in the name, kind or address. Ties keep the list's order.
 */
export function searchPlaces(placeIndex, query) {
  const phrase = normalizeText(query).trim();
  if (phrase === '' || phrase.includes(PLACE_SEPARATOR)) {
    return [];
  }
  const matches = new Set();
  [
    [NAME_SEPARATOR + phrase + NAME_SEPARATOR],
    [NAME_SEPARATOR + phrase],
    [` ${phrase}`],
    phrase.split(/ +/),
  ].forEach(patterns => collectMatches(placeIndex, patterns, matches));
  return [...matches];
}
