import { normalizeName } from '../senders';
import { findMatchRanges } from '../textSearch';

export const PREVIEW_LINE_COUNT = 2;

const EXCERPT_LENGTH = 72;
// Up to 24 characters of whole words before a match, or 12 of an unbroken run.
const MATCH_CONTEXT = /(?:^|\s).{0,24}$|.{0,12}$/u;
const SPLIT_SURROGATE_PAIR = /[\ud800-\udbff]$/;

// Estimated widths in em, which include the space lost to word wrapping.
const CHARACTER_WIDTH = 0.49;
const TITLE_WIDTH_FACTOR = 1.2;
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

/** Returns `text` on one line, cut to the first match of `foldedQuery` if it has one. */
export function getExcerpt(text, foldedQuery) {
  const line = text.replace(/\s+/g, ' ');
  const [match] = findMatchRanges(line, foldedQuery);
  if (!match) {
    return line;
  }
  const start =
    match.end > EXCERPT_LENGTH
      ? line.slice(0, match.start).search(MATCH_CONTEXT)
      : 0;
  const end = Math.max(start + EXCERPT_LENGTH, match.end);
  const excerpt = line
    .slice(start, end)
    .replace(SPLIT_SURROGATE_PAIR, '')
    .trim();
  return `${start > 0 ? '…' : ''}${excerpt}${end < line.length ? '…' : ''}`;
}

const estimateWidth = text =>
  EXTRA_WIDTHS.reduce(
    (sum, { pattern, width }) =>
      sum + (text.match(pattern)?.length ?? 0) * width,
    text.length * CHARACTER_WIDTH,
  );

/** Estimates whether a collapsed row whose lines are `lineWidthEm` wide omits text. */
export const isRecordTruncated = (record, lineWidthEm) =>
  record.text.split('\n').length > PREVIEW_LINE_COUNT ||
  Math.max(
    TITLE_WIDTH_FACTOR * estimateWidth(record.title),
    estimateWidth(getRecordBody(record)),
  ) >
    PREVIEW_LINE_COUNT * lineWidthEm;
