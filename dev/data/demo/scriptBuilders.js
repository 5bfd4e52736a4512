import { parse } from 'date-fns/parse';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/durations';
import { APPS } from '../apps';
import { getConversationKey } from '../datasetItems';

const MESSAGE_INTERVAL_MS = 50 * SECOND_MS;
const RECENT_MINUTE_COUNT = 45;

/**
 * Returns `getTime(now)` for `minuteCount` minutes ago. Just after midnight the
 * most recent times are compressed into today, so that today is never empty.
 */
export const subtractMinutes = minuteCount => now => {
  const elapsedTodayMs = now - startOfDay(now).getTime();
  const minuteMs =
    minuteCount <= RECENT_MINUTE_COUNT
      ? Math.min(MINUTE_MS, elapsedTodayMs / RECENT_MINUTE_COUNT)
      : MINUTE_MS;
  return now - Math.floor(minuteCount * minuteMs);
};

/** Returns `getTime(now)` for `timeOfDay` (HH:mm), `dayCount` days ago. */
export const subtractDays = (dayCount, timeOfDay) => now =>
  parse(timeOfDay, 'HH:mm', subDays(now, dayCount)).getTime();

// Each builder below returns a function from `now` to the fields of records.

export const defineNotification = (app, getTime, title, text) => now =>
  [{ app, title, text, postedAt: getTime(now) }];

export const defineMail = (getTime, senderName, subject, body) => now =>
  [
    {
      app: APPS.postbox,
      category: 'email',
      title: senderName,
      text: `${subject}\n${body}`,
      postedAt: getTime(now),
    },
  ];

/** `messages` are `[senderName, text]`; the last is sent at `getTime(now)`. */
export const defineGroupChat = (app, getTime, title, messages) => now =>
  messages.map(([senderName, text], index) => ({
    app,
    key: getConversationKey(title),
    title,
    text,
    senderName,
    postedAt:
      getTime(now) - (messages.length - 1 - index) * MESSAGE_INTERVAL_MS,
  }));

export function defineChat(app, getTime, senderName, texts) {
  const messages = texts.map(text => [senderName, text]);
  return defineGroupChat(app, getTime, senderName, messages);
}
