/**
 * An id holds what is needed to recognise a repost from its event alone, after
 * a restart and after the record is deleted:
 *
 * - a message with a time: `sentAt.contentHash`, plus `~suffix` if that is taken
 * - a message without one: `postedAt.contentHash.keyHash.listIndex`
 * - any other post: `postedAt.contentHash.keyHash.occurrenceHash`
 */

import { hashValues } from '../hashValues';

// These hashes only select candidates; `contentHash` decides equality.
const SHORT_HASH_LENGTH = 5;

const createShortHash = values => hashValues(values).slice(-SHORT_HASH_LENGTH);

const hashKey = post => createShortHash([post.key]);

/** Identifies the item that a post is about; empty without `occurredAt`. */
const hashOccurrence = ({ key, occurredAt, category, title }) =>
  occurredAt === null
    ? ''
    : createShortHash([key, occurredAt, category === 'email' ? title : null]);

/** Returns the ids that `entries` get if no earlier post carried them. */
export function createEntryIds(post, entries) {
  const repeatCounts = new Map();
  return entries.map(({ sentAt, contentHash }, index) => {
    if (sentAt === null) {
      const time = Math.floor(post.postedAt).toString(36);
      const suffix = post.messages.length > 0 ? index : hashOccurrence(post);
      return [time, contentHash, hashKey(post), suffix].join('.');
    }
    const id = [Math.floor(sentAt).toString(36), contentHash].join('.');
    const repeatCount = repeatCounts.get(id) ?? 0;
    repeatCounts.set(id, repeatCount + 1);
    return repeatCount === 0 ? id : `${id}~${repeatCount}`;
  });
}

/** `keyHash` is undefined for a message with a time and for a version 1 id. */
export function parseEntryId(id) {
  const [, contentHash, keyHash, occurrenceHash] = id.split('.');
  return { id, contentHash, keyHash, occurrenceHash };
}
