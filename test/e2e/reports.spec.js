import { DAY_MS } from '../../src/domain/durations';
import { expect, getButton, test } from './support/notificationScreens';

test('Hide All removes a notification, keeps nothing and counts it', async ({
  app,
  openApp,
  simulator,
}) => {
  await openApp();
  await app.getByTestId('focus-hide_all').click();
  await simulator.postNotification({ text: 'Hello' });
  expect(await simulator.getActiveNotifications()).toEqual([]);
  await app.getByTestId('open-reports').click();
  await expect(app.getByTestId('report-total')).toHaveText('1');
  await expect(app.getByTestId('report-hidden')).toHaveText('1');
  await expect(
    app.getByRole('img', { name: /^Notifications by hour: 1 at \d\d:00$/ }),
  ).toBeVisible();

  await getButton(app, 'Back').click();
  await app.getByTestId('tab-inbox').click();
  await expect(app.getByText('Nothing collected yet')).toBeVisible();
});

test('a period counts its own days, and compares only with enough history', async ({
  app,
  openApp,
  simulator,
}) => {
  await openApp();
  await simulator.postNotification({ text: 'Hello' });
  await app.getByTestId('open-reports').click();
  await simulator.advanceTime(3 * DAY_MS);
  await expect(app.getByText('No notifications today')).toBeVisible();
  await app.getByTestId('report-period-7').click();
  await expect(app.getByTestId('report-total')).toHaveText('1');
  await expect(app.getByTestId('report-change')).toBeHidden();

  await simulator.advanceTime(5 * DAY_MS);
  await simulator.postNotification({ text: 'One' });
  await simulator.postNotification({ text: 'Two' });
  await simulator.advanceTime(9 * DAY_MS);
  await simulator.postNotification({ text: 'Three' });
  await expect(app.getByTestId('report-change')).toHaveText('50% FEWER');
});

test("tapping one of the top ten apps sets that app's rule", async ({
  app,
  openApp,
}) => {
  await openApp({ seed: 'typical' });
  await app.getByTestId('open-reports').click();
  await app.getByTestId('report-period-30').click();
  await expect(app.getByTestId('report-app')).toHaveCount(10);
  await app.getByTestId('report-app').first().click();
  await app.getByRole('radio', { name: 'Allow' }).click();
  await getButton(app, 'Done').click();
  await getButton(app, 'Back').click();
  await expect(app.getByTestId('open-rules')).toContainText('1 set');
});
