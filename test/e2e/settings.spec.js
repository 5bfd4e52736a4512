import { DAY_MS } from '../../src/domain/durations';
import { expect, getButton, test } from './support/notificationScreens';

test.beforeEach(async ({ app, simulator, startCollecting }) => {
  await startCollecting('home');
  await simulator.postNotification({ text: 'Hello' });
  await app.getByTestId('open-settings').click();
});

test('retention announces and deletes an old row, and Reports keep it', async ({
  app,
  simulator,
}) => {
  await simulator.advanceTime(2 * DAY_MS);
  await app.getByTestId('settings-retention').selectOption('1 day');
  await expect(app.getByText('1 notification older than that')).toBeVisible();

  await simulator.advanceTime(DAY_MS);
  await getButton(app, 'Back').click();
  await app.getByTestId('tab-inbox').click();
  await expect(app.getByText('Nothing collected yet')).toBeVisible();
  await app.getByTestId('tab-home').click();
  await app.getByTestId('open-reports').click();
  await app.getByTestId('report-period-7').click();
  await expect(app.getByTestId('report-total')).toHaveText('1');
});

test('the digest fires at the chosen time and opens the Inbox', async ({
  app,
  rows,
  simulator,
}) => {
  await app.getByTestId('settings-digest-time').selectOption('07:45');
  await app.getByTestId('settings-digest').click();
  await expect(app.getByTestId('settings-digest')).toBeChecked();
  const [{ firesAt }] = (await simulator.getOutputs()).scheduledNotifications;
  expect(
    new Date(firesAt).toLocaleTimeString('en-GB', {
      timeZone: 'Europe/Helsinki',
    }),
  ).toBe('07:45:00');

  await simulator.advanceTime(firesAt - (await simulator.getTime()));
  await simulator.pressNotification('digest');
  await expect(rows).toBeVisible();
});

test('the digest says why it is off, and is on once the permission is granted', async ({
  app,
  simulator,
}) => {
  await simulator.setPermission('notifications', 'blocked');
  await app.getByTestId('settings-digest').click();
  await expect(app.getByText('it cannot remind you')).toBeVisible();
  await expect(app.getByTestId('settings-digest')).not.toBeChecked();

  await getButton(app, 'Allow notifications').click();
  await simulator.setPermission('notifications', 'granted');
  await expect(app.getByTestId('settings-digest')).toBeChecked();
  await expect(app.getByText('it cannot remind you')).toBeHidden();
});

test('Keep off cancels a digest that waits for the permission', async ({
  app,
  simulator,
}) => {
  await simulator.setPermission('notifications', 'blocked');
  await app.getByTestId('settings-digest').click();
  await getButton(app, 'Keep off').click();
  await simulator.setPermission('notifications', 'granted');
  await expect(app.getByTestId('permission-notifications')).toContainText('On');
  await expect(app.getByTestId('settings-digest')).not.toBeChecked();
});

test('Fix reconnects the listener, and names the likely cause if it cannot', async ({
  app,
  simulator,
}) => {
  await simulator.setFault('rebind', true);
  await simulator.setFault('listenerDisconnected', true);
  await getButton(app, 'Fix Notification access').click();
  await expect(app.getByText('Autostart')).toBeVisible();

  await simulator.setFault('rebind', false);
  await getButton(app, 'Fix Notification access').click();
  await expect(app.getByTestId('permission-access')).toContainText('On');
  await expect(app.getByText('Autostart')).toBeHidden();
});

test('a permission shows its status and can be granted', async ({
  app,
  simulator,
}) => {
  const row = app.getByTestId('permission-contacts');
  await simulator.setPermission('contacts', 'denied');
  await expect(row).toContainText('For sorting your texts');
  await getButton(row, 'Allow Contacts').click();
  expect(await simulator.getPhoneState()).toMatchObject({
    requestedPermission: 'contacts',
  });
  await simulator.setPermission('contacts', 'granted');
  await expect(row).toContainText('On');
});

test('Delete all data asks first, then returns to Onboarding', async ({
  app,
  restartApp,
}) => {
  await getButton(app, 'Delete all data').click();
  await getButton(app, 'Cancel').click();
  await getButton(app, 'Delete all data').click();
  await getButton(app, 'Delete').click();
  await expect(getButton(app, 'Not now')).toBeVisible();

  await restartApp();
  await getButton(app, 'Not now').click();
  await expect(app.getByTestId('unread-count')).toHaveText('0');
  await expect(app.getByTestId('focus-off')).toBeChecked();
});
