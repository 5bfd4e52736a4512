import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { DAY_MS } from '../../src/domain/durations';
import {
  cancelTrigger,
  displayLocalNotification,
  removeLocalNotification,
  scheduleLocalNotification,
} from '../fakes/localNotifications';
import { resumeApp } from './resumeApp';

const isDue = (time, now) => (time ?? Infinity) <= now;

/** Returns the first alarm, trigger, timeout or task after `now`, or Infinity. */
const getNextDueTime = ({ state, scheduledTasks }, now) =>
  Math.min(
    ...[
      state.alarmAt,
      ...state.scheduledNotifications.map(({ firesAt }) => firesAt),
      ...state.localNotifications.map(({ expiresAt }) => expiresAt),
      ...scheduledTasks.map(({ dueAt }) => dueAt),
    ].filter(time => time > now),
  );

function fireDueTriggers(phone, now) {
  const dueTriggers = phone.state.scheduledNotifications.filter(({ firesAt }) =>
    isDue(firesAt, now),
  );
  for (const trigger of dueTriggers) {
    const { firesAt, isRepeating, ...notification } = trigger;
    displayLocalNotification(phone, notification);
    if (isRepeating) {
      const nextDate = addDays(firesAt, differenceInDays(now, firesAt) + 1);
      scheduleLocalNotification(phone, {
        ...trigger,
        firesAt: nextDate.getTime(),
      });
    } else {
      cancelTrigger(phone, trigger.id);
    }
  }
}

/** The simulator's calls that read and move the clock. */
export function createClockControls(phone) {
  const { state } = phone;

  /** The timeout of an ongoing notification also sends the `alarm` event. */
  async function fireDueAlarms() {
    const now = phone.getTime();
    const expiredNotifications = state.localNotifications.filter(
      ({ expiresAt }) => isDue(expiresAt, now),
    );
    expiredNotifications.forEach(({ id }) =>
      removeLocalNotification(phone, id),
    );
    if (state.faults.alarm) {
      return;
    }
    fireDueTriggers(phone, now);
    const isAlarmDue = isDue(state.alarmAt, now);
    if (isAlarmDue) {
      phone.updateState({ alarmAt: null });
    }
    if (isAlarmDue || expiredNotifications.length > 0) {
      await phone.appProcess.deliverEvent('alarm');
    }
  }

  async function runScheduledTasks() {
    const now = phone.getTime();
    const tasks = phone.scheduledTasks;
    phone.scheduledTasks = tasks.filter(({ dueAt }) => !isDue(dueAt, now));
    const dueTasks = tasks.filter(({ dueAt }) => isDue(dueAt, now));
    await Promise.all(dueTasks.map(({ runTask }) => runTask()));
  }

  function scheduleTask(delayMs, runTask) {
    phone.scheduledTasks.push({ dueAt: phone.getTime() + delayMs, runTask });
  }

  async function runDueTasks() {
    await fireDueAlarms();
    await runScheduledTasks();
    const now = phone.getTime();
    if (now - state.lastDailyJobAt >= DAY_MS) {
      phone.updateState({ lastDailyJobAt: now });
      await phone.appProcess.deliverEvent('dailyJob');
    }
  }

  function shiftClock(durationMs) {
    // A negative `durationMs` also shifts the times that must not be in the future.
    const backwardMs = Math.min(durationMs, 0);
    phone.updateState({
      clockOffsetMs: state.clockOffsetMs + durationMs,
      lastPostedAt: state.lastPostedAt + backwardMs,
      lastDailyJobAt: state.lastDailyJobAt + backwardMs,
    });
  }

  function getNextDelayMs() {
    const now = phone.getTime();
    return getNextDueTime(phone, now) - now;
  }

  /** Stops the clock at each due time, so a handler can set the next alarm. */
  async function advanceTime(durationMs) {
    if (!Number.isFinite(durationMs)) {
      throw new RangeError(`durationMs must be finite, received ${durationMs}`);
    }
    let remainingMs = durationMs;
    let delayMs = getNextDelayMs();
    while (delayMs < remainingMs) {
      shiftClock(delayMs);
      await fireDueAlarms();
      await runScheduledTasks();
      remainingMs -= delayMs;
      delayMs = getNextDelayMs();
    }
    shiftClock(remainingMs);
    if (durationMs < 0 && !state.faults.alarm) {
      // Android broadcasts a clock change, which the app handles as an alarm.
      await phone.appProcess.deliverEvent('alarm');
    }
    await runDueTasks();
    await resumeApp(phone);
  }

  return { getTime: phone.getTime, advanceTime, scheduleTask, runDueTasks };
}
