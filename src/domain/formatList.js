import { formatNumber } from './formatCount';

/** Returns "A", "A and B", "A, B and C" or, past `maxCount`, "A, B and 3 more". */
export function formatList(items, maxCount = Infinity) {
  const omittedCount = items.length - maxCount;
  const parts =
    omittedCount > 0
      ? [...items.slice(0, maxCount), `${formatNumber(omittedCount)} more`]
      : items;
  return parts.length > 1
    ? `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`
    : parts.join('');
}
