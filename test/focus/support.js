import { runInThisContext } from 'vm';
import { setScheduleEnabled } from '../../src/application/schedules';
import { selectEffectiveFocus } from '../../src/store/selectors/focus';
import { startApp } from '../support/startApp';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Parses a local time. "14:00" is on Thursday 7 January 2027. */
export const parseTime = text =>
  new Date(text.includes('T') ? text : `2027-01-07T${text}`).getTime();

export function createDraft(name, start, end, days = EVERY_DAY) {
  const [startMinute, endMinute] = [start, end].map(text => {
    const [hours, minutes] = text.split(':').map(Number);
    return hours * 60 + minutes;
  });
  return { name, days, startMinute, endMinute };
}

/** Returns `setTimeZone(name)`, whose effect ends with the test. */
export function createTimeZoneSetter() {
  // Jest gives tests a copy of `process.env`, which Date does not read.
  const { env } = runInThisContext('process');
  const initialZone = env.TZ;
  afterEach(() => {
    env.TZ = initialZone;
  });
  return name => {
    env.TZ = name;
  };
}

/** Starts with focus off, the schedules `enabledIds` on, and the app closed. */
export async function startFocusApp(time = '14:00', enabledIds = []) {
  const app = await startApp({ focusMode: null, time: parseTime(time) });
  const { simulator } = app;
  for (const id of enabledIds) {
    await app.dispatch(setScheduleEnabled(id, true));
  }
  await simulator.setForeground(false);
  const findDisplayed = id =>
    simulator.getOutputs().localNotifications.find(item => item.id === id);
  return Object.assign(app, {
    getFocus: () => selectEffectiveFocus(app.getState(), simulator.getTime()),
    getIndicator: () => findDisplayed('focus'),
    getEndNotification: () => findDisplayed('focus-ended'),
    getAlertTimes: () =>
      simulator.getOutputs().alerts.map(alert => alert.alertedAt),
    getTile: () => simulator.getOutputs().tile,
    advanceTo: text => app.advanceTime(parseTime(text) - simulator.getTime()),

    /** Moves the clock to each of `times`, and returns the mode at each. */
    async readModesAt(...times) {
      const modes = [];
      for (const text of times) {
        await app.advanceTo(text);
        modes.push(app.getFocus().mode);
      }
      return modes;
    },
  });
}
