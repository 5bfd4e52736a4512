import { createSimulator } from '../../dev/simulator/createSimulator';
import { HOUR_MS } from '../../src/domain/durations';

const NOW = Date.parse('2027-01-07T14:00:00+01:00');

let simulator, createServices, services, alarmTimes;

beforeEach(() => {
  ({ simulator, createServices } = createSimulator({ getRealTime: () => NOW }));
  services = createServices();
  alarmTimes = [];
  services.alarm.onAlarm(() => alarmTimes.push(simulator.getTime()));
});

test('one advance fires each alarm that a handler sets, at its own time', async () => {
  const { alarm } = services;
  alarm.onAlarm(() => alarm.setAlarm(simulator.getTime() + HOUR_MS));
  await alarm.setAlarm(NOW + HOUR_MS);

  await simulator.advanceTime(3 * HOUR_MS);

  expect(alarmTimes).toEqual([1, 2, 3].map(hours => NOW + hours * HOUR_MS));
  expect(simulator.getTime()).toBe(NOW + 3 * HOUR_MS);
  expect(simulator.getOutputs().alarmAt).toBe(NOW + 4 * HOUR_MS);
});

test('a replaced or cancelled alarm does not fire', async () => {
  await services.alarm.setAlarm(NOW + HOUR_MS);
  await services.alarm.setAlarm(NOW + 2 * HOUR_MS);
  await simulator.advanceTime(HOUR_MS);
  await services.alarm.cancelAlarm();
  await simulator.advanceTime(HOUR_MS);

  expect(alarmTimes).toEqual([]);
});

test('an alarm reaches the next process', async () => {
  const handleAlarm = jest.fn();
  await services.alarm.setAlarm(NOW + HOUR_MS);
  createServices().alarm.onAlarm(handleAlarm);

  await simulator.advanceTime(2 * HOUR_MS);

  expect(handleAlarm).toHaveBeenCalledTimes(1);
  expect(alarmTimes).toEqual([]);
});

test('the alarm fault delays the alarm and the digest until it is disabled', async () => {
  await services.alarm.setAlarm(NOW + HOUR_MS);
  await services.localNotifications.scheduleDaily(
    { id: 'digest' },
    NOW + HOUR_MS,
  );
  await simulator.setFault('alarm', true);
  await simulator.advanceTime(2 * HOUR_MS);
  await simulator.setFault('alarm', false);
  await simulator.advanceTime(0);

  expect(alarmTimes).toEqual([NOW + 2 * HOUR_MS]);
  expect(simulator.getOutputs().alerts).toEqual([
    { id: 'digest', alertedAt: NOW + 2 * HOUR_MS },
  ]);
});

test("the indicator's timeout and a clock that is set back send the alarm event", async () => {
  await services.localNotifications.displayOngoing(
    { id: 'focus' },
    { timeoutMs: HOUR_MS },
  );

  await simulator.advanceTime(2 * HOUR_MS);
  await simulator.advanceTime(-3 * HOUR_MS);

  expect(alarmTimes).toEqual([NOW + HOUR_MS, NOW - HOUR_MS]);
});

test('a tile press reaches a closed app and does not open it', async () => {
  const state = { isActive: true, subtitle: 'On' };
  services.tile.onPress(() => services.tile.setState(state));
  await simulator.setForeground(false);

  await simulator.pressTile();

  expect(simulator.getOutputs().tile).toEqual(state);
  expect(services.appState.isForeground()).toBe(false);
});
