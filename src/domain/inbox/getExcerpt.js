import { findMatchRanges } from '../textSearch';

const EXCERPT_LENGTH = 72;
// Up to 24 characters of whole words before a match, or 12 of an unbroken run.
const MATCH_CONTEXT = /(?:^|\s).{0,24}$|.{0,12}$/u;
const SPLIT_SURROGATE_PAIR = /[\ud800-\udbff]$/;

/** Returns ascending, disjoint ranges of `line` that contain `matches`. */
function expandRanges(line, matches) {
  const ranges = [];
  for (const match of matches.sort((a, b) => a.start - b.start)) {
    const previous = ranges[ranges.length - 1];
    if (!previous || match.end > previous.end) {
      const start =
        match.end > EXCERPT_LENGTH
          ? line.slice(0, match.start).search(MATCH_CONTEXT)
          : 0;
      const end = Math.max(start + EXCERPT_LENGTH, match.end);
      if (start <= previous?.end) {
        previous.end = end;
      } else {
        ranges.push({ start, end });
      }
    }
  }
  return ranges;
}

/**
 * Returns the parts of `text` around the first match of each of `words`, on one
 * line, or null if it has no match.
 */
export function getExcerpt(text, words) {
  const line = words.length > 0 ? text.replace(/\s+/g, ' ') : '';
  const ranges = expandRanges(
    line,
    words.flatMap(word => findMatchRanges(line, [word]).slice(0, 1)),
  );
  if (ranges.length === 0) {
    return null;
  }
  const parts = ranges.map(({ start, end }) =>
    line.slice(start, end).replace(SPLIT_SURROGATE_PAIR, '').trim(),
  );
  const prefix = ranges[0].start > 0 ? '…' : '';
  const suffix = ranges[ranges.length - 1].end < line.length ? '…' : '';
  return `${prefix}${parts.join(' … ')}${suffix}`;
}
