import { EVENT_RETENTION_DAYS } from '../../src/domain/retention';
import { INITIAL_SETTINGS } from '../../src/domain/settings';
import { DAILY_APPS, MINOR_APPS } from './apps';
import { createRandom } from './createRandom';
import { createDataset, createEvent, createRecord } from './datasetItems';
import { generateContent, MESSAGING_APPS } from './generateContent';
import { pickTimeOfDay } from './pickTimeOfDay';

export const TYPICAL_SIZE = { recordCount: 3000, eventCount: 9000 };
export const LARGE_SIZE = { recordCount: 30000, eventCount: 90000 };

const HISTORY_APPS = [...DAILY_APPS, ...MINOR_APPS];
const ZIPF_WEIGHTS = HISTORY_APPS.map((_, index) => 1 / (index + 1));
const READ_PROBABILITY = 0.9;

// A `collected` event without a record represents a deleted notification.
const DECISIONS = [
  { action: 'allowed', reason: 'focus_off' },
  { action: 'collected' },
  { action: 'hidden' },
];
const DECISION_WEIGHTS = [3, 1, 1];

/**
 * Generates a dataset from which default retention at `now` removes nothing.
 * `eventCount` includes the `collected` event of each record.
 */
export function generateHistory({ recordCount, eventCount, seed, now }) {
  if (eventCount < recordCount) {
    throw new RangeError(
      `eventCount must be at least recordCount ${recordCount}, received ${eventCount}`,
    );
  }
  const random = createRandom(seed);
  const pickApp = () => HISTORY_APPS[random.pickWeightedIndex(ZIPF_WEIGHTS)];

  function pickPastTime(dayCount) {
    const time = pickTimeOfDay(random, now, random.getInteger(0, dayCount - 1));
    return time <= now ? time : pickPastTime(dayCount);
  }

  const records = Array.from({ length: recordCount }, (_, index) => {
    const app = pickApp();
    return createRecord({
      app,
      ...generateContent(random, app, index),
      postedAt: pickPastTime(INITIAL_SETTINGS.retentionDays),
      isRead: random.getFloat() < READ_PROBABILITY,
    });
  });
  const events = Array.from({ length: eventCount - recordCount }, (_, key) => {
    const app = pickApp();
    return createEvent({
      app,
      key,
      postedAt: pickPastTime(EVENT_RETENTION_DAYS),
      ...DECISIONS[random.pickWeightedIndex(DECISION_WEIGHTS)],
      ...(MESSAGING_APPS.includes(app) && { kind: 'message' }),
    });
  });
  return createDataset({ apps: HISTORY_APPS, records, events, now });
}
