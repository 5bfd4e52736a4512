import { getHours } from 'date-fns/getHours';
import { isWeekend } from 'date-fns/isWeekend';
import { HOUR_MS } from '../../../src/domain/durations';
import { APPS, DAILY_APPS } from '../apps';
import { createRandom } from '../createRandom';
import { createEvent } from '../datasetItems';
import { pickTimeOfDay } from '../pickTimeOfDay';
import { subtractDays } from './scriptBuilders';

// The keys are rule modes and focus modes.
const DECISIONS_BY_MODE = {
  allow: { action: 'allowed', reason: 'rule' },
  collect: { action: 'collected' },
  off: { action: 'allowed', reason: 'focus_off' },
  collect_all: { action: 'collected' },
  hide_all: { action: 'hidden' },
};

const KINDS_BY_APP = new Map([
  [APPS.calendar, 'reminder'],
  [APPS.chatter, 'message'],
  [APPS.messages, 'message'],
  [APPS.teamroom, 'message'],
]);

// Headlines also posts outside focus, which makes Reports suggest a rule for it.
const HEADLINE_TIMES = ['06:10', '06:35', '07:05', '07:25', '07:50', '20:30'];

// Reports compares 30 days with the 30 before them.
const DAY_COUNT = 62;
const UNREAD_SPAN_MS = 6 * HOUR_MS;
const RANDOM_SEED = 7;
const TOP_APP_DAILY_COUNT = 34;
const COUNT_RATIO_PER_RANK = 0.63;
// Older days have more posts, so that Reports shows a downward trend.
const COUNT_INCREASE_PER_DAY_OF_AGE = 0.006;

/** Returns Collect All in working hours, with one hour of Hide All. */
function getFocusMode(time) {
  const hour = getHours(time);
  if (isWeekend(time)) {
    return hour >= 10 && hour < 14 ? 'collect_all' : 'off';
  }
  if (hour === 10) {
    return 'hide_all';
  }
  return hour >= 8 && hour < 19 ? 'collect_all' : 'off';
}

const isOfficeHour = time =>
  !isWeekend(time) && getHours(time) >= 8 && getHours(time) < 18;

function pickPostTimes(random, appRank, now) {
  const meanCount = TOP_APP_DAILY_COUNT * COUNT_RATIO_PER_RANK ** appRank;
  return Array.from({ length: DAY_COUNT }).flatMap((_, dayCount) => {
    const factor =
      0.75 + random.getFloat() / 2 + dayCount * COUNT_INCREASE_PER_DAY_OF_AGE;
    return Array.from({ length: Math.round(meanCount * factor) }, () =>
      pickTimeOfDay(random, now, dayCount),
    );
  });
}

const getHeadlineTimes = now =>
  Array.from({ length: DAY_COUNT }).flatMap((_, dayCount) =>
    HEADLINE_TIMES.map(timeOfDay => subtractDays(dayCount, timeOfDay)(now)),
  );

/** Creates the events of posts that were allowed, hidden or later deleted. */
export function createDemoEvents(ruleModes, now) {
  const random = createRandom(RANDOM_SEED);
  // UNREAD_SCRIPT has the latest posts of every app that is not set to Allow.
  const getEndTime = app =>
    ruleModes.get(app) === 'allow' ? now : now - UNREAD_SPAN_MS;
  return DAILY_APPS.flatMap((app, appRank) =>
    pickPostTimes(random, appRank, now)
      .concat(app === APPS.headlines ? getHeadlineTimes(now) : [])
      .filter(time => time <= getEndTime(app))
      .filter(time => app !== APPS.teamroom || isOfficeHour(time))
      .map((postedAt, index) =>
        createEvent({
          app,
          key: `${app.packageName}|${index}`,
          postedAt,
          kind: KINDS_BY_APP.get(app),
          ...DECISIONS_BY_MODE[ruleModes.get(app) ?? getFocusMode(postedAt)],
        }),
      ),
  );
}
