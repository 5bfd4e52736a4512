import { MAX_VALUE_BYTES } from '../../dev/fakes/storage';
import { createSimulator } from '../../dev/simulator/createSimulator';
import { flushPromises } from '../support/startApp';

afterEach(() => jest.useRealTimers());

test('storage counts UTF-8 bytes and rejects a whole oversized write', async () => {
  const { simulator, createServices } = createSimulator();
  const { storage } = createServices();
  const oversizedValue = 'é'.repeat(MAX_VALUE_BYTES / 2 + 1);

  await storage.setMany({ a: '€', b: 'x' });
  await expect(storage.setMany({ c: 'x', d: oversizedValue })).rejects.toThrow(
    'value of key d exceeds',
  );

  expect(await storage.getAllKeys()).toEqual(['a', 'b']);
  expect(simulator.getStorageStats()).toEqual({
    bytesWritten: 4,
    maxValueBytes: 3,
  });
});

test.each([
  ['storageRead', ({ storage }) => storage.getMany(['a'])],
  ['storageWrite', ({ storage }) => storage.setMany({ a: '1' })],
  ['cancel', ({ listener }) => listener.cancel('a', 1)],
  ['location', ({ location }) => location.getCurrentPosition()],
])('the %s fault rejects until it is disabled', async (name, callService) => {
  const { simulator, createServices } = createSimulator();

  await simulator.setFault(name, true);
  await expect(callService(createServices())).rejects.toThrow(name);
  await simulator.setFault(name, false);
  await callService(createServices());
});

test('a misspelled fault or permission is rejected', async () => {
  const { simulator } = createSimulator();

  await expect(simulator.setFault('disk', true)).rejects.toThrow(RangeError);
  await expect(simulator.setPermission('contacts', 'yes')).rejects.toThrow(
    'status must be one of granted, denied, blocked, received yes',
  );
});

test.each([null, { latitude: 60, longitude: 25 }, { lat: '60', lon: 25 }])(
  'the location %j is rejected and not stored',
  async location => {
    const { simulator } = createSimulator();
    const snapshot = simulator.getSnapshot();

    await expect(simulator.setLocation(location)).rejects.toThrow(
      'location must be {lat, lon}',
    );

    expect(simulator.getSnapshot()).toEqual(snapshot);
  },
);

test.each([
  ['android', 'denied'],
  ['ios', 'blocked'],
])('%s reads a blocked permission as %s', async (platform, expectedStatus) => {
  const { simulator, createServices } = createSimulator({ platform });
  const { permissions } = createServices();

  await simulator.setPermission('location', 'blocked');

  expect(await permissions.getStatus('location')).toBe(expectedStatus);
  expect(await permissions.request('location')).toBe('blocked');
});

test('a prompt stays open until the permission is set', async () => {
  const phone = createSimulator({ hasPermissionPrompt: true });
  const { getPhoneState, setPermission } = phone.simulator;
  await setPermission('contacts', 'denied');

  const request = phone.createServices().permissions.request('contacts');
  expect(getPhoneState().requestedPermission).toBe('contacts');
  await setPermission('contacts', 'granted');

  expect(await request).toBe('granted');
  expect(getPhoneState().requestedPermission).toBeNull();
});

test('a stalled write completes after the fault, unless its process has ended', async () => {
  const { simulator, createServices } = createSimulator();
  await simulator.setFault('storageStall', true);
  createServices().storage.setMany({ a: '1' });
  const { storage } = createServices();
  const write = storage.setMany({ b: '2' });

  await simulator.setFault('cancel', false);
  await flushPromises();
  expect(await storage.getAllKeys()).toEqual([]);
  await simulator.setFault('storageStall', false);
  await write;

  expect(await storage.getAllKeys()).toEqual(['b']);
});

test('a slow fix takes 6 s and reports the position at its end', async () => {
  jest.useFakeTimers();
  const { simulator, createServices } = createSimulator();
  const handlePosition = jest.fn();
  await simulator.setFault('slowLocation', true);

  createServices().location.getCurrentPosition().then(handlePosition);
  await jest.advanceTimersByTimeAsync(5999);
  await simulator.setLocation({ lat: 51.5, lon: -0.12 });
  await jest.advanceTimersByTimeAsync(1);

  expect(handlePosition.mock.calls).toEqual([[{ lat: 51.5, lon: -0.12 }]]);
});

test('a snapshot that lacks a fault gets its default', () => {
  const { simulator } = createSimulator({
    snapshot: { faults: { cancel: true } },
  });

  expect(simulator.getSnapshot().faults).toMatchObject({
    cancel: true,
    alarm: false,
  });
});
