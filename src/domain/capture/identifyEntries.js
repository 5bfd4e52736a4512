import { SECOND_MS } from '../durations';
import { hashValues } from '../hashValues';

const DUPLICATE_WINDOW_MS = 2 * SECOND_MS;
const UPDATE_WINDOW_MS = 60 * SECOND_MS;

/**
 * Returns the id that the entry's record and event share. A conversation's
 * title is excluded, because apps put the message count in it.
 */
export function createEntryId(post, entry) {
  const time = entry.sentAt ?? post.postedAt;
  const title = post.isMessage ? '' : entry.title;
  const hash = hashValues([post.key, entry.senderName, title, entry.text]);
  return `${time.toString(36)}-${hash}`;
}

/** Identical messages with the same time are numbered by occurrence. */
function createEntryIds(post, entries) {
  const occurrenceCounts = new Map();
  return entries.map(entry => {
    const id = createEntryId(post, entry);
    const occurrenceCount = occurrenceCounts.get(id) ?? 0;
    occurrenceCounts.set(id, occurrenceCount + 1);
    return occurrenceCount === 0 ? id : `${id}-${occurrenceCount}`;
  });
}

const hashContent = entries =>
  hashValues(
    entries.flatMap(entry => [
      entry.title,
      entry.text,
      entry.senderName,
      entry.sentAt,
    ]),
  );

/** Rebuilds the previous identity of a key from its `records` after a restart. */
export function recoverIdentity(records, post) {
  const record = records.findLast(({ postedAt }) => postedAt <= post.postedAt);
  if (!record) {
    return null;
  }
  const contentHash = hashContent([record]);
  return {
    postedAt: record.postedAt,
    isMessage: record.isMessage,
    ids: [record.id],
    contentHash,
    collectedHash: contentHash,
  };
}

/**
 * Assigns ids to `entries`. A duplicate or an update is a continuation: it
 * inherits the ids of `previous`, the identity of the key's previous post.
 * `collectedHash` is the `contentHash` last collected under those ids.
 */
export function identifyEntries(post, entries, previous) {
  const ownIds = createEntryIds(post, entries);
  const contentHash = hashContent(entries);
  const elapsedMs = previous ? post.postedAt - previous.postedAt : Infinity;
  const isContinuation =
    elapsedMs >= 0 &&
    (post.isMessage
      ? elapsedMs <= DUPLICATE_WINDOW_MS && contentHash === previous.contentHash
      : elapsedMs <= UPDATE_WINDOW_MS && !previous.isMessage);
  return {
    postedAt: post.postedAt,
    isMessage: post.isMessage,
    isContinuation,
    ownIds,
    ids: isContinuation ? previous.ids : ownIds,
    contentHash,
    collectedHash: isContinuation ? previous.collectedHash : null,
  };
}
