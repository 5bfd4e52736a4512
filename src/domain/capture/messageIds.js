import { hashValues } from '../hashValues';
import { isGroupChat } from './classifyPost';
import { parseEntryId } from './entryIds';
import { isPostedWithin, MESSAGE_REPOST_WINDOW_MS } from './postIds';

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

/** Maps messages with no `sentAt` to their ids in the key's previous list. */
function findOverlapIds(post, entries, lookups) {
  const untimed = entries.filter(entry => entry.sentAt === null);
  let ids = null;
  for (let count = untimed.length; count > 0 && ids === null; count -= 1) {
    const { keyHash } = parseEntryId(untimed[0].id);
    ids = matchListEnd(lookups.getParsedIds(keyHash), untimed.slice(0, count));
  }
  const idsByEntry = new Map(ids?.map((id, index) => [untimed[index], id]));

  // The sender can have written the newest text again.
  const newestEntry = entries[entries.length - 1];
  const newestId = idsByEntry.get(newestEntry);
  if (
    newestId &&
    !isPostedWithin(post, lookups.getEvent(newestId), MESSAGE_REPOST_WINDOW_MS)
  ) {
    idsByEntry.delete(newestEntry);
  }
  return idsByEntry;
}

/**
 * Returns the id of each message of `post`: the one that it had in an earlier
 * post, or else `entry.id`.
 */
export function resolveMessageIds(post, entries, lookups) {
  const overlapIds = findOverlapIds(post, entries, lookups);
  const isUnflaggedGroup =
    !post.isGroupConversation && isGroupChat(post, entries);

  return entries.map((entry, index) => {
    const id = overlapIds.get(entry) ?? entry.id;
    // `contentHash` omits these two fields, so the stored record is compared.
    const differsInField = name =>
      (lookups.getRecord(id) ?? entry)[name] !== entry[name];
    const hasCaption =
      !entry.hasText && index === entries.length - 1 && post.text !== null;
    const isOtherMessage =
      (isUnflaggedGroup && differsInField('senderName')) ||
      (hasCaption && differsInField('text'));
    if (!isOtherMessage) {
      return id;
    }
    return entry.sentAt === null
      ? entry.id
      : `${id}~${hashValues([entry.senderName, entry.text])}`;
  });
}
