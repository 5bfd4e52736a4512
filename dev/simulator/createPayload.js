import { APPS, DEFAULT_SMS_APP, getAppLabel } from '../data/apps';

// A key begins with the id of the profile's user.
const WORK_USER_ID = 10;

const createMessage = (fields, postedAt) => ({
  text: null,
  sentAt: postedAt,
  senderName: null,
  senderUri: null,
  senderKey: null,
  isOutgoing: false,
  ...fields,
});

/**
 * Completes `fields` to a listener payload. `uniqueTime` is the default
 * `postedAt` and part of the default `key`. Wrongly typed fields pass through.
 */
export function createPayload(fields, uniqueTime) {
  const {
    packageName = APPS.test.packageName,
    key = `${
      fields.isWorkProfile ? WORK_USER_ID : 0
    }|${packageName}|${uniqueTime}`,
    postedAt = uniqueTime,
    messages = [],
  } = fields;
  return {
    appLabel: getAppLabel(packageName),
    occurredAt: postedAt,
    groupKey: null,
    title: null,
    subText: null,
    text: null,
    bigText: null,
    textLines: [],
    conversationTitle: null,
    isGroupConversation: false,
    category: null,
    flags: 0,
    template: null,
    progress: 0,
    progressMax: 0,
    isProgressIndeterminate: false,
    hasMediaSession: false,
    hasFullScreenIntent: false,
    isRedacted: false,
    isFromDefaultSmsApp: packageName === DEFAULT_SMS_APP.packageName,
    isFromCalendarApp: packageName === APPS.calendar.packageName,
    isWorkProfile: false,
    contentIntentAvailable: true,
    ...fields,
    key,
    packageName,
    postedAt,
    messages: Array.isArray(messages)
      ? messages.map(message => createMessage(message, postedAt))
      : messages,
  };
}
