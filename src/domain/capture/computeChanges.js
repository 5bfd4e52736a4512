import { DAY_MS } from '../durations';
import { MAX_ENTRY_LENGTH, MAX_RECORD_COUNT } from '../limits';
import { classifySender } from '../senders';
import { isGroupChat } from './classifyPost';

/** @returns {import('../types').NotificationRecord[]} */
function createRecords({ post, entries, now }, lookups) {
  const optionalFields = {
    ...(post.subText !== null && { subText: post.subText }),
    ...(post.isFromDefaultSmsApp && { isFromDefaultSmsApp: true }),
    ...(isGroupChat(post, entries) && { isGroupConversation: true }),
  };
  return entries
    .filter(entry => lookups.getEvent(entry.id)?.action !== 'collected')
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

function computeEvents({ post, entries, isBackfill }, decision, lookups) {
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
    } else if (
      entry === entries[entries.length - 1] &&
      entry.sentAt === null &&
      post.postedAt > (previous.seenAt ?? previous.postedAt)
    ) {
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
