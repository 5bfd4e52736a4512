import { APPS } from '../../dev/data/apps';
import { MINUTE_MS } from '../../src/domain/durations';
import {
  expect,
  expectTitles,
  getButton,
  getUnreadMark,
  postMessages,
  postTitles,
  test,
} from './support/notificationScreens';

const POSTBOX_ID = APPS.postbox.packageName;

test.beforeEach(({ startCollecting }) => startCollecting('inbox'));

test('a post leaves the status bar and appears under its app', async ({
  app,
  rows,
  simulator,
}) => {
  await expect(app.getByText('Nothing collected yet')).toBeVisible();
  await simulator.postNotification({ title: 'Lease', text: 'Draft attached' });

  expect(await simulator.getActiveNotifications()).toEqual([]);
  await expect(app.getByTestId('inbox-group')).toHaveText('Test App1 unread');
  await expect(rows).toHaveText(['LeaseTest App · nowDraft attached']);
  await simulator.advanceTime(5 * MINUTE_MS);
  await expect(rows).toContainText(['5 min']);
});

test('"Mark all read" ends on "All caught up", with the rows under Earlier', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['A', 'B', 'C']);
  await expect(getUnreadMark(rows)).toHaveCount(3);

  await app.getByTestId('inbox-mark-all-read').click();
  await expect(app.getByTestId('inbox-caught-up')).toBeVisible();
  await expect(rows).toHaveCount(0);
  await app.getByTestId(`inbox-earlier-${POSTBOX_ID}`).click();
  await expectTitles(rows, ['C', 'B', 'A']);
  await expect(getUnreadMark(rows)).toHaveCount(0);
  await app.getByTestId('tab-home').click();
  await expect(app.getByTestId('unread-count')).toHaveText('0');
});

test('a double tap on Done marks one app read, and Undo restores it', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['Other'], APPS.parcel);
  await postTitles(simulator, ['A', 'B']);
  await app.getByTestId(`inbox-done-${POSTBOX_ID}`).dblclick();
  await expectTitles(rows, ['Other']);
  await expect(app.getByTestId('snackbar')).toContainText(
    'Postbox marked read · 2 notifications',
  );

  await getButton(app, 'Undo').click();
  await expectTitles(rows, ['B', 'A', 'Other']);
});

test('a read row keeps its position and size until the user leaves', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['Lease']);
  await postMessages(simulator, 'Mira', ['One', 'Two', 'Three']);
  const row = rows.filter({ hasText: 'Mira' });
  await row.hover();
  const expectedBox = await row.boundingBox();
  await row.click();
  await expect(getUnreadMark(row)).toHaveCount(0);
  expect(await row.boundingBox()).toEqual(expectedBox);

  await app.getByTestId('tab-home').click();
  await app.getByTestId('tab-inbox').click();
  await expectTitles(rows, ['Lease']);
});

test('a group shows six rows, expands and collapses', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, 'ABCDEFGH');
  await expectTitles(rows, [...'HGFEDC']);
  await getButton(app, 'Show 2 more').click();
  await expectTitles(rows, [...'HGFEDCBA']);

  await app.getByTestId('inbox-group').click();
  await expect(rows).toHaveCount(0);
  await app.getByTestId('inbox-search').fill('text');
  await expect(rows).toHaveCount(8);
});

test('a conversation shows its new messages, and the read ones behind a divider', async ({
  app,
  checkScreen,
  rows,
  simulator,
}) => {
  await postMessages(simulator, 'Mira', ['Old 1', 'Old 2', 'Old 3']);
  await app.getByTestId('inbox-mark-all-read').click();
  await expect(rows).toHaveCount(0);
  await postMessages(simulator, 'Mira', ['One', 'Two', 'Three']);
  await expect(rows).toHaveText(['MiraChatter · nowOneTwoThree3 new']);

  await getButton(rows, '3 new').click();
  await expect(rows.getByTestId('new-record')).toHaveText([
    /^One14:0\d$/,
    /^Two14:0\d$/,
    /^Three14:0\d$/,
  ]);
  await expect(rows).not.toContainText('Old');
  await getButton(rows, '3 earlier').click();
  await expect(rows).toContainText(/Old 1.+Old 2.+Old 3.+NewOne/);
  await checkScreen('expanded-row');
  await getButton(rows, 'Show less').click();
  await expect(rows.getByTestId('earlier-record')).toHaveCount(0);
});

test('a work-profile app has its own group and Done', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['Personal']);
  await postTitles(simulator, ['Work'], {
    ...APPS.postbox,
    isWorkProfile: true,
  });
  await expectTitles(app.getByTestId('inbox-group'), [
    'Postbox (work)',
    'Postbox',
  ]);
  await expect(rows.getByRole('img', { name: 'Work profile' })).toHaveCount(1);
  await app.getByTestId(`inbox-done-${POSTBOX_ID}:work`).click();
  await expectTitles(rows, ['Personal']);
});

test('the gesture hint shows on the first visit that has rows', async ({
  app,
  restartApp,
  rows,
  simulator,
}) => {
  const hint = app.getByTestId('gesture-hint');
  await expect(hint).toHaveCount(0);
  await postTitles(simulator, ['A']);
  await expect(hint).toBeInViewport();
  await postTitles(simulator, ['B']);

  await restartApp();
  await app.getByTestId('tab-inbox').click();
  await expect(rows).toHaveCount(2);
  await expect(hint).toHaveCount(0);
});

test('a read row stays after a short absence, and moves after a long one', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['Lease']);
  await rows.click();
  await expect(app.getByTestId('inbox-caught-up')).toBeVisible();
  await simulator.advanceTime(5 * MINUTE_MS);
  await expect(rows).toContainText('5 min');
  await simulator.advanceTime(30 * MINUTE_MS);
  await expect(rows).toHaveCount(0);
});
