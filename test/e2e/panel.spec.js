import { expect, getButton, test } from './support';
import { expectTitles } from './support/notificationScreens';

const pressPanelButton = (page, name) =>
  getButton(
    page.getByRole('complementary', { name: 'Simulator' }),
    name,
  ).click();

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(({ openApp }) => openApp());

test('three quick mails give three rows that survive a reload', async ({
  app,
  page,
  restartApp,
}) => {
  const expectedTitles = ['Climbing Club', 'Kulma Cinema', 'Dana Reyes'];
  await app.getByTestId('focus-collect_all').click();
  await app.getByTestId('tab-inbox').click();

  for (let mailCount = 0; mailCount < 3; mailCount += 1) {
    await pressPanelButton(page, 'Email');
  }
  await expectTitles(app.getByTestId('inbox-row'), expectedTitles);
  await expect(page.getByTestId('status-bar-row')).toHaveCount(0);

  await restartApp();
  await app.getByTestId('tab-inbox').click();
  await expectTitles(app.getByTestId('inbox-row'), expectedTitles);
});

test('each post that Collect All leaves has its reason', async ({
  app,
  page,
}) => {
  await app.getByTestId('focus-collect_all').click();
  const section = page.getByRole('region', { name: 'Post a notification' });

  for (const button of await section.getByRole('button').all()) {
    await button.click();
  }

  await expect(app.getByTestId('unread-count')).toHaveText('63');
  await expect(page.getByTestId('status-bar-row')).toHaveText([
    /Turntable.*never collected/,
    /Incoming call.*never collected/,
    /Supervisor meeting.*it is a reminder/,
    /Approve sign-in.*approval request/,
    /482913.*it is a sign-in code/,
  ]);
});

test('the outcome follows the focus mode and a failed save', async ({
  app,
  page,
  simulator,
  expectWarning,
}) => {
  const outcome = page.getByTestId('post-outcome');

  await pressPanelButton(page, 'Work profile');
  await expect(outcome).toHaveText(
    'Postbox (work) posted. Afterbell allowed it because focus was off.',
  );

  await app.getByTestId('focus-hide_all').click();
  await expect(outcome).toContainText('collected it');
  await pressPanelButton(page, 'News');
  await expect(outcome).toContainText('hid it and saved nothing');

  expectWarning('SIMULATED_FAULT');
  await simulator.setFault('storageWrite', true);
  await pressPanelButton(page, 'Delivery');
  await expect(outcome).toContainText('failed, so it stays in the status bar');
});

test('the tile switches focus, and a swiped indicator returns', async ({
  app,
  page,
  simulator,
}) => {
  const tile = page.getByTestId('quick-settings-tile');
  const indicator = page.getByTestId('local-notification-focus');

  await tile.click();
  await expect(app.getByTestId('focus-collect_all')).toBeChecked();
  await expect(tile).toHaveAttribute('aria-pressed', 'true');

  await indicator.getByRole('button', { name: /^Swipe away/ }).click();
  await expect
    .poll(async () => (await simulator.getOutputs()).localNotifications)
    .toMatchObject([{ id: 'focus' }]);

  await tile.click();
  await expect(app.getByTestId('focus-off')).toBeChecked();
  await expect(tile).toHaveAttribute('aria-pressed', 'false');
  await expect(indicator).toHaveCount(0);
});

test('the clock jumps to the end of a timer, in 12-hour format', async ({
  app,
  page,
}) => {
  await page.getByRole('switch', { name: '24-hour clock' }).click();
  await app.getByTestId('focus-collect_all').click();
  await app.getByText('25 min', { exact: true }).click();
  await pressPanelButton(page, 'Email');

  await pressPanelButton(page, /^Jump to the focus alarm at 2:2\d PM$/);
  await page.getByTestId('local-notification-focus-ended').click();

  await expect(app.getByTestId('inbox-row')).toHaveText([/Dana Reyes/]);
});

test('removing the maps key restarts the app without a map', async ({
  app,
  page,
}) => {
  const keySwitch = page.getByRole('switch', { name: 'Build has a maps key' });
  await app.getByRole('tab', { name: 'Restrooms' }).click();
  await expect(app.locator('.leaflet-container')).toBeVisible();

  await Promise.all([page.waitForEvent('load'), keySwitch.click()]);
  await app.getByRole('tab', { name: 'Restrooms' }).click();

  await expect(keySwitch).not.toBeChecked();
  await expect(app.getByTestId('restroom-row').first()).toBeVisible();
  await expect(app.locator('.leaflet-container')).toHaveCount(0);
});
