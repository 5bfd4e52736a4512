import {
  ADJACENT_DISTANCE,
  CLAUSE_DISTANCE,
  isNear,
  PHRASE_DISTANCE,
  SENTENCE_DISTANCE,
} from './ranges';

// Receipts and adverts also say "code", in longer texts than sign-in messages.
const SHORT_TEXT_LENGTH = 110;
const SHORT_LINE_LENGTH = 28;

const LINE_START = /(^|\0|[>\]】]) ?([a-z]{1,3}-)?$/;
const VALUE_START = /[:=("'[「『【*-] ?$/;
const VALUE_END = /^ ?([.,!。\0]|$)/;

/** Scores how much `text` as a whole is about signing in. */
function scoreContext(text, { authentication, secrecy, purpose }) {
  const purposeScore = purpose.length > 0 ? 1 : 0;
  if (authentication.length + secrecy.length > 0) {
    return purposeScore + 2;
  }
  return purposeScore - (text.length > SHORT_TEXT_LENGTH ? 1 : 0);
}

/** Scores how directly `text` calls `token` a code. */
function scoreReference(text, token, { code, authentication, enter }) {
  if (isNear(text, token, code, CLAUSE_DISTANCE)) {
    return 3;
  }
  if (
    isNear(text, token, code, SENTENCE_DISTANCE) ||
    isNear(text, token, enter, PHRASE_DISTANCE)
  ) {
    return 2;
  }
  return code.length > 0 || isNear(text, token, authentication, CLAUSE_DISTANCE)
    ? 0
    : -2;
}

/** Scores how much `token` stands out as the value that `text` delivers. */
function scorePosition(
  text,
  token,
  { authentication, code, copula, enter, label },
) {
  const prefix = text.slice(
    Math.max(0, token.start - PHRASE_DISTANCE),
    token.start,
  );
  // A label names another kind of number, as in "order 482913".
  const labels = label.filter(
    ({ start, end }) =>
      end <= token.start &&
      ![...code, ...authentication].some(
        term => term.end > start && term.end <= token.start,
      ),
  );
  const hasVerb = isNear(text, token, [...copula, ...enter], ADJACENT_DISTANCE);
  if (isNear(text, token, labels, PHRASE_DISTANCE)) {
    const isLabelled =
      isNear(text, token, labels, ADJACENT_DISTANCE) && !prefix.includes(':');
    return isLabelled ? -Infinity : Number(hasVerb) - 1;
  }
  const isAtClauseEnd = VALUE_END.test(text.slice(token.end));
  if (LINE_START.test(prefix)) {
    return isAtClauseEnd ? 4 : 1;
  }
  if (VALUE_START.test(prefix) || hasVerb) {
    return 1;
  }
  // Adverts also say "code 4821", but seldom in so short a line.
  if (isNear(text, token, code, PHRASE_DISTANCE)) {
    const lineStart = text.lastIndexOf('\0', token.start) + 1;
    return text.length - lineStart <= SHORT_LINE_LENGTH ? 1 : 0;
  }
  return isAtClauseEnd ? 0 : -2;
}

/**
 * Sums the evidence that `token` is a sign-in code. `terms` has the ranges of
 * each term type in the folded `text`.
 */
export const scoreToken = (text, token, terms) =>
  token.shapeScore +
  scoreContext(text, terms) +
  scoreReference(text, token, terms) +
  scorePosition(text, token, terms);
