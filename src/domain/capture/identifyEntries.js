import { SECOND_MS } from '../durations';
import { hashValues } from '../hashValues';

const DUPLICATE_WINDOW_MS = 2 * SECOND_MS;
const UPDATE_WINDOW_MS = 60 * SECOND_MS;

/**
 * Hashes only what stays the same when a message is reposted. Apps put the
 * message count in the title, and a sender's name changes when it is saved.
 */
const hashEntry = (post, entry) =>
  hashValues([
    post.key,
    entry.senderNumber ?? entry.senderName,
    post.isMessage ? '' : entry.title,
    entry.isTextSubstituted ? '' : entry.text,
  ]);

/** Returns the id that the entry's record and event share. */
export const createEntryId = (post, entry, hash = hashEntry(post, entry)) =>
  `${(entry.sentAt ?? post.postedAt).toString(36)}-${hash}`;

/** Identical messages with the same time are numbered by occurrence. */
const numberRepeatedIds = ids =>
  ids.map((id, index) => {
    const earlierCount = ids
      .slice(0, index)
      .filter(other => other === id).length;
    return earlierCount === 0 ? id : `${id}-${earlierCount}`;
  });

/** Rebuilds the previous identity of a key from its `records` after a restart. */
export function recoverIdentity(records, post) {
  const record = records.findLast(({ postedAt }) => postedAt <= post.postedAt);
  if (!record) {
    return null;
  }
  const contentHash = hashEntry(record, record);
  return {
    postedAt: record.postedAt,
    isMessage: record.isMessage,
    ids: [record.id],
    contentHash,
    collectedHash: contentHash,
  };
}

/** Whether a sweep has already delivered a newer version of `post`. */
export const isSuperseded = (post, previous) =>
  !post.isMessage &&
  previous?.isSweep === true &&
  post.postedAt < previous.postedAt &&
  previous.postedAt - post.postedAt <= UPDATE_WINDOW_MS;

/**
 * Assigns ids to `entries`. A duplicate or an update is a continuation: it
 * inherits the ids of `previous`, the identity of the key's previous post.
 * `collectedHash` is the `contentHash` last collected under those ids.
 */
export function identifyEntries(post, entries, previous, isSweep) {
  const hashes = entries.map(entry => hashEntry(post, entry));
  const ownIds = numberRepeatedIds(
    entries.map((entry, index) => createEntryId(post, entry, hashes[index])),
  );
  // A message with `sentAt` is new unless that time is also the same.
  const contentHash = entries
    .map((entry, index) => (entry.sentAt === null ? hashes : ownIds)[index])
    .join();
  const elapsedMs = previous ? post.postedAt - previous.postedAt : Infinity;
  const isContinuation =
    elapsedMs >= 0 &&
    (post.isMessage
      ? elapsedMs <= DUPLICATE_WINDOW_MS && contentHash === previous.contentHash
      : elapsedMs <= UPDATE_WINDOW_MS && !previous.isMessage);
  return {
    postedAt: post.postedAt,
    isMessage: post.isMessage,
    isSweep,
    isContinuation,
    ownIds,
    ids: isContinuation ? previous.ids : ownIds,
    contentHash,
    collectedHash: isContinuation ? previous.collectedHash : null,
  };
}
