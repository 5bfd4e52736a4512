import { DAY_MS } from '../durations';
import { MAX_ENTRY_LENGTH, MAX_RECORD_COUNT } from '../limits';
import { classifySender } from '../senders';
import { isGroupChat } from './classifyPost';

const MESSAGE_RENEWAL_INTERVAL_MS = 30 * DAY_MS;

/** Whether `entry` is stored, or was until its record was deleted. */
function wasStored({ id, postedAt }, now, lookups) {
  const event = lookups.getEvent(id);
  // The event of an old entry can expire before its record.
  return (
    event?.action === 'collected' ||
    (now - postedAt > DAY_MS && lookups.getRecord(id) !== undefined)
  );
}

/** @returns {import('../types').NotificationRecord[]} */
function createRecords({ post, entries, now }, lookups) {
  const optionalFields = {
    ...(post.subText !== null && { subText: post.subText }),
    ...(post.isFromDefaultSmsApp && { isFromDefaultSmsApp: true }),
    ...(isGroupChat(post, entries) && { isGroupConversation: true }),
  };
  return entries
    .filter(entry => !wasStored(entry, now, lookups))
    .map(entry => ({
      id: entry.id,
      key: post.key,
      packageName: post.packageName,
      appLabel: lookups.getAppLabel(post),
      title: entry.title,
      text: entry.text,
      postedAt: entry.postedAt,
      capturedAt: now,
      category: post.category,
      isRead: false,
      isMessage: post.isMessage,
      senderName: entry.senderName,
      senderNumber: entry.senderNumber,
      senderKind: classifySender(entry, lookups.contactIndex),
      isWorkProfile: post.isWorkProfile,
      contentIntentAvailable: post.contentIntentAvailable,
      ...optionalFields,
    }));
}

function isStorable({ title, text, subText = '', senderName }) {
  const length = title.length + text.length + subText.length;
  return (
    length > 0 && Math.max(length, senderName?.length ?? 0) <= MAX_ENTRY_LENGTH
  );
}

const canStore = ({ post, entries }, records, recordCount) =>
  !post.isRedacted &&
  !entries.some(entry => entry.isAmbiguous) &&
  records.every(isStorable) &&
  (records.length === 0 || recordCount + records.length <= MAX_RECORD_COUNT);

/** @returns {import('../types').NotificationEvent} */
function createEvent(post, { id, postedAt, sentAt }, { action, reason, kind }) {
  // `seenAt` extends a repost window, and delays the expiry of an old message.
  const minAgeMs = sentAt === null ? 0 : DAY_MS;
  return {
    id,
    packageName: post.packageName,
    postedAt,
    action,
    ...(reason && { reason }),
    ...(kind && { kind }),
    ...(post.isWorkProfile && { isWorkProfile: true }),
    ...(post.postedAt - postedAt > minAgeMs && { seenAt: post.postedAt }),
  };
}

/**
 * Whether `post` advances the `seenAt` of an entry that it carries again. That
 * extends a repost window, or keeps a message's event while its chat lists it.
 */
function isRenewed({ post, entries }, entry, event) {
  const elapsedMs = post.postedAt - (event.seenAt ?? event.postedAt);
  return entry.sentAt === null
    ? entry === entries[entries.length - 1] && elapsedMs > 0
    : elapsedMs > MESSAGE_RENEWAL_INTERVAL_MS;
}

function computeEvents(capture, decision, lookups) {
  const { post, entries, isBackfill } = capture;
  const newEvents = [];
  const eventChanges = [];
  for (const entry of entries) {
    const previous = lookups.getEvent(entry.id);
    if (!previous) {
      if (!isBackfill || decision.action !== 'allowed') {
        newEvents.push(createEvent(post, entry, decision));
      }
    } else if (
      decision.action === 'collected' &&
      previous.action !== 'collected'
    ) {
      eventChanges.push({
        previous,
        event: createEvent(post, entry, decision),
      });
    } else if (isRenewed(capture, entry, previous)) {
      const event = { ...previous, seenAt: post.postedAt };
      eventChanges.push({ previous, event });
    }
  }
  return { newEvents, eventChanges };
}

/**
 * Computes what a post adds to the store. A post that `decision` collects is
 * allowed instead if its content cannot be stored.
 *
 * @param {import('../types').Capture} capture
 * @param {import('../types').Decision} decision
 * @param {import('../types').CaptureLookups} lookups
 * @returns {import('../types').CaptureChanges}
 */
export function computeChanges(capture, decision, lookups) {
  const { action, kind } = decision;
  const isCollected = action === 'collected';
  const records = isCollected ? createRecords(capture, lookups) : [];
  if (isCollected && !canStore(capture, records, lookups.recordCount)) {
    const allowed = { action: 'allowed', reason: 'unstorable', kind };
    return computeChanges(capture, allowed, lookups);
  }
  return { action, records, ...computeEvents(capture, decision, lookups) };
}
