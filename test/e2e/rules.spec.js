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

  await app.getByRole('searchbox', { name: 'Search apps' }).fill(' CAFE ');
  await expect(app.getByTestId('rule-row')).toHaveText([
    /Café Mail1 this week/,
  ]);
  await simulator.uninstallApp(MAIL.packageName);
  await expect(app.getByText('No matching app')).toBeVisible();
});

test.describe('Always let through', () => {
  test.beforeEach(async ({ app, startCollecting }) => {
    await startCollecting('home');
    await app.getByTestId('open-rules').click();
    await app.getByTestId('open-allowlist').click();
  });

  test('allows a picked contact, a typed number and words', async ({
    app,
    simulator,
  }) => {
    await simulator.setContacts([
      { displayName: 'Noor Haddad', phoneNumbers: [] },
    ]);
    await getButton(app, 'Pick from contacts').click();
    await getButton(app, 'Noor Haddad').click();
    await app.getByTestId('allowlist-person-input').fill('040 123 4567');
    await getButton(app, 'Add person').click();
    await app
      .getByTestId('allowlist-keyword-input')
      .pressSequentially('outage\n');
    await app
      .getByRole('button', { name: 'Let sign-in codes through' })
      .click();

    for (const fields of [
      { key: 'name', category: 'msg', title: 'Noor Haddad', text: 'Hi' },
      { key: 'number', category: 'msg', title: '+358401234567', text: 'Hi' },
      { key: 'word', text: 'OUTAGE in billing' },
      { key: 'code', text: 'Your code is 1234' },
      { key: 'other', text: 'Lunch?' },
    ]) {
      await simulator.postNotification(fields);
    }
    const active = await simulator.getActiveNotifications();
    expect(active.map(({ key }) => key)).toEqual([
      'name',
      'number',
      'word',
      'code',
    ]);
    await getButton(app, 'Back').click();
    await expect(app.getByTestId('open-allowlist')).toContainText(
      '2 people, 6 words',
    );
  });

  test('keeps a rejected word in the field, and undoes a removal', async ({
    app,
  }) => {
    const input = app.getByTestId('allowlist-keyword-input');
    await input.pressSequentially('urgent\nURGENT\n');
    await expect(app.getByText('Already on your list')).toBeVisible();
    await expect(input).toHaveValue('URGENT');

    await getButton(app, 'Remove urgent').click();
    await expect(getButton(app, 'Remove urgent')).toBeHidden();
    await getButton(app, 'Undo').click();
    await expect(getButton(app, 'Remove urgent')).toBeVisible();
  });
});
