import { MAX_VALUE_BYTES } from '../../dev/fakes/storage';
import { createSimulator } from '../../dev/simulator/createSimulator';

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
