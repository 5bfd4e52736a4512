import { expect, getButton, test } from './support/notificationScreens';

async function openAccessSettings(app) {
  await getButton(app, 'Next').click();
  await expect(
    app.getByText('Sounds, vibration, calls and alarms are left'),
  ).toBeInViewport();
  await getButton(app, 'Next').click();
  await getButton(app, 'Open notification access').click();
}

test.beforeEach(({ openApp }) => openApp({ seed: null }));

test('a post collected after onboarding is in the Inbox after a restart', async ({
  app,
  restartApp,
  rows,
  simulator,
}) => {
  await simulator.setPermission('notifications', 'granted');
  await openAccessSettings(app);
  await simulator.setAccessGranted(true);
  await app.getByTestId('focus-collect_all').click();
  await simulator.postNotification({ title: 'First post', text: 'Hello' });
  expect(await simulator.getActiveNotifications()).toEqual([]);

  await restartApp();
  await app.getByTestId('tab-inbox').click();
  await expect(rows.filter({ hasText: 'First post' })).toBeInViewport();
});

test('returning without access explains restricted settings and offers a retry', async ({
  app,
  simulator,
}) => {
  const banner = app.getByTestId('access-retry-banner');
  await openAccessSettings(app);
  await expect(banner).toHaveCount(0);
  await simulator.setAccessGranted(false);
  await expect(banner).toContainText('Allow restricted settings');

  await getButton(banner, 'Try again').click();
  expect((await simulator.getPhoneState()).systemPage).toBe('access');
  await simulator.setAccessGranted(true);
  await expect(app.getByTestId('focus-off')).toBeChecked();
  await expect(app.getByTestId('regrant-card')).toHaveCount(0);
});

test('a grant completes onboarding before the listener connects', async ({
  app,
  simulator,
}) => {
  await simulator.setFault('listenerDisconnected', true);
  await openAccessSettings(app);
  await simulator.setAccessGranted(true);
  await expect(getButton(app, 'Reconnect')).toBeVisible();
});

test('a link is ignored, and "Not now" leads to Home with the red card', async ({
  app,
  simulator,
}) => {
  await expect(app.getByTestId('onboarding')).toBeVisible();
  await simulator.openLink('afterbell://inbox');
  await getButton(app, 'Not now').click();
  await expect(
    getButton(app.getByTestId('regrant-card'), 'Grant access'),
  ).toBeVisible();
});

test('the choices of the second panel apply to the first focus', async ({
  app,
  checkScreen,
  simulator,
}) => {
  await simulator.setPermission('notifications', 'granted');
  await checkScreen('onboarding-collection');
  await getButton(app, 'Next').click();
  await expect(app.getByText('Do Not Disturb')).toBeInViewport();
  await expect(app.getByTestId('allow-codes')).toBeChecked();
  await app.getByTestId('allow-reminders').click();
  await app.getByTestId('open-people-picker').click();
  await simulator.setPermission('contacts', 'granted');
  await app.getByRole('checkbox', { name: 'Mum' }).click();
  await app.getByRole('checkbox', { name: /^Dad/ }).click();
  await app.getByRole('checkbox', { name: /^Dad/ }).click();
  await app.getByRole('searchbox').pressSequentially('Leena\n');
  await expect(app.getByRole('checkbox').first()).toHaveText(/Leena/);
  await getButton(app, 'Done').click();
  await expect(app.getByTestId('open-people-picker')).toContainText(
    'Mum and Leena',
  );
  await checkScreen('onboarding-allowlist');
  await getButton(app, 'Next').click();
  await checkScreen('onboarding-access');
  await simulator.setAccessGranted(true);
  await app.getByTestId('focus-collect_all').click();

  for (const fields of [
    { key: 'person', category: 'msg', title: 'Mum', text: 'Call me' },
    { key: 'approval', title: 'Approve sign-in?' },
    { key: 'reminder', category: 'reminder', text: 'Water the plants' },
    { key: 'other', category: 'msg', title: 'Dad', text: 'Hi' },
  ]) {
    await simulator.postNotification(fields);
  }
  expect(await simulator.getActiveNotifications()).toMatchObject([
    { key: 'person' },
    { key: 'approval' },
  ]);
});

test('on a small phone, a short swipe shows the whole next panel, and Back the previous one', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.getByText('Clear your status bar').hover();
  await page.mouse.move(200, 200);
  await page.mouse.down();
  await page.mouse.move(164, 200, { steps: 4 });
  await page.mouse.up();
  await expect(app.getByRole('heading')).toHaveText(
    'What should still reach you?',
  );
  await expect(app.getByText('Do Not Disturb')).toBeInViewport({ ratio: 1 });
  await getButton(app, 'Back').click();
  await expect(app.getByRole('heading')).toHaveText('Clear your status bar');
});
