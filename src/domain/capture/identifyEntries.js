import { createEntryIds } from './entryIds';
import { resolveMessageIds } from './messageIds';
import { resolvePostId } from './postIds';
import { assignVersion1Ids } from './version1Ids';

const CONTENT_REASONS = ['person', 'word', 'code'];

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
  const ids =
    post.messages.length > 0
      ? resolveMessageIds(post, entries, lookups)
      : [resolvePostId(post, entries[0].id, lookups)];
  entries.forEach((entry, index) => {
    entry.id = ids[index];
  });
  assignVersion1Ids(post, entries, lookups);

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
