const MINUTE_MS = 60000;
const MINUTES_PER_DAY = 1440;
const MAX_PERIOD_MINUTES = 8 * MINUTES_PER_DAY;
// 1 January 1970 was a Thursday.
const EPOCH_WEEKDAY = 4;

const getWallMinute = time =>
  time / MINUTE_MS - new Date(time).getTimezoneOffset();

/**
 * A reference implementation that shares no code with `src`. It reads the wall
 * clock each minute and counts timers down.
 */
export function createFocusModel(initialSchedules, startTime) {
  const schedules = initialSchedules.map(schedule => ({ ...schedule }));
  // `{mode, minutesLeft, preset, chosen}`; `chosen` is `{minutesLeft, preset}`.
  let manual = null;
  let wallMinute = getWallMinute(startTime) - 2 * MINUTES_PER_DAY;

  const isScheduled = (list = schedules) =>
    list.some(item => item.isEnabled && item.isRunning && !item.isSuppressed);
  const getMode = () => manual?.mode ?? (isScheduled() ? 'collect_all' : 'off');

  /** Applies each skipped minute, and a repeated minute only once. */
  function advanceSchedules(list, fromMinute, time) {
    let minute = fromMinute;
    while (minute < getWallMinute(time)) {
      minute += 1;
      const weekday =
        (Math.floor(minute / MINUTES_PER_DAY) + EPOCH_WEEKDAY) % 7;
      for (const schedule of list) {
        if (minute % MINUTES_PER_DAY === schedule.endMinute) {
          schedule.isRunning = false;
        } else if (minute % MINUTES_PER_DAY === schedule.startMinute) {
          schedule.isRunning = schedule.days.includes(weekday);
          schedule.isSuppressed = false;
        }
      }
    }
    return minute;
  }

  /** Steps a copy of the schedules until they end. Returns Infinity after 8 days. */
  function countScheduledMinutes(time) {
    const copies = schedules.map(schedule => ({ ...schedule }));
    let minute = wallMinute;
    let count = 0;
    while (count < MAX_PERIOD_MINUTES && isScheduled(copies)) {
      count += 1;
      minute = advanceSchedules(copies, minute, time + count * MINUTE_MS);
    }
    return count < MAX_PERIOD_MINUTES ? count : Infinity;
  }

  const suppressSchedules = () =>
    schedules.forEach(schedule => {
      schedule.isSuppressed = true;
    });

  function enterHideAll(time) {
    const current = manual ?? {
      minutesLeft: isScheduled() ? countScheduledMinutes(time) : Infinity,
    };
    const end = current.minutesLeft < 60 ? {} : { minutesLeft: 60, preset: 60 };
    manual = { ...current, ...end, mode: 'hide_all' };
  }

  function enterCollectAll() {
    const chosen =
      manual?.chosen ?? (!isScheduled() && { minutesLeft: Infinity });
    manual = chosen ? { ...chosen, chosen, mode: 'collect_all' } : null;
  }

  wallMinute = advanceSchedules(schedules, wallMinute, startTime);

  return {
    getMode,
    isManual: () => manual !== null,

    advanceMinute(time) {
      wallMinute = advanceSchedules(schedules, wallMinute, time);
      if (manual?.chosen) {
        manual.chosen.minutesLeft -= 1;
      }
      if (manual && --manual.minutesLeft === 0) {
        manual = null;
      }
    },

    setMode(mode, time) {
      if (mode === getMode()) {
        return;
      }
      if (mode === 'off') {
        manual = null;
        suppressSchedules();
      } else if (mode === 'hide_all') {
        enterHideAll(time);
      } else {
        enterCollectAll();
      }
    },

    /** `preset` is a number of minutes, or null for no end. */
    setDuration(preset, time) {
      const mode = getMode();
      const chosen = { minutesLeft: preset ?? Infinity, preset };
      const isCurrent =
        preset === null
          ? (manual?.minutesLeft ?? countScheduledMinutes(time)) === Infinity
          : manual?.preset === preset;
      if (mode === 'off' || isCurrent) {
        return;
      }
      manual = { ...chosen, chosen, mode };
      if (mode === 'collect_all') {
        suppressSchedules();
      }
    },

    toggleSchedule(index) {
      schedules[index].isEnabled = !schedules[index].isEnabled;
      schedules[index].isSuppressed = false;
    },
  };
}
