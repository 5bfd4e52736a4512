import { createPayload } from '../../dev/simulator/createPayload';
import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import {
  createStoredValues,
  loadEntry,
  sendEvent,
  suspendTimers,
} from './support/deviceEntry';
import {
  installNativeModules,
  sendNotificationEvent,
} from './support/nativeModules';

const NOW = Date.parse('2027-01-07T14:00:00+01:00');

let storedValues;
let nativeModules;
let cancellations;

const createPost = text =>
  createPayload({ key: `key-${text.length}`, text }, Date.now());

const readStoredText = () => [...storedValues.values()].join();

/** Stores Collect All from an earlier process, as the UI would have. */
async function storeCollectAll() {
  installNativeModules('android', storedValues);
  const { setFocusMode } = require('../../src/application/focus');
  const { ready, store } = loadEntry();
  await ready;
  await store.dispatch(setFocusMode('collect_all'));
}

beforeEach(async () => {
  suspendTimers(NOW);
  storedValues = await createStoredValues();
  cancellations = [];
  await storeCollectAll();
  nativeModules = installNativeModules('android', storedValues);
  nativeModules.AfterbellListener.cancel.mockImplementation(
    async (key, postedAt) => {
      cancellations.push({ key, postedAt, storedText: readStoredText() });
      return 'cancelled';
    },
  );
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const describeCancellation = ({ key, postedAt, text }) => ({
  key,
  postedAt,
  storedText: expect.stringContaining(text),
});

it('stores each post of a cold start before it calls cancel', async () => {
  const posts = ['Gate changed to B4', 'Parcel delivered'].map(createPost);
  loadEntry();
  await Promise.all(posts.map(post => sendEvent('posted', post)));
  expect(cancellations).toEqual(posts.map(describeCancellation));
});

it.each(['setValues', 'getKeys'])(
  'finishes the task and cancels nothing when %s fails',
  async methodName => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    nativeModules.RNAsyncStorage[methodName].mockRejectedValue(
      new Error('SQLITE_IOERR'),
    );
    loadEntry();
    await sendEvent('posted', createPost('Gate changed to B4'));
    expect(cancellations).toEqual([]);
    expect(warn).toHaveBeenCalled();
    expect(JSON.stringify(warn.mock.calls)).not.toContain('Gate');
  },
);

it('collects the active notifications when the listener connects', async () => {
  const post = createPost('Posted while disconnected');
  loadEntry();
  await sendEvent('statusChanged', 'disconnected');
  const { getActiveNotifications } = nativeModules.AfterbellListener;
  getActiveNotifications.mockResolvedValue([post]);
  await sendEvent('statusChanged', 'connected');
  expect(cancellations).toEqual([describeCancellation(post)]);
});

it('opens a row with the version and profile of its own post', async () => {
  const {
    openRecordSource,
  } = require('../../src/application/capture/openRecordSource');
  const { getItems } = require('../../src/store/chunkedList');
  const fields = { key: 'mail-1', category: 'email', isWorkProfile: true };
  const { store } = loadEntry();
  await sendEvent('posted', createPayload({ ...fields, title: 'Dana' }, NOW));
  await sendEvent(
    'posted',
    createPayload({ ...fields, title: 'Ben' }, NOW + 1),
  );

  const [record] = getItems(store.getState().notifications);
  await store.dispatch(openRecordSource(record));

  expect(nativeModules.AfterbellListener.openSource.mock.calls).toEqual([
    [record.packageName, 'mail-1', NOW, true],
  ]);
});

it('applies retention in the daily job, with no foreground service', async () => {
  loadEntry();
  await sendEvent('posted', createPost('Gate changed to B4'));
  expect(readStoredText()).toContain('Gate changed to B4');
  jest.setSystemTime(Date.now() + 32 * DAY_MS);
  await sendEvent('dailyJob');
  expect(readStoredText()).not.toContain('Gate changed to B4');
  expect(nativeModules.RNBackgroundActions.start).not.toHaveBeenCalled();
});

it('displays a digest whose alarm is late before it replaces the trigger', async () => {
  const { setDigestEnabled } = require('../../src/application/digest');
  const { NotifeeApiModule } = nativeModules;
  const { store } = loadEntry();
  await sendEvent('posted', createPost('Gate changed to B4'));
  await store.dispatch(setDigestEnabled(true));
  await sendEvent('alarm');
  const [notification, trigger] =
    NotifeeApiModule.createTriggerNotification.mock.lastCall;
  NotifeeApiModule.getTriggerNotifications.mockResolvedValueOnce([
    { notification, trigger },
  ]);

  jest.setSystemTime(trigger.timestamp + HOUR_MS);
  await sendEvent('posted', createPost('Parcel delivered'));

  expect(
    NotifeeApiModule.displayNotification.mock.calls
      .flat()
      .filter(({ id }) => id === 'digest'),
  ).toMatchObject([{ body: expect.stringMatching(/^2 unread/) }]);
  expect(
    NotifeeApiModule.createTriggerNotification.mock.lastCall[1].timestamp,
  ).toBe(trigger.timestamp + DAY_MS);
});

it("stops focus from the indicator's action while the app is closed", async () => {
  const {
    STOP_FOCUS_ACTION,
  } = require('../../src/domain/focus/focusNotifications');
  loadEntry();
  await sendNotificationEvent('ACTION_PRESS', {
    pressAction: { id: STOP_FOCUS_ACTION.id },
  });
  await sendEvent('posted', createPost('Gate changed to B4'));
  expect(cancellations).toEqual([]);
  expect(
    nativeModules.NotifeeApiModule.cancelAllNotificationsWithIds,
  ).toHaveBeenCalledWith(['focus'], expect.any(Number), null);
});

it('evaluates neither the UI nor the map data in a headless task', async () => {
  const evaluatedPaths = [];
  [
    'App',
    'adapters/DateTimeField',
    'adapters/MapView',
    'assets/landmarks.json',
    'assets/restrooms.json',
  ].forEach(modulePath =>
    jest.doMock(`../../src/${modulePath}`, () => {
      evaluatedPaths.push(modulePath);
      return {};
    }),
  );
  loadEntry();
  await sendEvent('posted', createPost('Gate changed to B4'));
  expect(cancellations).toHaveLength(1);
  expect(evaluatedPaths).toEqual([]);
});
