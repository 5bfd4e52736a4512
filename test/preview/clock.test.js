import { createSimulator } from '../../dev/simulator/createSimulator';
import { DAY_MS, HOUR_MS } from '../../src/domain/durations';

// Berlin leaves daylight saving time during the following night.
const NOW = Date.parse('2027-10-30T15:00:00Z');
const DIGEST = { id: 'digest', title: '3 unread', url: 'afterbell://inbox' };

let simulator, appState, backgroundJob, localNotifications;

const getDisplayed = () => simulator.getOutputs().localNotifications;

beforeEach(() => {
  const phone = createSimulator({ getRealTime: () => NOW });
  simulator = phone.simulator;
  ({ appState, backgroundJob, localNotifications } = phone.createServices());
});

test('a trigger fires when due and repeats at the same local time', async () => {
  await localNotifications.scheduleDaily(DIGEST, NOW + HOUR_MS);

  await simulator.advanceTime(HOUR_MS - 1);
  expect(getDisplayed()).toEqual([]);
  await simulator.advanceTime(1);

  expect(getDisplayed()).toEqual([DIGEST]);
  expect(await localNotifications.getScheduledTime('digest')).toBe(
    Date.parse('2027-10-31T17:00:00Z'),
  );
});

test('a trigger that does not repeat fires once', async () => {
  await localNotifications.scheduleDaily(DIGEST, NOW + HOUR_MS, {
    isRepeating: false,
  });

  await simulator.advanceTime(3 * DAY_MS);

  expect(simulator.getOutputs().alerts).toHaveLength(1);
  expect(await localNotifications.getScheduledTime('digest')).toBeNull();
});

test('a trigger advances but shows nothing without the permission', async () => {
  await localNotifications.scheduleDaily(DIGEST, NOW + HOUR_MS);
  await simulator.setPermission('notifications', 'denied');

  await simulator.advanceTime(3 * DAY_MS);

  expect(getDisplayed()).toEqual([]);
  expect(await localNotifications.getScheduledTime('digest')).toBe(
    Date.parse('2027-11-02T17:00:00Z'),
  );
});

test.each([
  [HOUR_MS, 0],
  [HOUR_MS + 1, 1],
])('timeoutMs %p leaves %i ongoing after an hour', async (timeoutMs, count) => {
  await localNotifications.displayOngoing({ id: 'focus' }, { timeoutMs });

  await simulator.advanceTime(HOUR_MS);

  expect(getDisplayed()).toHaveLength(count);
});

test('revoking the permission removes the displayed notifications', async () => {
  await localNotifications.displayNotification(DIGEST);

  await simulator.setPermission('contacts', 'denied');
  expect(getDisplayed()).toEqual([DIGEST]);
  await simulator.setPermission('notifications', 'denied');

  expect(getDisplayed()).toEqual([]);
});

test('a closed app gets the daily job and no foreground event', async () => {
  const events = [];
  backgroundJob.onDailyJob(() => events.push('dailyJob'));
  appState.onForeground(() => events.push('foreground'));

  await simulator.setForeground(false);
  await simulator.advanceTime(DAY_MS - 1);
  expect(events).toEqual([]);
  await simulator.advanceTime(1);
  await simulator.setForeground(true);

  expect(events).toEqual(['dailyJob', 'foreground']);
});

test('pressing a notification removes it and launches the app', async () => {
  await simulator.setForeground(false);
  await localNotifications.displayNotification(DIGEST);

  await simulator.pressNotification('digest');

  expect(getDisplayed()).toEqual([]);
  expect(appState.isForeground()).toBe(true);
  expect(await localNotifications.getInitialUrl()).toBe(DIGEST.url);
  expect(await localNotifications.getInitialUrl()).toBeNull();
});

test('only an update of a displayed notification can be silent', async () => {
  const handleDismissed = jest.fn();
  const displaySilently = () =>
    localNotifications.displayNotification(DIGEST, { isSilent: true });
  localNotifications.onDismissed(handleDismissed);

  await displaySilently();
  await displaySilently();
  expect(simulator.getOutputs().alerts).toHaveLength(1);

  await simulator.dismissLocalNotification('digest');
  expect(handleDismissed.mock.calls).toEqual([['digest']]);
  expect(await localNotifications.isDisplayed('digest')).toBe(false);
  await displaySilently();
  expect(simulator.getOutputs().alerts).toHaveLength(2);
});
