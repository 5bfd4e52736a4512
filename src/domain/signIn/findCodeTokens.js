import { convertDigits } from '../digits';
import { foldText } from '../textSearch';

const joinPatterns = patterns => patterns.map(({ source }) => source).join('|');

const NON_TOKENS = joinPatterns([
  // Links and email addresses.
  /\b(?:https?:\/\/|[\w.-]{1,64}(?:@\w|\.[a-z]{2,}\/))[!-~]*/,
  // International phone numbers, masked card numbers and numbered items.
  /\+\d[\d ()-]+|[*•#№]\d+(?![\d*])|\b\d+\*+\d+/,
  // A term with no space before its code.
  /\b(?:OTP|PIN|[Cc]ode|is)-?(?=\d{4})/,
  // Issue keys and model numbers.
  /\b[A-Za-z]{3,}-\d{4}\b/,
  // Amounts.
  /[$€£¥₹₽₩₺] ?\d+|\b\d+[.,]\d\d(?![\d分])/,
  // Dates, times and decimals.
  /\b\d{4}[-/.]\d\d?[-/.]\d\d?\b|\b\d{1,3}(?:[.,:/]\d+)+|\b\d\d?-\w{1,3}-\d{4}\b/,
]);
const TOKENS = joinPatterns([
  /\d+(?:[ \u00a0\u2009\u202f\u2010-\u2013-]\d+(?![.,:/]?\d))*\b/,
  /\b[A-Z\d]{3,4}-[A-Z\d]{3,4}\b/,
  /\b[A-Za-z]*\d[A-Za-z\d]*/,
  /\b(?<=[:：]\s|is )[A-Z]{5,8}(?=[.\n]|$)/,
]);
const CANDIDATE = new RegExp(`${NON_TOKENS}|(${TOKENS})`, 'g');
const MAY_HAVE_TOKEN = /\d|[A-Z]{3}/;
const UNIT =
  /^ ?(?:[%$€£₽₺₴元円원年년]|[đр](?![^ .,])|(?:eur|usd|gbp|ru[br]|uah|kzt|vnd|pln|tl|kr|points|steps)\b|руб|грн|ریال|تومان|บาท)/i;

/** The score of a word with digits, which is how promotion codes look. */
export const WORD_SHAPE_SCORE = -2;

/** The first matching pattern gives the score; with no match it is no token. */
const SHAPE_SCORES = [
  [/^(?:19\d|20[0-3])\d$|^[1-9]\d00$|^\d{2,5}000$/, -1], // A year, a time or a round amount.
  [/^\d{6}$/, 1],
  [/^\d{4,10}$/, 0],
  [/^\d{3}$/, -2],
  [/^\d+[a-z]{0,4}$|^\d{1,3}[A-Z]{1,2}$|^[xX]+\d+$/, null], // 25th, 30GB, XX4821
  [/^[a-z]{4,}\d{2,}$|^\d+[a-z]{3,}$/i, WORD_SHAPE_SCORE], // SAVE20, 10OFF
  [/^[A-Z][a-z]+\d[A-Z][a-z]+$/, WORD_SHAPE_SCORE], // Stop2End
  [/^[A-Z]+$/, -1],
  [/^[a-z\d]{4,10}$/i, 0],
];

/** Joins groups of equal length, as in "771 204"; a phone number has others. */
function joinGroups(candidate) {
  const groups = candidate.split(/\W/);
  const [first, second] = groups;
  if (
    groups.join('').length === 6 ||
    groups.every(group => group.length === first.length)
  ) {
    // Longer groups are a list of codes.
    return first.length < 6 ? groups.join('') : first;
  }
  // As in "771204 5 minutes".
  return groups.length === 2 && second.length <= 2 ? first : '';
}

function scoreShape(candidate) {
  const token = joinGroups(candidate);
  return SHAPE_SCORES.find(([pattern]) => pattern.test(token))?.[1] ?? null;
}

// `foldText` keeps NUL, so it stands for a line break.
const foldLines = text => foldText(text.replaceAll('\n', '\0'));

/**
 * Folds `rawText`, and finds what could be a code in it. Each token is
 * `{start, end, shapeScore}`, with indexes into `foldedText`.
 */
export function findCodeTokens(rawText) {
  const text = convertDigits(rawText);
  const tokens = [];
  let foldedText = '';
  let textIndex = 0;
  const matches = MAY_HAVE_TOKEN.test(text) ? text.matchAll(CANDIDATE) : [];
  for (const { 1: candidate, index } of matches) {
    const shapeScore = candidate ? scoreShape(candidate) : null;
    if (
      shapeScore !== null &&
      !UNIT.test(text.slice(index + candidate.length))
    ) {
      foldedText += foldLines(text.slice(textIndex, index));
      const start = foldedText.length;
      foldedText += '#'.repeat(candidate.length);
      tokens.push({ start, end: foldedText.length, shapeScore });
      textIndex = index + candidate.length;
    }
  }
  return { tokens, foldedText: foldedText + foldLines(text.slice(textIndex)) };
}
