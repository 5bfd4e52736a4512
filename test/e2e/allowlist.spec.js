import { expect, getButton, test } from './support/notificationScreens';

const CONTACTS = [
  { displayName: 'Mira', phoneNumbers: ['+44 7700 900109'] },
  { displayName: 'Noor Haddad', phoneNumbers: [] },
];

const getChips = app => app.getByRole('button', { name: /^Remove / });

const getActiveKeys = async simulator =>
  (await simulator.getActiveNotifications()).map(({ key }) => key);

test.beforeEach(async ({ app, simulator, startCollecting }) => {
  await startCollecting('home');
  await simulator.setContacts(CONTACTS);
  await app.getByTestId('open-rules').click();
  await app.getByTestId('open-allowlist').click();
});

test('a switch collects what it had let through, and survives a restart', async ({
  app,
  checkScreen,
  restartApp,
  simulator,
}) => {
  await checkScreen('allowlist-empty');
  await simulator.postNotification({
    key: 'code',
    text: 'Your login PIN is 4821',
  });
  await simulator.postNotification({
    key: 'reminder',
    category: 'reminder',
    text: '1 tablet',
  });
  expect(await getActiveKeys(simulator)).toEqual(['code', 'reminder']);

  await app.getByTestId('allow-codes').click();
  await expect.poll(() => getActiveKeys(simulator)).toEqual(['reminder']);
  await app.getByTestId('allow-reminders').click();
  await expect.poll(() => getActiveKeys(simulator)).toEqual([]);

  await restartApp();
  await app.getByTestId('open-rules').click();
  await expect(app.getByTestId('open-allowlist')).toContainText(
    'Only calls and alarms',
  );
});

test('allows picked contacts, typed people and words', async ({
  app,
  checkScreen,
  simulator,
}) => {
  await getButton(app, 'Pick from contacts').click();
  await app.getByRole('checkbox', { name: 'Noor Haddad' }).click();
  await checkScreen('people-picker');
  await getButton(app, 'Done').click();
  await app.getByTestId('allowlist-person-input').fill('Sanna, 07700 900109');
  await getButton(app, 'Add person').click();
  await app
    .getByTestId('allowlist-keyword-input')
    .pressSequentially('outage\n');
  await expect(getChips(app)).toHaveText([
    /Noor Haddad/,
    /Sanna/,
    /Mira/,
    'outage',
  ]);
  await checkScreen('allowlist-full');

  for (const title of ['Noor Haddad', 'Sanna Virta', 'Mira', 'Outage', 'Ben']) {
    await simulator.postNotification({
      key: title,
      category: 'msg',
      title,
      text: 'Hi',
    });
  }
  expect(await getActiveKeys(simulator)).toEqual([
    'Noor Haddad',
    'Sanna Virta',
    'Mira',
    'Outage',
  ]);
  await getButton(app, 'Back').click();
  await expect(app.getByTestId('open-allowlist')).toContainText(
    'Codes, reminders, 3 people and 1 word',
  );
});

test('a contact found by its local number merges with its typed name', async ({
  app,
}) => {
  await app.getByTestId('allowlist-person-input').pressSequentially('mira\n');
  await getButton(app, 'Pick from contacts').click();
  await app.getByRole('searchbox').fill('07700 900109');
  await app.getByRole('checkbox', { name: 'Mira' }).click();
  await getButton(app, 'Done').click();
  await expect(getChips(app)).toHaveText([/Mira/]);
});

test('without contacts access, the picker adds a typed number and offers access', async ({
  app,
  checkScreen,
  simulator,
}) => {
  await simulator.setPermission('contacts', 'blocked');
  await getButton(app, 'Pick from contacts').click();
  await checkScreen('people-picker-blocked');
  await app.getByRole('searchbox').fill('07700 900109');
  await getButton(app, 'Add and close').click();
  await expect(getChips(app)).toHaveText(['07700 900109']);

  await getButton(app, 'Allow contacts').click();
  await simulator.setPermission('contacts', 'granted');
  await expect(getChips(app)).toHaveText([/Mira/]);
});

test('a rejected word stays in the field, and leaving asks first', async ({
  app,
}) => {
  const input = app.getByTestId('allowlist-keyword-input');
  await input.pressSequentially('urgent\nURGENT\n');
  await expect(app.getByText('Already on your list')).toBeVisible();
  await getButton(app, 'Back').click();
  await getButton(app, 'Keep editing').click();
  await expect(input).toHaveValue('URGENT');
});

test('a double tap removes one word, and one Undo restores two removals', async ({
  app,
}) => {
  await app
    .getByTestId('allowlist-keyword-input')
    .pressSequentially('urgent, outage, asap\n');
  await getButton(app, 'Remove urgent').dblclick({ delay: 30 });
  await expect(getChips(app)).toHaveText(['outage', 'asap']);
  await getButton(app, 'Remove asap').click();
  await expect(getChips(app)).toHaveText(['outage']);
  await getButton(app, 'Undo').click();
  await expect(getChips(app)).toHaveCount(3);
});

test('the picker finds and removes a person who is not a contact', async ({
  app,
}) => {
  await app
    .getByTestId('allowlist-person-input')
    .pressSequentially('Leena and Omar\n');
  await getButton(app, 'Pick from contacts').click();
  await app.getByRole('searchbox').fill('leena');
  await app.getByRole('checkbox', { name: 'Leena' }).click();
  await getButton(app, 'Done').click();
  await expect(getChips(app)).toHaveText([/Omar/]);
});
