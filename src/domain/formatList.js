import { formatCount, formatNumber } from './formatCount';

/**
 * Returns "A", "A and B", "A, B and C" or, past `maxCount`, "A, B and 3 more".
 * With the singular `noun` "app", that ends in "3 more apps".
 */
export function formatList(items, maxCount = Infinity, noun) {
  const omittedCount = items.length - maxCount;
  const omittedText = noun
    ? formatCount(omittedCount, `more ${noun}`)
    : `${formatNumber(omittedCount)} more`;
  const parts =
    omittedCount > 0 ? [...items.slice(0, maxCount), omittedText] : items;
  return parts.length > 1
    ? `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`
    : parts.join('');
}

/** Joins the parts that are present. */
export const joinParts = (parts, separator = ' · ') =>
  parts.filter(Boolean).join(separator);
