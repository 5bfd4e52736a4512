import { MINUTE_MS } from '../../src/domain/durations';
import {
  expect,
  expectTitles,
  getButton,
  test,
} from './support/notificationScreens';

const getIndicatorTitles = async simulator =>
  (await simulator.getOutputs()).localNotifications.map(({ title }) => title);

test('the toggle gives haptic feedback and says that Hide All keeps nothing', async ({
  app,
  openApp,
  simulator,
}) => {
  await openApp();
  await expect(app.getByRole('radio', { name: 'Until I stop' })).toBeChecked();
  await app.getByTestId('focus-hide_all').click();

  await expect(app.getByTestId('focus-hide_all')).toBeChecked();
  await expect(app.getByText('nothing is kept')).toBeVisible();
  expect((await simulator.getOutputs()).hapticCount).toBe(1);
});

test('a timer counts down across a restart and ends with a summary', async ({
  app,
  restartApp,
  rows,
  simulator,
  startCollecting,
}) => {
  const status = app.getByTestId('focus-status');
  const summary = app.getByTestId('focus-summary');
  await startCollecting('home');
  await app.getByTestId('focus-duration-60').click();
  await expect(status).toHaveText('ON · 1 H LEFT');
  await simulator.postNotification({ title: 'First' });
  await simulator.postNotification({ title: 'Second' });
  await app.getByTestId('focus-hide_all').click();
  await simulator.postNotification({ title: 'Hidden' });

  await simulator.advanceTime(18 * MINUTE_MS);
  await restartApp();
  await expect(status).toHaveText(/ON · 4[12] MIN LEFT/);

  await simulator.advanceTime(45 * MINUTE_MS);
  await expect(app.getByTestId('focus-off')).toBeChecked();
  await expect(summary).toContainText('You focused for 1 h');
  await expect(summary).toContainText('2 collected');
  await expect(summary).toContainText('1 hidden');
  await getButton(summary, 'Open Inbox').click();
  await expectTitles(rows, ['Second', 'First']);

  await app.getByTestId('tab-home').click();
  await getButton(summary, 'Dismiss').click();
  await expect(summary).toHaveCount(0);
});

test('the indicator opens Home, and its Stop action ends focus', async ({
  app,
  simulator,
  startCollecting,
}) => {
  await startCollecting('inbox');
  await expect
    .poll(() => getIndicatorTitles(simulator))
    .toEqual(['Collect All is on']);
  await simulator.pressNotification('focus');
  await expect(app.getByRole('tab', { selected: true })).toHaveText('Home');

  await simulator.pressNotificationAction('stop');
  await expect(app.getByTestId('focus-off')).toBeChecked();
  await expect(app.getByTestId('focus-summary')).toContainText('0 collected');
  expect(await getIndicatorTitles(simulator)).toEqual([]);
});

test('focus works when the notification permission is refused', async ({
  app,
  openApp,
  page,
  simulator,
}) => {
  await openApp();
  await simulator.setPermission('notifications', 'denied');
  await app.getByTestId('focus-collect_all').click();
  await page.getByTestId('permission-denied').click();
  await simulator.postNotification({ text: 'Collected anyway' });

  await expect(app.getByTestId('unread-count')).toHaveText('1');
  expect(await getIndicatorTitles(simulator)).toEqual([]);
});
