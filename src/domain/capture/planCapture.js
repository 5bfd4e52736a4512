import { MAX_ENTRY_LENGTH, MAX_RECORD_COUNT } from '../limits';
import { classifySender } from '../senders';

const getEntryTime = (post, entry) =>
  Math.min(entry.sentAt ?? post.postedAt, post.postedAt);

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

function isStorable({ title, text, senderName }) {
  const length = title.length + text.length;
  return (
    length > 0 && Math.max(length, senderName?.length ?? 0) <= MAX_ENTRY_LENGTH
  );
}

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
  // A sweep finds a hidden message last in its post only if the cancel failed.
  const isStillActive = isSweep && index === entries.length - 1;
  return !isStillActive && event.id === identity.ownIds[index];
}

function planRecords(capture, lookups) {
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
      const isSameText =
        stored.title === entry.title && stored.text === entry.text;
      plan.replacedRecord = stored;
      plan.records.push(
        createRecord(capture, entry, id, isSameText && stored.isRead),
      );
    }
    plan.storedIds.push(id);
  });
  return plan;
}

const canStore = (post, { records, replacedRecord }, recordCount) =>
  !post.isRedacted &&
  records.every(isStorable) &&
  (records.length === 0 ||
    replacedRecord !== null ||
    recordCount + records.length <= MAX_RECORD_COUNT);

const NO_RECORDS = { records: [], replacedRecord: null, storedIds: [] };

/**
 * Decides what a post changes in the store.
 *
 * `capture` is `{post, appLabel, entries, identity, isSweep, contactIndex, now}`
 * and `lookups` is
 * `{eventsById, findRecord(id, minPostedAt), recordCount}`. The returned
 * `action` is `allowed` when `requestedAction` is `collected` and the content
 * cannot be stored.
 */
export function planCapture(capture, requestedAction, lookups) {
  const { post, entries, identity, isSweep } = capture;
  const isCollected = requestedAction === 'collected';
  const recordPlan = isCollected ? planRecords(capture, lookups) : NO_RECORDS;
  if (
    isCollected &&
    (entries.length === 0 || !canStore(post, recordPlan, lookups.recordCount))
  ) {
    return planCapture(capture, 'allowed', lookups);
  }

  const action = requestedAction;
  const newEvents = [];
  const recollectedEvents = [];
  entries.forEach((entry, index) => {
    const id = identity.ids[index];
    const event = lookups.eventsById.get(id);
    if (!event) {
      if (!isSweep || isCollected) {
        const postedAt = getEntryTime(post, entry);
        newEvents.push({ id, packageName: post.packageName, postedAt, action });
      }
    } else if (event.action !== action && recordPlan.storedIds.includes(id)) {
      recollectedEvents.push(event);
    }
  });
  const { records, replacedRecord } = recordPlan;
  return { action, records, replacedRecord, newEvents, recollectedEvents };
}
