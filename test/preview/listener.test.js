import { APPS } from '../../dev/data/apps';
import { createSimulator } from '../../dev/simulator/createSimulator';
import { FLAG_GROUP_SUMMARY } from '../../dev/simulator/statusBar';

const SUMMARY = { key: 'summary', groupKey: 'g', flags: FLAG_GROUP_SUMMARY };
const CHILD = { key: 'child', groupKey: 'g' };

let simulator, createServices, listener;

beforeEach(() => {
  ({ simulator, createServices } = createSimulator({ getRealTime: () => 50 }));
  ({ listener } = createServices());
});

test('fills in unique keys, increasing times and the source app', async () => {
  const first = await simulator.postNotification({});
  const second = await simulator.postNotification({
    packageName: APPS.messages.packageName,
    messages: [{ text: 'Hello' }],
  });

  expect(first).toMatchObject({ ...APPS.test, postedAt: 50, title: null });
  expect(second).toMatchObject({
    appLabel: 'Messages',
    isFromDefaultSmsApp: true,
    postedAt: 51,
    messages: [{ text: 'Hello', sentAt: 51, isOutgoing: false }],
  });
  expect(second.key).not.toBe(first.key);
});

test('cancels only the active version', async () => {
  const first = await simulator.postNotification({ key: 'a' });
  const second = await simulator.postNotification({ key: 'a' });

  expect(await listener.cancel('a', first.postedAt)).toBe('superseded');
  expect(await listener.cancel('a', second.postedAt)).toBe('cancelled');
  expect(await listener.cancel('a', second.postedAt)).toBe('absent');
});

test('refuses to cancel a summary that a dismissal removes with its child', async () => {
  const { key, postedAt } = await simulator.postNotification(SUMMARY);
  await simulator.postNotification(CHILD);

  expect(await listener.cancel(key, postedAt)).toBe('has_children');
  simulator.dismissNotification(key);
  expect(simulator.getActiveNotifications()).toEqual([]);
});

test('a post awaits the chain of removal handlers, and cancel does not', async () => {
  const summary = await simulator.postNotification(SUMMARY);
  const calls = [];
  listener.onPosted(async ({ key, postedAt }) => {
    calls.push(await listener.cancel(key, postedAt));
  });
  listener.onRemoved(async ({ key }) => {
    await new Promise(setImmediate);
    calls.push(key);
    await listener.cancel(summary.key, summary.postedAt);
  });

  await simulator.postNotification(CHILD);

  expect(calls).toEqual(['cancelled', 'child', 'summary']);
});

test('delivers nothing while disconnected, and reports each status', async () => {
  const handlePosted = jest.fn();
  const handleStatus = jest.fn();
  listener.onPosted(handlePosted);
  listener.onStatusChanged(handleStatus);

  await simulator.setFault('listenerDisconnected', true);
  const payload = await simulator.postNotification({ key: 'a' });
  expect(await listener.getActiveNotifications()).toEqual([]);
  expect(await listener.cancel('a', payload.postedAt)).toBe('disconnected');
  await simulator.setFault('listenerDisconnected', false);

  expect(await listener.getActiveNotifications()).toEqual([payload]);
  expect(handlePosted).not.toHaveBeenCalled();
  expect(handleStatus.mock.calls).toEqual([['disconnected'], ['connected']]);
});

test('a new process loses handlers and content intents', async () => {
  const handlePosted = jest.fn();
  listener.onPosted(handlePosted);
  const { packageName, key, postedAt } = await simulator.postNotification({});
  expect(await listener.openSource(packageName, key, postedAt)).toBe('thread');

  ({ listener } = createServices());
  await simulator.postNotification({});
  expect(handlePosted).toHaveBeenCalledTimes(1);
  expect(await listener.openSource(packageName, key, postedAt)).toBe('app');

  await simulator.uninstallApp(packageName);
  expect(await listener.openSource(packageName, key, postedAt)).toBe(
    'unavailable',
  );
  expect(simulator.getActiveNotifications()).toEqual([]);
});

test('a content intent belongs to one version of a key', async () => {
  const first = await simulator.postNotification({
    key: 'a',
    contentIntentAvailable: false,
  });
  const second = await simulator.postNotification({ key: 'a' });
  const openSource = ({ packageName, key, postedAt }) =>
    listener.openSource(packageName, key, postedAt);

  expect(await openSource(first)).toBe('app');
  expect(await openSource(second)).toBe('thread');
});

test.each([
  [false, 'connected'],
  [true, 'disconnected'],
])(
  'with the rebind fault %s, a rebind request leaves %s',
  async (isEnabled, expectedStatus) => {
    await simulator.setFault('listenerDisconnected', true);
    await simulator.setFault('rebind', isEnabled);

    await listener.requestRebind();

    expect(await listener.getAccessStatus()).toBe(expectedStatus);
  },
);

test('lists apps that have not posted, and an unknown app until its uninstall', async () => {
  const app = { packageName: 'org.example.notes', appLabel: 'Notes' };
  await simulator.postNotification(app);
  expect(await listener.getInstalledApps()).toEqual(
    expect.arrayContaining([APPS.authenticator, app]),
  );

  await simulator.uninstallApp(app.packageName);
  expect(await listener.getInstalledApps()).not.toContainEqual(app);
});
