import { MINUTE_MS, SECOND_MS } from '../durations';
import { createEntryIds, parseEntryId } from './entryIds';
import { adoptVersion1Ids } from './version1Ids';

const MESSAGE_REPOST_WINDOW_MS = 2 * SECOND_MS;
const REPOST_WINDOW_MS = MINUTE_MS;
const OCCURRENCE_WINDOW_MS = 30 * MINUTE_MS;
const CONTENT_REASONS = ['person', 'word', 'code'];

const isPostedWithin = (post, { postedAt, seenAt = postedAt }, windowMs) =>
  post.postedAt >= postedAt - windowMs && post.postedAt <= seenAt + windowMs;

/** Gives the entry of a post with no message list the id of what it repeats. */
function adoptRepostId(post, entry, lookups) {
  const { contentHash, keyHash, occurrenceHash } = parseEntryId(entry.id);
  const earlierIds = lookups.getParsedIds(keyHash);
  const isRepostOf = (earlier, windowMs) =>
    earlier?.contentHash === contentHash &&
    isPostedWithin(post, lookups.getEvent(earlier.id), windowMs);

  const previous = earlierIds[earlierIds.length - 1];
  // Only the item's latest content counts: "open, closed, open" is three states.
  const sameItem = earlierIds.findLast(
    earlier => occurrenceHash && earlier.occurrenceHash === occurrenceHash,
  );
  const windowMs = post.isMessage ? MESSAGE_REPOST_WINDOW_MS : REPOST_WINDOW_MS;
  if (isRepostOf(previous, windowMs)) {
    entry.id = previous.id;
  } else if (isRepostOf(sameItem, OCCURRENCE_WINDOW_MS)) {
    entry.id = sameItem.id;
  }
}

/**
 * Returns the ids at the end of `earlierIds` that match all of `entries`, or
 * null. It skips the extra copies that reposts of a newest message left.
 */
function matchListEnd(earlierIds, entries) {
  const ids = [];
  for (let index = earlierIds.length - 1; index >= 0; index -= 1) {
    const { id, contentHash } = earlierIds[index];
    if (contentHash === entries[entries.length - 1 - ids.length].contentHash) {
      ids.unshift(id);
    } else if (contentHash !== earlierIds[index + 1]?.contentHash) {
      return null;
    }
    if (ids.length === entries.length) {
      return ids;
    }
  }
  return null;
}

/** Gives messages with no `sentAt` the ids they had in the key's previous list. */
function adoptOverlapIds(post, entries, lookups) {
  const untimed = entries.filter(entry => entry.sentAt === null);
  if (untimed.length === 0) {
    return;
  }
  const earlierIds = lookups.getParsedIds(parseEntryId(untimed[0].id).keyHash);
  let ids = null;
  for (let count = untimed.length; count > 0 && ids === null; count -= 1) {
    ids = matchListEnd(earlierIds, untimed.slice(0, count));
  }
  ids?.forEach((id, index) => {
    // The sender can have written the same text again.
    if (
      untimed[index] !== entries[entries.length - 1] ||
      isPostedWithin(post, lookups.getEvent(id), MESSAGE_REPOST_WINDOW_MS)
    ) {
      untimed[index].id = id;
    }
  });
}

/**
 * Adds `id` and `isNew` to copies of `extractedEntries`. An entry that an
 * earlier post carried gets the id and the time that it had then.
 *
 * @param {import('../types').Post} post
 * @param {import('../types').Entry[]} extractedEntries
 * @param {import('../types').CaptureLookups} lookups
 */
export function identifyEntries(post, extractedEntries, lookups) {
  const entries = createEntryIds(post, extractedEntries).map((id, index) => ({
    ...extractedEntries[index],
    id,
  }));
  if (post.messages.length > 0) {
    adoptOverlapIds(post, entries, lookups);
  } else if (!lookups.getEvent(entries[0].id)) {
    adoptRepostId(post, entries[0], lookups);
  }
  adoptVersion1Ids(post, entries, lookups);

  // A message that let its post through stays new until another one follows,
  // so that a backfill makes the same decision.
  const newestReason = lookups.getEvent(entries[entries.length - 1].id)?.reason;
  for (const entry of entries) {
    const event = lookups.getEvent(entry.id);
    entry.postedAt = event?.postedAt ?? entry.postedAt;
    entry.isNew =
      !event ||
      (event.reason === newestReason && CONTENT_REASONS.includes(newestReason));
  }
  return entries;
}
