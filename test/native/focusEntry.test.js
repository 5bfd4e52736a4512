import { createPayload } from '../../dev/simulator/createPayload';
import { INITIAL_SCHEDULES } from '../../src/domain/focus/schedules';
import { parseTime } from '../focus/support';
import {
  createStoredValues,
  loadEntry,
  sendEvent,
  suspendTimers,
} from './support/deviceEntry';
import {
  installNativeModules,
  sendNotificationEvent,
  waitForMacrotask,
} from './support/nativeModules';

let storedValues;
let nativeModules;

/** Evaluates index.js in a new process at the local time `time`, with no UI. */
function startProcess(time, activePayloads = []) {
  jest.setSystemTime(parseTime(time));
  nativeModules = installNativeModules('android', storedValues);
  nativeModules.AfterbellListener.getActiveNotifications.mockResolvedValue(
    activePayloads,
  );
  return loadEntry();
}

const createPost = (key, time) =>
  createPayload({ key, text: key }, parseTime(time));

const getDisplayed = id =>
  nativeModules.NotifeeApiModule.displayNotification.mock.calls
    .map(([notification]) => notification)
    .filter(notification => notification.id === id);

const getCancelledKeys = () =>
  new Set(
    nativeModules.AfterbellListener.cancel.mock.calls.map(([key]) => key),
  );

const getAlarmTime = () =>
  nativeModules.AfterbellAlarm.setAlarm.mock.lastCall[0];
const getTileState = () => nativeModules.AfterbellTile.setState.mock.lastCall;

beforeEach(async () => {
  suspendTimers(parseTime('08:00'));
  const schedules = [{ ...INITIAL_SCHEDULES[0], isEnabled: true }];
  storedValues = await createStoredValues({ focus: { schedules } });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('starts and ends a schedule from alarms that each start the process', async () => {
  await startProcess('08:00').ready;
  expect(getAlarmTime()).toBe(parseTime('09:00'));

  startProcess('09:00', [createPost('early', '08:30')]);
  await sendEvent('alarm');
  expect(getCancelledKeys()).toEqual(new Set(['early']));
  expect(getDisplayed('focus').pop()).toMatchObject({
    title: 'Collect All is on',
    android: {
      ongoing: true,
      timeoutAfter: parseTime('12:00') - parseTime('09:00'),
    },
  });
  expect(getTileState()).toEqual([true, 'Until 12:00']);
  expect(getAlarmTime()).toBe(parseTime('12:00'));

  startProcess('12:00');
  await sendEvent('alarm');
  expect(getDisplayed('focus-ended')).toMatchObject([
    { body: '1 unread from Test App', data: { url: 'afterbell://inbox' } },
  ]);
  expect(getTileState()).toEqual([false, 'Off']);
  expect(getAlarmTime()).toBe(parseTime('2027-01-08T09:00'));

  startProcess('12:01');
  await sendEvent('alarm');
  expect(getDisplayed('focus-ended')).toEqual([]);
});

it('starts and ends a schedule from posts when no alarm arrives', async () => {
  await startProcess('08:00').ready;
  jest.setSystemTime(parseTime('10:00'));
  await sendEvent('posted', createPost('during', '10:00'));
  expect(getTileState()).toEqual([true, 'Until 12:00']);

  jest.setSystemTime(parseTime('12:30'));
  await sendEvent('posted', createPost('after', '12:30'));
  expect(getCancelledKeys()).toEqual(new Set(['during']));
  expect(getDisplayed('focus-ended')).toHaveLength(1);
  expect(getTileState()).toEqual([false, 'Off']);
});

it('stores a tile tap before its task finishes, and requests no permission', async () => {
  startProcess('14:00', [createPost('waiting', '13:00')]);
  await sendEvent('tilePressed', { isActive: false });
  expect(JSON.parse(storedValues.get('focus')).mode).toBe('collect_all');
  expect(getCancelledKeys()).toEqual(new Set(['waiting']));
  expect(getTileState()).toEqual([true, 'On']);
  expect(
    nativeModules.RNPermissions.requestNotifications,
  ).not.toHaveBeenCalled();

  startProcess('14:30');
  await sendEvent('tilePressed', { isActive: true });
  expect(JSON.parse(storedValues.get('focus')).mode).toBe('off');
  expect(getTileState()).toEqual([false, 'Off']);
});

it('displays the indicator again after a swipe', async () => {
  await startProcess('10:00').ready;
  nativeModules.NotifeeApiModule.displayNotification.mockClear();
  await sendNotificationEvent('DISMISSED', { notification: { id: 'focus' } });
  expect(getDisplayed('focus')).toHaveLength(1);
});

it('cancels a post while the access status is still being read', async () => {
  startProcess('10:00');
  const { cancel, getAccessStatus } = nativeModules.AfterbellListener;
  getAccessStatus.mockReturnValue(new Promise(() => {}));
  const cancelledKey = new Promise(resolve =>
    cancel.mockImplementation(async key => resolve(key)),
  );
  sendEvent('posted', createPost('during', '10:00'));
  await expect(cancelledKey).resolves.toBe('during');
  await waitForMacrotask();
  expect(getAccessStatus).toHaveBeenCalled();
});
