import { expect, getButton, test } from './support/notificationScreens';

/** Overwrites one value in async-storage's IndexedDB database. */
const writeStoredValue = (page, key, value) =>
  page.evaluate(
    entry =>
      new Promise(resolve => {
        indexedDB.open('afterbell').onsuccess = ({ target: { result } }) => {
          const [storeName] = result.objectStoreNames;
          const transaction = result.transaction(storeName, 'readwrite');
          transaction.objectStore(storeName).put(entry.value, entry.key);
          transaction.oncomplete = () => resolve();
        };
      }),
    { key, value },
  );

/** Reads the unread, rule and text counts from the screens. */
async function readCounts(app) {
  const unreadCount = await app.getByTestId('unread-count').textContent();
  const ruleCount = await app.getByTestId('open-rules').textContent();
  await app.getByTestId('tab-texts').click();
  const textCounts = await app
    .getByRole('radiogroup', { name: 'Sender' })
    .textContent();
  return { unreadCount, ruleCount, textCounts };
}

test('a failed read offers Retry and loses nothing', async ({
  app,
  expectWarning,
  openApp,
  restartApp,
  simulator,
}) => {
  expectWarning('load failed');
  await openApp({ seed: 'typical' });
  const expectedCounts = await readCounts(app);
  expect(Number(expectedCounts.unreadCount)).toBeGreaterThan(0);

  await simulator.setFault('storageRead', true);
  await restartApp();
  await getButton(app, 'Retry').click();
  await expect(app.getByTestId('load-error')).toContainText(
    'could not be opened',
  );
  expect((await simulator.getStorageStats()).bytesWritten).toBe(0);

  await simulator.setFault('storageRead', false);
  await getButton(app, 'Retry').click();
  expect(await readCounts(app)).toEqual(expectedCounts);
});

test('a failed save is shown, and the post stays until a retry succeeds', async ({
  app,
  expectWarning,
  simulator,
  startCollecting,
}) => {
  expectWarning('commit failed');
  const banner = app.getByTestId('save-failed-banner');
  await startCollecting('home');
  await simulator.setFault('storageWrite', true);
  await simulator.postNotification({ text: 'Not stored yet' });
  await expect(banner).toContainText('Saving failed');
  expect(await simulator.getActiveNotifications()).toHaveLength(1);

  await simulator.setFault('storageWrite', false);
  await getButton(banner, 'Try again').click();
  await expect(banner).toHaveCount(0);
  await expect.poll(() => simulator.getActiveNotifications()).toEqual([]);
});

test('a corrupt value is reported and the rest opens', async ({
  app,
  openApp,
  page,
  restartApp,
}) => {
  const banner = app.getByTestId('quarantine-banner');
  await openApp({ seed: 'demo' });
  const expectedCount = await app.getByTestId('unread-count').textContent();
  await writeStoredValue(page, 'allowlist', '{');
  await restartApp();

  await expect(app.getByTestId('unread-count')).toHaveText(expectedCount);
  await getButton(banner, 'Got it').click();
  await expect(banner).toHaveCount(0);
});

test('data in a newer format asks for an update', async ({
  app,
  expectWarning,
  page,
  restartApp,
  simulator,
  startCollecting,
}) => {
  expectWarning('load failed');
  await startCollecting('home');
  await simulator.postNotification({ text: 'Stored' });
  await writeStoredValue(page, 'version', '999');
  await restartApp();
  await expect(app.getByTestId('load-error')).toContainText('needs an update');
});
