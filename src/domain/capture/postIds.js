import { MINUTE_MS, SECOND_MS } from '../durations';
import { parseEntryId } from './entryIds';

export const MESSAGE_REPOST_WINDOW_MS = 2 * SECOND_MS;
const REPOST_WINDOW_MS = MINUTE_MS;
const OCCURRENCE_WINDOW_MS = 30 * MINUTE_MS;

export const isPostedWithin = (
  post,
  { postedAt, seenAt = postedAt },
  windowMs,
) => post.postedAt >= postedAt - windowMs && post.postedAt <= seenAt + windowMs;

/**
 * Returns the id of the entry that a `post` with no message list repeats, or
 * else `newId`.
 */
export function resolvePostId(post, newId, lookups) {
  if (lookups.getEvent(newId)) {
    return newId;
  }
  const { contentHash, keyHash, occurrenceHash } = parseEntryId(newId);
  const earlierIds = lookups.getParsedIds(keyHash);
  const isRepostOf = (earlier, windowMs) =>
    earlier?.contentHash === contentHash &&
    isPostedWithin(post, lookups.getEvent(earlier.id), windowMs);

  const previous = earlierIds[earlierIds.length - 1];
  const windowMs = post.isMessage ? MESSAGE_REPOST_WINDOW_MS : REPOST_WINDOW_MS;
  if (isRepostOf(previous, windowMs)) {
    return previous.id;
  }
  // Only the item's latest content counts: "open, closed, open" is three states.
  const sameItem = earlierIds.findLast(
    earlier => occurrenceHash && earlier.occurrenceHash === occurrenceHash,
  );
  return isRepostOf(sameItem, OCCURRENCE_WINDOW_MS) ? sameItem.id : newId;
}
