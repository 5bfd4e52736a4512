import { MINUTE_MS } from '../../src/domain/durations';
import { advanceTo } from './support/advanceTo';
import { expect, getButton, test } from './support/notificationScreens';

const getDisplayedTitles = async simulator =>
  (await simulator.getOutputs()).localNotifications.map(({ title }) => title);

test('Hide All says what it does not save, and what it collected', async ({
  app,
  expectWarning,
  openApp,
  simulator,
}) => {
  const hideAll = app.getByTestId('focus-hide_all');
  await openApp();
  await simulator.postNotification({ text: 'In the status bar' });
  await expect(hideAll).toContainText('Not saved');
  await expect(app.getByRole('radiogroup', { name: 'End time' })).toHaveCount(
    0,
  );

  await hideAll.click();
  await expect(app.getByTestId('focus-duration-60')).toBeChecked();
  await expect(app.getByTestId('focus-backfill')).toHaveText(
    '1 already in the status bar went to your inbox.',
  );
  await simulator.postNotification({ text: 'Hidden' });
  await expect(app.getByTestId('focus-status')).toContainText(
    'Hiding · 1 not saved',
  );
  expect((await simulator.getOutputs()).hapticCount).toBe(1);

  expectWarning('commit failed');
  await simulator.setFault('storageWrite', true);
  await simulator.postNotification({ text: 'Stays in the status bar' });
  await expect(app.getByTestId('focus-backfill')).toHaveCount(0);
});

test('a timer counts down across a restart and a second tap, and ends with a summary', async ({
  app,
  page,
  restartApp,
  simulator,
  startCollecting,
}) => {
  const status = app.getByTestId('focus-status');
  await startCollecting('home');
  await simulator.advanceTime(35 * MINUTE_MS);
  await expect(status).toContainText('35 minsince 14:00');
  await app.getByTestId('focus-duration-25').click();
  await app.getByTestId('focus-hide_all').click();
  await simulator.postNotification({ title: 'Hidden' });

  await advanceTo(page, '2027-01-07T14:55');
  await restartApp();
  await app.getByTestId('focus-duration-25').click();
  await expect(status.getByText('5 min', { exact: true })).toBeVisible();

  await advanceTo(page, '2027-01-07T15:01');
  await expect(app.getByTestId('focus-off')).toBeChecked();
  await expect(app.getByTestId('focus-summary')).toHaveText(
    'Focus ended 15:00 · 1 h · 1 not saved',
  );
});

test('an open Home ends a timer without an alarm', async ({
  app,
  simulator,
  startCollecting,
}) => {
  await startCollecting('home');
  await simulator.setFault('alarm', true);
  await simulator.postNotification({ text: 'Hello' });
  await app.getByTestId('focus-duration-25').click();
  await simulator.advanceTime(25 * MINUTE_MS - 2000);
  await expect(app.getByTestId('focus-off')).toBeChecked();
  await expect
    .poll(() => getDisplayedTitles(simulator))
    .toEqual(['Focus ended']);
});

test('Until… says when a time is tomorrow, and follows the 12-hour setting', async ({
  app,
  checkScreen,
  simulator,
  startCollecting,
}) => {
  const chip = app.getByTestId('focus-until');
  const sheet = app.getByTestId('focus-until-sheet');
  await startCollecting('home');
  await chip.click();
  await sheet.getByLabel('End time').fill('07:00');
  await expect(sheet).toContainText('Ends tomorrow at 07:00, in 17 h');
  await checkScreen('until-sheet');
  await getButton(sheet, 'Set end time').click();
  await expect(chip).toBeChecked();
  await expect(chip).toHaveText('07:00');

  await simulator.set24Hour(false);
  await expect(chip).toHaveText('7:00 AM');
  await expect(app.getByTestId('focus-status')).toContainText('until 7:00 AM');
});

test('Until… warns before a long Hide All', async ({ app, openApp }) => {
  const sheet = app.getByTestId('focus-until-sheet');
  await openApp();
  await app.getByTestId('focus-hide_all').click();
  await app.getByTestId('focus-until').click();
  await expect(sheet).not.toContainText('not saved');
  await sheet.getByLabel('End time').fill('13:00');
  await expect(sheet).toContainText(/next 23 h.*not saved/);
});

test('the indicator opens Home, and Stop and the tile change its toggle', async ({
  app,
  simulator,
  startCollecting,
}) => {
  await startCollecting('inbox');
  await expect
    .poll(() => getDisplayedTitles(simulator))
    .toEqual(['Collect All is on']);
  await simulator.pressNotification('focus');
  await expect(app.getByRole('tab', { selected: true })).toHaveText('Home');

  await simulator.pressNotificationAction('stop');
  await expect(app.getByTestId('focus-off')).toBeChecked();
  expect(await getDisplayedTitles(simulator)).toEqual([]);

  await simulator.pressTile();
  await expect(app.getByTestId('focus-collect_all')).toBeChecked();
});

test('focus works when notifications are refused, and Home says so once', async ({
  app,
  checkScreen,
  openApp,
  page,
  restartApp,
  simulator,
}) => {
  const notice = app.getByTestId('focus-permission-notice');
  await openApp();
  await simulator.setPermission('notifications', 'denied');
  await app.getByTestId('focus-collect_all').click();
  await expect(notice).toHaveCount(0);
  await page.getByTestId('permission-denied').click();
  await expect(notice).toContainText('no indicator');
  await checkScreen('notifications-refused');

  await getButton(notice, 'Dismiss').click();
  await simulator.postNotification({ text: 'Collected anyway' });
  await restartApp();
  await expect(app.getByTestId('unread-count')).toHaveText('1');
  await expect(notice).toHaveCount(0);
  expect(await getDisplayedTitles(simulator)).toEqual([]);
});

for (const [colorScheme, width] of [
  ['dark', 320],
  ['light', 430],
]) {
  test.describe(`${colorScheme}, ${width} dp`, () => {
    test.use({ colorScheme, viewport: { width, height: 760 } });

    test('the toggle stays in position in every mode', async ({
      app,
      checkScreen,
      openApp,
    }) => {
      const toggle = app.getByRole('radiogroup', { name: 'Focus mode' });
      await openApp({ seed: 'demo' });
      const expectedBox = await toggle.boundingBox();
      for (const mode of ['collect_all', 'hide_all', 'off']) {
        await app.getByTestId(`focus-${mode}`).click();
        await checkScreen(`home-${mode}`);
        expect(await toggle.boundingBox()).toEqual(expectedBox);
      }
    });
  });
}
