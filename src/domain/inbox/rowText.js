import { normalizeName } from '../senders';
import { findMatchRanges } from '../textSearch';

export const PREVIEW_LINE_COUNT = 2;

const MAX_EXCERPT_LENGTH = 400;
// A match that ends within this many characters is visible on a small phone.
const VISIBLE_LENGTH = 24;
// Up to 12 characters of whole words before a match, or 6 of an unbroken run.
const MATCH_CONTEXT = /(?:^|\s).{0,12}$|.{0,6}$/u;

// Estimated widths in em, which include the space lost to word wrapping.
const CHARACTER_WIDTH = 0.49;
const EXTRA_WIDTHS = [
  { pattern: /[A-Z\u0370-\u052f]/g, width: 0.2 },
  { pattern: /[\u2600-\u{10ffff}]/gu, width: 0.55 },
];

export const getRecordTitle = ({ title, appLabel }) => title || appLabel;

/** Returns the text, after the sender's name if the title does not give it. */
export const getRecordBody = ({ title, text, senderName }) =>
  senderName && senderName !== normalizeName(title)
    ? `${senderName}: ${text}`
    : text;

/** Returns `text` on one line, starting near the first match of `foldedQuery`. */
export function getExcerpt(text, foldedQuery) {
  const line = text.replace(/\s+/g, ' ');
  const [match] = findMatchRanges(line, foldedQuery);
  const start =
    match?.end > VISIBLE_LENGTH
      ? line.slice(0, match.start).search(MATCH_CONTEXT)
      : 0;
  const excerpt = line.slice(start, start + MAX_EXCERPT_LENGTH).trim();
  return start === 0 ? excerpt : `…${excerpt}`;
}

const estimateWidth = text =>
  EXTRA_WIDTHS.reduce(
    (sum, { pattern, width }) =>
      sum + (text.match(pattern)?.length ?? 0) * width,
    text.length * CHARACTER_WIDTH,
  );

/** Estimates whether a collapsed row whose lines are `lineWidthEm` wide omits text. */
export const isRecordTruncated = (record, lineWidthEm) =>
  estimateWidth(record.title) > lineWidthEm ||
  record.text.split('\n').length > PREVIEW_LINE_COUNT ||
  estimateWidth(getRecordBody(record)) > PREVIEW_LINE_COUNT * lineWidthEm;
