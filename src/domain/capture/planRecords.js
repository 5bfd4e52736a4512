import { classifySender } from '../senders';

// An earlier `sentAt` is not in epoch milliseconds.
const MIN_SENT_AT = Date.UTC(2000, 0);

export const getEntryTime = (post, { sentAt }) =>
  sentAt >= MIN_SENT_AT && sentAt < post.postedAt ? sentAt : post.postedAt;

const createRecord = (
  { post, appLabel, contactIndex, now },
  entry,
  id,
  isRead,
) => ({
  id,
  key: post.key,
  packageName: post.packageName,
  appLabel,
  title: entry.title,
  text: entry.text,
  postedAt: getEntryTime(post, entry),
  capturedAt: now,
  category: post.category,
  isRead,
  isMessage: post.isMessage,
  senderName: entry.senderName,
  senderNumber: entry.senderNumber,
  senderKind: classifySender(entry, contactIndex),
  isWorkProfile: post.isWorkProfile,
  contentIntentAvailable: post.contentIntentAvailable,
});

/** Whether the entry has no record because the user deleted or hid it. */
function wasDiscarded({ post, entries, identity, isSweep }, index, event) {
  if (!post.isMessage) {
    return identity.isContinuation
      ? identity.collectedHash === identity.contentHash
      : event?.action === 'collected';
  }
  if (event?.action !== 'hidden') {
    return event?.action === 'collected';
  }
  // A sweep never discards the message that the status bar is showing.
  const isStillActive = isSweep && index === entries.length - 1;
  return !isStillActive && event.id === identity.ownIds[index];
}

/** An update that repeats only the title leaves the stored text as it is. */
function updateRecord(capture, entry, stored) {
  const isUnchanged =
    entry.title === stored.title &&
    (entry.text === stored.text || entry.text === '');
  return isUnchanged
    ? createRecord(capture, stored, stored.id, stored.isRead)
    : createRecord(capture, entry, stored.id, false);
}

/**
 * Returns the `records` to append, the `replacedRecord` of an update, and the
 * `storedIds` of the entries that then have a record.
 */
export function planRecords(capture, lookups) {
  const { post, entries, identity } = capture;
  const plan = { records: [], replacedRecord: null, storedIds: [] };
  entries.forEach((entry, index) => {
    const id = identity.ids[index];
    const isUpdate = identity.isContinuation && !post.isMessage;
    const stored = lookups.findRecord(
      id,
      isUpdate ? -Infinity : getEntryTime(post, entry),
    );
    if (!stored) {
      if (wasDiscarded(capture, index, lookups.eventsById.get(id))) {
        return;
      }
      plan.records.push(createRecord(capture, entry, id, false));
    } else if (isUpdate) {
      plan.replacedRecord = stored;
      plan.records.push(updateRecord(capture, entry, stored));
    }
    plan.storedIds.push(id);
  });
  return plan;
}
