import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { DAY_MS } from '../../src/domain/durations';
import {
  dismissLocalNotification,
  displayLocalNotification,
  scheduleLocalNotification,
} from '../fakes/localNotifications';
import { returnToApp } from './returnToApp';

function fireDueTriggers(phone, now) {
  for (const trigger of phone.state.scheduledNotifications) {
    const { firesAt, ...notification } = trigger;
    if (firesAt <= now) {
      const nextDate = addDays(firesAt, differenceInDays(now, firesAt) + 1);
      displayLocalNotification(phone, notification);
      scheduleLocalNotification(phone, notification, nextDate.getTime());
    }
  }
}

function dismissExpiredNotifications(phone, now) {
  for (const { id, expiresAt } of phone.state.localNotifications) {
    if ((expiresAt ?? Infinity) <= now) {
      dismissLocalNotification(phone, id);
    }
  }
}

/** The simulator's calls that read and move the clock. */
export function createClockControls(phone) {
  const { state } = phone;

  async function runDueTasks() {
    const now = phone.getTime();
    fireDueTriggers(phone, now);
    dismissExpiredNotifications(phone, now);
    if (now - state.lastDailyJobAt >= DAY_MS) {
      phone.updateState({ lastDailyJobAt: now });
      await phone.appProcess.emitEvent('dailyJob');
    }
  }

  async function advanceTime(durationMs) {
    if (!Number.isFinite(durationMs)) {
      throw new RangeError(`durationMs must be finite, received ${durationMs}`);
    }
    // Post times and the job's interval follow a clock that is set back.
    const backwardMs = Math.min(durationMs, 0);
    phone.updateState({
      clockOffsetMs: state.clockOffsetMs + durationMs,
      lastPostedAt: state.lastPostedAt + backwardMs,
      lastDailyJobAt: state.lastDailyJobAt + backwardMs,
    });
    await runDueTasks();
    await returnToApp(phone);
  }

  return { getTime: phone.getTime, advanceTime, runDueTasks };
}
