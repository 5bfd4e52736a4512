import { APPS } from '../../dev/data/apps';
import { MINUTE_MS } from '../../src/domain/durations';
import {
  expect,
  expectTitles,
  getButton,
  getUnreadMark,
  swipeRow,
  test,
} from './support/notificationScreens';

async function postTitles(simulator, titles, sender = APPS.postbox) {
  for (const title of titles) {
    await simulator.postNotification({ ...sender, title, text: 'Text' });
  }
}

test.beforeEach(({ startCollecting }) => startCollecting('inbox'));

test('a post leaves the status bar and appears under its app', async ({
  app,
  rows,
  simulator,
}) => {
  await expect(app.getByText('Nothing collected yet')).toBeVisible();
  await simulator.postNotification({
    title: 'Lease',
    text: 'Draft attached',
    isWorkProfile: true,
  });

  expect(await simulator.getActiveNotifications()).toEqual([]);
  await expect(app.getByTestId('inbox-group')).toHaveText('Test App1 new');
  await expect(rows).toHaveText(['LeaseTest App · nowDraft attached']);
  await expect(rows.getByRole('img', { name: 'Work profile' })).toBeVisible();
  await simulator.advanceTime(5 * MINUTE_MS);
  await expect(rows).toContainText(['5 min']);
});

test('"Mark all read" brings the unread count to 0', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['A', 'B', 'C']);
  await expect(getUnreadMark(rows)).toHaveCount(3);
  await expect(app.getByTestId('tab-inbox')).toHaveAccessibleName(
    'Inbox, 3 unread',
  );

  await app.getByTestId('inbox-mark-all-read').click();
  await expect(getUnreadMark(rows)).toHaveCount(0);
  await app.getByTestId('tab-home').click();
  await expect(app.getByTestId('unread-count')).toHaveText('0');
});

test('a group shows three rows, expands and collapses', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['A', 'B', 'C', 'D', 'E']);
  await expectTitles(rows, ['E', 'D', 'C']);
  await getButton(app, 'Show 2 more').click();
  await expectTitles(rows, ['E', 'D', 'C', 'B', 'A']);

  await app.getByTestId('inbox-group').click();
  await expect(rows).toHaveCount(0);
  await app.getByTestId('inbox-search').fill('text');
  await expect(rows).toHaveCount(5);
});

test('a tap opens the thread, the app after a restart, and the row without the app', async ({
  app,
  restartApp,
  rows,
  simulator,
}) => {
  const getResults = async () =>
    (await simulator.getOutputs()).openedSources.map(({ result }) => result);
  await postTitles(simulator, ['First', 'Second', 'Third']);
  await rows.filter({ hasText: 'First' }).click();
  await expect.poll(getResults).toEqual(['thread']);
  await expect(getUnreadMark(rows)).toHaveCount(2);

  await restartApp();
  await app.getByTestId('tab-inbox').click();
  await rows.filter({ hasText: 'Second' }).click();
  await expect.poll(getResults).toEqual(['app']);

  await simulator.uninstallApp(APPS.postbox.packageName);
  const row = rows.filter({ hasText: 'Third' });
  await row.click();
  await expect(row).toContainText('Postbox could not be opened');
  await expect(getButton(row, 'Show less')).toBeVisible();
});

test('a swipe deletes without opening or reordering, and Undo restores', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['Oldest']);
  await postTitles(simulator, ['Middle'], APPS.parcel);
  await postTitles(simulator, ['Newest']);
  const row = rows.filter({ hasText: 'Newest' });

  await swipeRow(row, 'left');
  await expectTitles(rows, ['Oldest', 'Middle']);
  expect((await simulator.getOutputs()).openedSources).toEqual([]);

  await getButton(app, 'Undo').click();
  await expectTitles(rows, ['Newest', 'Oldest', 'Middle']);
  await expect(row).toBeInViewport({ ratio: 1 });
  await row.click();
  await expect(getUnreadMark(row)).toHaveCount(0);
});

test('"Clear app" deletes one app, and Undo keeps a later arrival', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['Kept'], APPS.parcel);
  await postTitles(simulator, ['A', 'B']);
  await getButton(app, 'Actions for Postbox').click();
  await getButton(app, /^Clear app/).click();
  await expectTitles(rows, ['Kept']);

  await postTitles(simulator, ['Later']);
  await getButton(app, 'Undo').click();
  await expectTitles(rows, ['Later', 'B', 'A', 'Kept']);
});

test('a long conversation shows its earlier messages a page at a time', async ({
  app,
  rows,
  simulator,
}) => {
  const now = await simulator.getTime();
  const messages = Array.from({ length: 25 }, (_, index) => ({
    text: `Line ${index}.`,
    sentAt: now - 100 + index,
  }));
  const earlierRecords = app.getByTestId('earlier-record');
  await simulator.postNotification({ title: 'Mira', messages });

  await getButton(rows, '24 earlier').click();
  await expect(earlierRecords).toHaveCount(20);
  await expect(earlierRecords.first()).toContainText('Line 23.');
  await getButton(rows, '4 earlier').click();
  await expect(earlierRecords.last()).toContainText('Line 0.');
  await getButton(rows, 'Show less').click();
  await expect(earlierRecords).toHaveCount(0);
});
