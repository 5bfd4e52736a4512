import { APPS } from '../../dev/data/apps';
import {
  createNumberedTexts,
  expect,
  expectTitles,
  getButton,
  getUnreadMark,
  postMessages,
  postTitles,
  swipeRow,
  test,
} from './support/notificationScreens';

const getOpenResults = async simulator =>
  (await simulator.getOutputs()).openedSources.map(({ result }) => result);

async function clearApp(app, appLabel) {
  await getButton(app, `Actions for ${appLabel}`).click();
  await getButton(app, /^Clear app/).click();
}

/** Discards timers of 4 s or more. Pausing the clock would also stop animations. */
const disableSnackbarTimeouts = page =>
  page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs >= 4000 ? 0 : setTimeout(callback, delayMs, ...args);
  });

test.beforeEach(({ startCollecting }) => startCollecting('inbox'));

test('a tap opens the thread, and the app after a restart', async ({
  app,
  restartApp,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['First', 'Second']);
  await rows.filter({ hasText: 'First' }).click();
  await expect.poll(() => getOpenResults(simulator)).toEqual(['thread']);
  await expect(getUnreadMark(rows)).toHaveCount(1);

  await restartApp();
  await app.getByTestId('tab-inbox').click();
  await rows.filter({ hasText: 'Second' }).click();
  await expect.poll(() => getOpenResults(simulator)).toEqual(['app']);
});

test('a row of an uninstalled app expands, and the failure message expires', async ({
  app,
  rows,
  simulator,
}) => {
  const failureMessage = app.getByText('Postbox could not be opened');
  await postTitles(simulator, ['Lease']);
  await simulator.uninstallApp(APPS.postbox.packageName);
  await rows.click();
  await expect(failureMessage).toBeVisible();
  await expect(getButton(rows, 'Show less')).toBeVisible();

  await postTitles(simulator, ['Reinstalled']);
  await expect(failureMessage).toHaveCount(0);
});

test('a double tap under "Unread only" opens one row once', async ({
  app,
  page,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['A', 'B']);
  await app.getByRole('checkbox', { name: 'Unread only' }).click();
  // On a slow machine, the first tap's render exceeds the double-tap timeout.
  await page.clock.setFixedTime(Date.now());
  await rows.filter({ hasText: /^B/ }).dblclick();
  await expect(getUnreadMark(rows)).toHaveCount(1);
  await expectTitles(rows, ['B', 'A']);
  expect(await getOpenResults(simulator)).toEqual(['thread']);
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
  expect(await getOpenResults(simulator)).toEqual([]);

  await getButton(app, 'Undo').click();
  await expectTitles(rows, ['Newest', 'Oldest', 'Middle']);
  await expect(row).toBeInViewport({ ratio: 1 });
  await row.click();
  await expect(getUnreadMark(row)).toHaveCount(0);
});

test('one Undo restores a deleted row and a cleared app, after another message', async ({
  app,
  page,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['Kept', 'Swiped'], APPS.parcel);
  await postTitles(simulator, ['A', 'B']);
  await disableSnackbarTimeouts(page);
  await swipeRow(rows.filter({ hasText: 'Swiped' }), 'left');
  await expectTitles(rows, ['B', 'A', 'Kept']);
  await clearApp(app, 'Postbox');
  await getButton(app, 'Menu for Kept').click();
  await getButton(app, 'Copy text').click();
  await expect(app.getByTestId('snackbar')).toHaveText(
    'Text copied3 notifications deletedUndo',
  );

  await getButton(app, 'Undo').click();
  await expectTitles(rows, ['B', 'A', 'Swiped', 'Kept']);
});

test('"Clear app" and "Delete" give the number of messages', async ({
  app,
  checkScreen,
  simulator,
}) => {
  await postMessages(simulator, 'Mira', createNumberedTexts('Line', 21));
  await postMessages(simulator, 'Omar', createNumberedTexts('Line', 25));
  await getButton(app, 'Actions for Chatter').click();
  await checkScreen('app-menu');
  await getButton(app, /Deletes 46 messages$/).click();
  await expect(app.getByTestId('snackbar')).toContainText(
    '46 messages deleted',
  );
  await getButton(app, 'Undo').click();

  await getButton(app, 'Menu for Mira').click();
  await getButton(app, 'Delete 21 messages').click();
  await expect(app.getByTestId('inbox-group')).toHaveText('Chatter1 unread');
});

test('the row menu copies the new messages and lets the sender through', async ({
  app,
  checkScreen,
  simulator,
}) => {
  await postMessages(simulator, 'Mira', ['Gate B4', 'See you']);
  await getButton(app, 'Menu for Mira').click();
  await checkScreen('row-menu');
  await getButton(app, 'Copy text').click();
  expect((await simulator.getOutputs()).copiedTexts).toEqual([
    'Gate B4\nSee you',
  ]);

  await getButton(app, 'Menu for Mira').click();
  await getButton(app, 'Always let Mira through').click();
  await postMessages(simulator, 'Mira', ['Urgent']);
  expect(await simulator.getActiveNotifications()).toHaveLength(1);
  await getButton(app, 'Menu for Mira').click();
  await expect(app.getByText('Mira always gets through')).toBeVisible();
});

for (const menuName of ['Menu for Work', 'Actions for Postbox (work)']) {
  test(`"${menuName}" sets the rule of only that profile`, async ({
    app,
    simulator,
  }) => {
    const workApp = { ...APPS.postbox, isWorkProfile: true };
    await postTitles(simulator, ['Work'], workApp);
    await getButton(app, menuName).click();
    await app.getByTestId(`rule-${workApp.packageName}:work-allow`).click();

    await postTitles(simulator, ['Allowed'], workApp);
    await postTitles(simulator, ['Collected']);
    expect(await simulator.getActiveNotifications()).toMatchObject([
      { title: 'Allowed' },
    ]);
  });
}

test('a message that arrives while the menu is open is not deleted', async ({
  app,
  rows,
  simulator,
}) => {
  await postMessages(simulator, 'Mira', ['Drawn']);
  await getButton(app, 'Menu for Mira').click();
  await postMessages(simulator, 'Mira', ['Later']);
  await getButton(app, 'Delete 1 message').click();
  await expect(rows).toHaveText([/nowLater$/]);
});

test('the menu of a row with one new message shows the earlier ones', async ({
  app,
  rows,
  simulator,
}) => {
  await postMessages(simulator, 'Mira', ['Old']);
  await app.getByTestId('inbox-mark-all-read').click();
  await expect(rows).toHaveCount(0);
  await postMessages(simulator, 'Mira', ['Hello']);
  await getButton(app, 'Menu for Mira').click();
  await getButton(app, 'Show earlier').click();
  await expect(rows.getByTestId('earlier-record')).toContainText('Old');
});
