import MurmurHash3 from 'imurmurhash';

/** Returns the 32-bit hash that format version 1 put in the id of `entry`. */
function createVersion1Hash(post, entry) {
  const values = [
    post.key,
    entry.senderNumber ?? entry.senderName,
    post.isMessage ? '' : entry.title,
    entry.hasText ? entry.text : '',
  ];
  return MurmurHash3(values.join('\0')).result().toString(36);
}

/**
 * Gives each entry that was captured under format version 1 the id of that
 * event, which begins with the entry's time. Two messages can share a time, so
 * the event's record must match too. If the record is deleted and the hash
 * does not confirm the post's newest entry, that entry gets `isAmbiguous`.
 *
 * @param {import('../types').Post} post
 * @param {import('../types').Entry[]} entries Modified in place.
 * @param {import('../types').CaptureLookups} lookups
 */
export function assignVersion1Ids(post, entries, lookups) {
  for (const entry of entries) {
    const events = lookups
      .getVersion1Events(entry.sentAt ?? post.postedAt)
      .filter(({ id }) => !entries.some(other => other.id === id));
    if (events.length === 0 || lookups.getEvent(entry.id)) {
      continue;
    }
    const confirmedEvent = events.find(({ id }) => {
      const record = lookups.getRecord(id);
      return record
        ? record.key === post.key &&
            (!entry.hasText || record.text === entry.text)
        : id.split('-')[1] === createVersion1Hash(post, entry);
    });
    const appEvents = events.filter(
      ({ packageName }) => packageName === post.packageName,
    );
    const event =
      confirmedEvent ??
      appEvents.find(({ action }) => action !== 'collected') ??
      appEvents.find(({ id }) => !lookups.getRecord(id));
    entry.id = event?.id ?? entry.id;
    entry.isAmbiguous =
      !confirmedEvent &&
      event?.action === 'collected' &&
      entry === entries[entries.length - 1];
  }
}
