import { APPS } from '../../dev/data/apps';
import { expect, getButton, test } from './support/notificationScreens';

const MAIL = {
  packageName: 'example.mail',
  appLabel: 'Café Mail',
  text: 'First',
};

test('a rule overrides focus and survives a restart', async ({
  app,
  openApp,
  restartApp,
  rows,
  simulator,
}) => {
  await openApp();
  await simulator.postNotification(MAIL);
  await app.getByTestId('open-rules').click();
  await app.getByTestId('rule-example.mail-allow').click();
  await getButton(app, 'Back').click();
  await app.getByTestId('focus-collect_all').click();
  await simulator.postNotification({ ...MAIL, text: 'Second' });
  expect(await simulator.getActiveNotifications()).toHaveLength(2);
  await expect(app.getByTestId('unread-count')).toHaveText('0');

  await restartApp();
  await app.getByTestId('focus-off').click();
  await app.getByTestId('open-rules').click();
  await expect(app.getByTestId('rule-example.mail-allow')).toBeChecked();
  await app.getByTestId('rule-example.mail-collect').click();
  await simulator.postNotification({ ...MAIL, text: 'Third' });
  await getButton(app, 'Back').click();
  await app.getByTestId('tab-inbox').click();
  await expect(rows).toHaveCount(3);
  expect(await simulator.getActiveNotifications()).toEqual([]);
});

test('Rules lists and searches the installed apps that have posted', async ({
  app,
  openApp,
  simulator,
}) => {
  await openApp();
  await app.getByTestId('open-rules').click();
  await expect(app.getByText('No apps yet')).toBeVisible();
  await simulator.postNotification(MAIL);
  await simulator.postNotification({ text: 'Hello' });
  await expect(app.getByTestId('rule-row')).toHaveCount(2);

  await app
    .getByRole('searchbox', { name: 'Search all apps' })
    .fill(' mail CAFE ');
  await expect(app.getByTestId('rule-row')).toHaveText([
    /Café Mail1 this week/,
  ]);
  await simulator.uninstallApp(MAIL.packageName);
  await expect(app.getByText('No matching app')).toBeVisible();
});

test('search sets the rule of an app that has never posted', async ({
  app,
  checkScreen,
  simulator,
  startCollecting,
}) => {
  await startCollecting('home');
  await app.getByTestId('open-rules').click();
  await checkScreen('rules-empty');
  await app.getByRole('searchbox').fill('authent');
  await app.getByRole('radio', { name: 'Allow' }).click();
  await checkScreen('rules-search');
  await getButton(app, 'Clear search').click();
  await expect(app.getByRole('radio', { name: 'Allow' })).toBeChecked();

  await simulator.postNotification({ ...APPS.authenticator, text: 'Open' });
  expect(await simulator.getActiveNotifications()).toHaveLength(1);
});

test('a work-profile app has its own row, count and rule', async ({
  app,
  checkScreen,
  openApp,
  simulator,
}) => {
  await openApp();
  await simulator.postNotification(MAIL);
  await simulator.postNotification({ ...MAIL, isWorkProfile: true });
  await simulator.postNotification({ ...MAIL, isWorkProfile: true });
  await app.getByTestId('open-rules').click();
  await expect(app.getByTestId('rule-row')).toHaveText([
    /Café Mail1 this week/,
    /Café Mail \(work\)2 this week/,
  ]);

  await app.getByTestId('rule-example.mail-allow').click();
  await expect(app.getByTestId('rule-example.mail:work-allow')).toBeChecked();
  await app.getByTestId('rule-example.mail:work-collect').click();
  await expect(app.getByTestId('rule-example.mail-allow')).toBeChecked();
  await expect
    .poll(() => simulator.getActiveNotifications())
    .toMatchObject([{ isWorkProfile: false }]);
  await checkScreen('rules-work-profile');
});
