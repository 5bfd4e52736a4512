import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import { expect, getButton, test } from './support';

const NEWS = { packageName: 'example.news', appLabel: 'News' };
const SHOP = { packageName: 'example.shop', appLabel: 'Shop' };

async function postNotifications(simulator, postCount, fields) {
  for (let index = 0; index < postCount; index += 1) {
    await simulator.postNotification({ text: 'Hello', ...fields });
  }
}

test.beforeEach(({ openApp }) => openApp());

test('Hide All removes a notification, keeps nothing and counts it', async ({
  app,
  simulator,
}) => {
  await app.getByTestId('focus-hide_all').click();
  await postNotifications(simulator, 1);
  expect(await simulator.getActiveNotifications()).toEqual([]);
  await app.getByTestId('open-reports').click();
  await expect(app.getByTestId('report-total')).toHaveText('1');
  await expect(app.getByTestId('report-hidden')).toHaveText('1');

  await getButton(app, 'Back').click();
  await app.getByTestId('tab-inbox').click();
  await expect(app.getByText('Nothing collected yet')).toBeVisible();
});

test('a period counts its own days, and compares only with enough history', async ({
  app,
  simulator,
}) => {
  await postNotifications(simulator, 1);
  await app.getByTestId('open-reports').click();
  await simulator.advanceTime(3 * DAY_MS);
  await expect(app.getByText('No notifications today')).toBeVisible();
  await app.getByTestId('report-period-7').click();
  await expect(app.getByTestId('report-total')).toHaveText('1');
  await expect(app.getByTestId('report-change')).toBeHidden();

  await simulator.advanceTime(5 * DAY_MS);
  await postNotifications(simulator, 2);
  await simulator.advanceTime(9 * DAY_MS);
  await postNotifications(simulator, 1);
  await expect(app.getByTestId('report-change')).toHaveText('50% fewer');
});

test('the chart shows the busiest hour, then the tapped one', async ({
  app,
  simulator,
}) => {
  await postNotifications(simulator, 2);
  await simulator.advanceTime(9 * HOUR_MS);
  await postNotifications(simulator, 1);
  await app.getByTestId('open-reports').click();
  await expect(app.getByTestId('report-hour')).toHaveText('14:00 to 15:00 · 2');

  const chart = app.getByRole('img', {
    name: 'Notifications by hour: 2 at 14:00, 1 at 23:00',
  });
  const { width } = await chart.boundingBox();
  for (const [hour, expected] of [
    [23, '23:00 to 00:00 · 1'],
    [3, '03:00 to 04:00 · 0'],
  ]) {
    await chart.click({ position: { x: (width * (hour + 0.5)) / 24, y: 10 } });
    await expect(app.getByTestId('report-hour')).toHaveText(expected);
  }
});

test('bars share one scale when their counts differ in digits', async ({
  app,
  simulator,
}) => {
  const messages = Array.from({ length: 10 }, (_, index) => ({
    text: `Message ${index}`,
    senderName: 'Mira',
  }));
  await postNotifications(simulator, 101, { ...NEWS, messages });
  await postNotifications(simulator, 98, { ...SHOP, messages });
  await app.getByTestId('open-reports').click();
  const rows = app.getByTestId('report-app');
  await expect(rows).toContainText(['1,010', '980']);
  const getBarWidth = async index =>
    (await rows.nth(index).getByTestId('app-bar').boundingBox()).width;
  expect((await getBarWidth(1)) / (await getBarWidth(0))).toBeCloseTo(
    980 / 1010,
  );
});

test('a double tap on the suggestion collects one app, and Undo reverts it', async ({
  app,
  simulator,
}) => {
  await postNotifications(simulator, 7, NEWS);
  await postNotifications(simulator, 6, SHOP);
  await app.getByTestId('open-reports').click();
  const suggestion = app.getByTestId('report-suggestion');
  const rows = app.getByTestId('report-app');
  await expect(suggestion).toContainText('News interrupted you 7 times today');

  await app.getByTestId('report-period-7').click();
  await getButton(suggestion, 'Collect').dblclick();
  await expect(suggestion).toContainText('News is set to Collect');
  await expect(rows).toContainText(['Collect', 'Follow focus']);
  await getButton(app, 'Undo').click();
  await expect(rows).toContainText(['Follow focus', 'Follow focus']);
  await expect(suggestion).toContainText('News interrupted you 7 times today');

  await simulator.advanceTime(DAY_MS);
  await postNotifications(simulator, 1, NEWS);
  await expect(app.getByTestId('report-total')).toHaveText('14');
  await expect(suggestion).toBeHidden();
});

test('a work-profile app has its own line and rule', async ({
  app,
  simulator,
}) => {
  await postNotifications(simulator, 2, { ...NEWS, isWorkProfile: true });
  await postNotifications(simulator, 1, NEWS);
  await app.getByTestId('open-reports').click();
  const rows = app.getByTestId('report-app');
  await rows.first().click();
  await app.getByTestId('rule-example.news:work-allow').click();
  await getButton(app, 'Done').click();
  await expect(rows.first()).toHaveAccessibleName(
    'News (work), 2 notifications: 2 allowed, Allow',
  );
  await expect(rows.last()).toHaveAccessibleName(
    'News, 1 notification: 1 allowed, Follow focus',
  );
});

test('a full month lists ten apps, and its legend is one row at 320 dp', async ({
  app,
  openApp,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ seed: 'typical' });
  await app.getByTestId('open-reports').click();
  await app.getByTestId('report-period-30').click();
  await expect(app.getByTestId('report-app')).toHaveCount(10);
  const getTop = async action =>
    (await app.getByTestId(`report-${action}`).boundingBox()).y;
  expect(await getTop('allowed')).toBe(await getTop('collected'));
});

test('a rule sheet that closes at midnight stays closed in another period', async ({
  app,
  simulator,
}) => {
  await postNotifications(simulator, 1);
  await app.getByTestId('open-reports').click();
  await app.getByTestId('report-app').click();
  await expect(app.getByRole('dialog')).toBeVisible();
  await simulator.advanceTime(11 * HOUR_MS);
  await app.getByTestId('report-period-7').click();
  await expect(app.getByTestId('report-total')).toHaveText('1');
  await expect(app.getByRole('dialog')).toBeHidden();
});

test('without access, Reports give the reason and a way to grant it', async ({
  app,
  simulator,
}) => {
  await simulator.setAccessGranted(false);
  await app.getByTestId('open-reports').click();
  const notice = app.getByTestId('report-access');
  await expect(notice).toContainText('Notification access is off');
  await getButton(notice, 'Grant access').click();
  await simulator.setAccessGranted(true);
  await expect(notice).toBeHidden();
});
