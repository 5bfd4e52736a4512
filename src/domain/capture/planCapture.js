import { DAY_MS } from '../durations';
import { MAX_ENTRY_LENGTH, MAX_RECORD_COUNT } from '../limits';
import { getEntryTime, planRecords } from './planRecords';

const NO_RECORDS = { records: [], replacedRecord: null, storedIds: [] };

function isStorable({ title, text, senderName }) {
  const length = title.length + text.length;
  return (
    length > 0 && Math.max(length, senderName?.length ?? 0) <= MAX_ENTRY_LENGTH
  );
}

const canStore = (post, { records, replacedRecord }, recordCount) =>
  !post.isRedacted &&
  records.every(isStorable) &&
  (records.length === 0 ||
    replacedRecord !== null ||
    recordCount + records.length <= MAX_RECORD_COUNT);

/** An old message's event expires from `seenAt`, so that it identifies reposts. */
function createEvent(post, entry, id, action) {
  const postedAt = getEntryTime(post, entry);
  const event = { id, packageName: post.packageName, postedAt, action };
  return post.postedAt - postedAt > DAY_MS
    ? { ...event, seenAt: post.postedAt }
    : event;
}

/** Returns `newEvents`, and the `changedEvents` whose action becomes `action`. */
function planEvents(
  { post, entries, identity, isSweep },
  action,
  storedIds,
  eventsById,
) {
  const plan = { newEvents: [], changedEvents: [] };
  if (isSweep && action === 'allowed') {
    return plan;
  }
  const isHiddenUpdate = action === 'hidden' && !post.isMessage;
  entries.forEach((entry, index) => {
    const id = identity.ids[index];
    const event = eventsById.get(id);
    if (!event) {
      plan.newEvents.push(createEvent(post, entry, id, action));
    } else if (
      isHiddenUpdate
        ? event.action === 'allowed'
        : event.action !== action && storedIds.includes(id)
    ) {
      plan.changedEvents.push(event);
    }
  });
  return plan;
}

/**
 * Decides what a post changes in the store.
 *
 * `capture` is `{post, appLabel, entries, identity, isSweep, contactIndex, now}`
 * and `lookups` is
 * `{eventsById, findRecord(id, minPostedAt), recordCount}`. The returned
 * `action` is `allowed` when the given `action` is `collected` and the content
 * cannot be stored.
 */
export function planCapture(capture, action, lookups) {
  const { post, entries } = capture;
  const isCollected = action === 'collected';
  const recordPlan = isCollected ? planRecords(capture, lookups) : NO_RECORDS;
  if (
    isCollected &&
    (entries.length === 0 || !canStore(post, recordPlan, lookups.recordCount))
  ) {
    return planCapture(capture, 'allowed', lookups);
  }
  const { records, replacedRecord, storedIds } = recordPlan;
  const { newEvents, changedEvents } = planEvents(
    capture,
    action,
    storedIds,
    lookups.eventsById,
  );
  return { action, records, replacedRecord, newEvents, changedEvents };
}
