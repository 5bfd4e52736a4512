import { isGroupTitle } from '../../src/domain/capture/classifyPost';
import { createEntryIds } from '../../src/domain/capture/entryIds';
import { hashValues } from '../../src/domain/hashValues';
import { deriveRule } from '../../src/domain/rules/rules';
import {
  classifySender,
  getContactIndex,
  parseSender,
} from '../../src/domain/senders';
import { DEFAULT_SMS_APP } from './apps';
import { DEMO_CONTACTS } from './contacts';

export const getConversationKey = title => `conversation|${title}`;

function createId({ key, postedAt, text, isMessage }) {
  const post = { key, postedAt, occurredAt: postedAt, messages: [] };
  const contentHash = hashValues([key, null, text]);
  const sentAt = isMessage ? postedAt : null;
  return createEntryIds(post, [{ contentHash, sentAt }])[0];
}

/** Creates a stored record. One with a `senderName` is a message. */
export function createRecord(fields) {
  const { app, title, text, postedAt, isRead, senderName = null } = fields;
  const isMessage = senderName !== null;
  const key = fields.key ?? `0|${app.packageName}|${postedAt}`;
  const sender = parseSender(senderName, null);
  return {
    id: createId({ key, postedAt, text, isMessage }),
    key,
    ...app,
    title,
    text,
    postedAt,
    capturedAt: postedAt,
    category: fields.category ?? (isMessage ? 'msg' : null),
    isRead,
    isMessage,
    ...sender,
    senderKind: classifySender(sender, getContactIndex(DEMO_CONTACTS)),
    isWorkProfile: fields.isWorkProfile ?? false,
    contentIntentAvailable: true,
    ...(fields.subText && { subText: fields.subText }),
    ...(app.packageName === DEFAULT_SMS_APP.packageName && {
      isFromDefaultSmsApp: true,
    }),
    ...(isGroupTitle(title, sender.senderName) && {
      isGroupConversation: true,
    }),
  };
}

/** Creates the event of a post that has no record; `key` makes its id unique. */
export const createEvent = ({ app, key, postedAt, ...decision }) => ({
  id: createId({ key, postedAt }),
  packageName: app.packageName,
  postedAt,
  ...decision,
});

const createCollectedEvent = record => ({
  id: record.id,
  packageName: record.packageName,
  postedAt: record.postedAt,
  action: 'collected',
  ...(record.isWorkProfile && { isWorkProfile: true }),
  ...(record.isMessage && { kind: 'message' }),
});

const sortByTime = items => [...items].sort((a, b) => a.postedAt - b.postedAt);

/**
 * Creates the argument of `writeDataset`, with a `collected` event for each
 * record. `ruleModes` maps an item of `apps` to a mode other than `follow`.
 */
export const createDataset = ({ apps, ruleModes, records, events, now }) => ({
  notifications: sortByTime(records),
  events: sortByTime([...records.map(createCollectedEvent), ...events]),
  meetUps: [],
  rules: apps.map(app => ({
    ...deriveRule(null, { ...app, isWorkProfile: false }, now),
    mode: ruleModes?.get(app) ?? 'follow',
  })),
  settings: { hasCompletedOnboarding: true },
  metadata: { retentionRanAt: now },
});
