import AxeBuilder from '@axe-core/playwright';
import { DAY_MS } from '../../src/domain/durations';
import { expect, getButton, test } from './support';

const getPanel = page => page.getByRole('complementary', { name: 'Simulator' });

const pressButton = (scope, name) => getButton(scope, name).click();

test.use({ viewport: { width: 1280, height: 720 } });

test('a first visit passes Onboarding and collects a post', async ({
  app,
  page,
  openApp,
  restartApp,
}) => {
  await openApp({ seed: null });
  await pressButton(app, 'Next');
  await pressButton(app, 'Next');
  await pressButton(app, 'Open notification access');
  await page.getByRole('switch', { name: 'Allow notification access' }).click();
  await page.getByTestId('system-back').click();
  await expect(app.getByTestId('unread-count')).toHaveText('24');

  await pressButton(getPanel(page), 'Email');
  await expect(page.getByTestId('status-bar-row')).toContainText('Dana Reyes');
  await app.getByTestId('focus-collect_all').click();
  await page.getByTestId('permission-granted').click();
  await expect(page.getByTestId('status-bar-row')).toHaveCount(0);
  await expect(page.getByTestId('local-notification-focus')).toBeVisible();

  await restartApp();
  await expect(app.getByTestId('unread-count')).toHaveText('25');
  await pressButton(getPanel(page), 'Stop');
  await expect(app.getByTestId('focus-off')).toBeChecked();
});

test('the phone survives a reload, and a seed resets it', async ({
  app,
  page,
  openApp,
  restartApp,
  simulator,
}) => {
  await openApp();
  await expect(page).toHaveURL('/');
  await simulator.setFault('listenerDisconnected', true);
  await simulator.advanceTime(DAY_MS);
  const payload = await simulator.postNotification({ text: 'Still here' });

  await restartApp();
  expect(await simulator.getActiveNotifications()).toEqual([payload]);
  expect(await simulator.getTime()).toBeGreaterThan(payload.postedAt);
  await expect(app.getByTestId('regrant-card')).toBeVisible();

  await pressButton(getPanel(page), 'Demo');
  await expect(app.getByTestId('unread-count')).toHaveText('24');
  await expect(app.getByTestId('regrant-card')).toHaveCount(0);
  expect(await simulator.getActiveNotifications()).toEqual([]);
  expect(await simulator.getTime()).toBeLessThan(payload.postedAt);
});

test('the time parameter sets the clock of a seed', async ({
  page,
  openApp,
  restartApp,
}) => {
  await openApp({ time: '2031-06-14T08:30' });
  await restartApp();

  await expect(getPanel(page)).toContainText(/Sat 14 Jun, 08:3\d/);
});

test('a custom post stays text, and opening it shows a notice', async ({
  app,
  page,
  openApp,
}) => {
  await openApp();
  await app.getByTestId('focus-collect_all').click();
  await app.getByTestId('tab-inbox').click();
  const panel = getPanel(page);

  await panel.getByText('Write your own').click();
  await panel.getByLabel('From').selectOption('Parcel');
  await panel.getByLabel('Body').fill('<b>Locker 9</b>');
  await pressButton(panel, 'Post it');
  await app.getByText('<b>Locker 9</b>').click();

  await expect(page.getByTestId('system-notice')).toHaveCSS(
    'pointer-events',
    'none',
  );
  await expect(panel).toContainText('Parcel opened at that notification');
});

test('the clock fires the digest and runs retention', async ({
  app,
  page,
  openApp,
}) => {
  await openApp({ seed: 'demo' });
  await app.getByTestId('open-settings').click();
  await app.getByRole('switch').click();

  await pressButton(getPanel(page), 'Jump to the digest at 18:00');
  await page.getByTestId('local-notification-digest').click();
  await expect(app.getByTestId('inbox-row').first()).toBeVisible();

  for (let weekCount = 0; weekCount < 5; weekCount += 1) {
    await pressButton(getPanel(page), '+1 week');
  }
  await expect(app.getByText('Nothing collected yet').last()).toBeVisible();
});

test('a burst of 500 posts shares a few saves of the phone', async ({
  page,
  openApp,
}) => {
  await openApp();

  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.saveCount = 0;
    Storage.prototype.setItem = function countSave(...args) {
      window.saveCount += 1;
      setItem.apply(this, args);
    };
    for (let index = 0; index < 500; index += 1) {
      window.simulator.postNotification({ text: `Post ${index}` });
    }
  });

  await expect(getPanel(page)).toContainText('And 492 older.');
  expect(await page.evaluate(() => window.saveCount)).toBeLessThan(5);
});

test('the platform switch shows the two-tab app', async ({
  app,
  page,
  openApp,
}) => {
  await openApp();

  await pressButton(getPanel(page), 'iOS');

  await expect(page).toHaveURL('/?platform=ios');
  await expect(app.getByTestId(/^tab-/)).toHaveText(['Meet Up', 'Restrooms']);
});

test('the phone fits the window, and fills a narrow one', async ({
  app,
  page,
  openApp,
}) => {
  await openApp();
  await expect(page.getByTestId('phone')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 320, height: 640 });
  await expect(getPanel(page)).toHaveCount(0);
  const toggle = page.getByRole('button', { name: 'Simulator' });
  const toggleBox = await toggle.boundingBox();
  const appBox = await app.boundingBox();
  expect(appBox).toMatchObject({ x: 0, width: 320, height: 640 - appBox.y });
  expect(toggleBox.y + toggleBox.height).toBeLessThanOrEqual(appBox.y);

  await toggle.click();
  await expect(getPanel(page)).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the ${colorScheme} panel passes axe`, async ({ page, openApp }) => {
    await page.emulateMedia({ colorScheme });
    await openApp();
    await pressButton(getPanel(page), 'Chat');
    await getPanel(page).getByText('Write your own').click();

    const builder = new AxeBuilder({ page }).include('.simulator-ui');

    expect((await builder.analyze()).violations).toEqual([]);
  });
}
