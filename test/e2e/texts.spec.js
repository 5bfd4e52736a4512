import { DEFAULT_SMS_APP } from '../../dev/data/apps';
import {
  expect,
  expectTitles,
  getButton,
  getUnreadMark,
  postMessages,
  swipeRow,
  test,
} from './support/notificationScreens';

const NOOR = { displayName: 'Noor Haddad', phoneNumbers: ['040 123 4567'] };

async function receiveTexts(simulator) {
  await simulator.setContacts([NOOR]);
  await simulator.postNotification({
    ...DEFAULT_SMS_APP,
    title: '+358 40 123 4567',
    text: 'School rang',
  });
  await simulator.postNotification({
    ...DEFAULT_SMS_APP,
    title: '+358 50 765 4321',
    text: 'Your bike is ready',
  });
}

const expectUnreadCounts = (app, contactCount, unknownCount) =>
  expect(app.getByRole('radio')).toHaveText([
    contactCount > 0 ? `Contacts · ${contactCount}` : 'Contacts',
    unknownCount > 0 ? `Unknown · ${unknownCount}` : 'Unknown',
  ]);

test('texts are sorted by saved number, and a new contact re-sorts them', async ({
  app,
  simulator,
  startCollecting,
}) => {
  await startCollecting('home');
  await receiveTexts(simulator);
  await simulator.postNotification({ title: 'Not a message' });
  await app.getByTestId('tab-texts').click();
  await expectUnreadCounts(app, 1, 1);
  await expect(app.getByTestId('text-row')).toHaveText([/School rang/]);
  await app.getByTestId('texts-unknown').click();
  await expect(app.getByTestId('text-row')).toHaveText([/Your bike is ready/]);

  await simulator.setContacts([
    NOOR,
    { displayName: 'Bike shop', phoneNumbers: ['0507654321'] },
  ]);
  await expectUnreadCounts(app, 2, 0);
  await simulator.postNotification({ ...DEFAULT_SMS_APP, text: 'No sender' });
  await expect(app.getByTestId('text-row')).toHaveText([/No sender/]);
});

test('without the permission every text is unknown until it is granted', async ({
  app,
  page,
  simulator,
  startCollecting,
}) => {
  await startCollecting('texts');
  await simulator.setPermission('contacts', 'denied');
  await receiveTexts(simulator);
  await expectUnreadCounts(app, 0, 2);
  await expect(app.getByTestId('text-row')).toHaveCount(2);
  await app.getByTestId('texts-contacts').click();
  await expect(app.getByTestId('text-row')).toHaveCount(0);
  await expect(app.getByText('No texts from contacts')).toHaveCount(0);

  await getButton(app, 'Allow contacts').click();
  await page.getByTestId('permission-granted').click();
  await expectUnreadCounts(app, 1, 1);
  await expect(app.getByTestId('contacts-banner')).toHaveCount(0);
});

test('a blocked permission leads to system settings', async ({
  app,
  simulator,
  startCollecting,
}) => {
  await startCollecting('texts');
  await simulator.setPermission('contacts', 'blocked');
  await getButton(app, 'Allow contacts').click();
  await expect
    .poll(async () => (await simulator.getPhoneState()).systemPage)
    .toBe('permissions');

  await simulator.setForeground(true);
  await expect(getButton(app, 'Open settings')).toBeVisible();
});

test('a text opens its thread, is marked unread and read, and is deleted with Undo', async ({
  app,
  page,
  simulator,
  startCollecting,
}) => {
  const row = app.getByTestId('text-row');
  await startCollecting('texts');
  await receiveTexts(simulator);
  await row.click();
  await expect(getUnreadMark(row)).toHaveCount(0);
  await swipeRow(row, 'right');
  await expect(getUnreadMark(row)).toHaveCount(1);

  await row.hover();
  await page.mouse.down();
  await expect(app.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await getButton(app, 'Mark read').click();
  await expect(app.getByRole('dialog')).toHaveCount(0);
  await expect(getUnreadMark(row)).toHaveCount(0);

  await swipeRow(row, 'left');
  await expect(row).toHaveCount(0);
  await getButton(app, 'Undo').click();
  await expect(row).toBeInViewport({ ratio: 1 });
  expect((await simulator.getOutputs()).openedSources).toMatchObject([
    { result: 'thread' },
  ]);
});

test('"Mark all read" covers only the selected segment', async ({
  app,
  simulator,
  startCollecting,
}) => {
  await startCollecting('texts');
  await receiveTexts(simulator);
  await simulator.postNotification({ title: 'Not a message' });
  await app.getByTestId('texts-mark-all-read').click();
  await expect(app.getByTestId('tab-inbox')).toHaveAccessibleName(
    'Inbox, 2 unread',
  );
  await expectUnreadCounts(app, 0, 1);
});

test('the empty state sets the SMS app to Collect in one tap', async ({
  app,
  openApp,
  simulator,
}) => {
  await openApp();
  await app.getByTestId('tab-texts').click();
  await expect(app.getByText('Only collected messages appear')).toBeVisible();
  await getButton(app, 'Set Messages to Collect').click();
  await expect(app.getByText('Messages is set to Collect')).toBeVisible();

  await receiveTexts(simulator);
  await expectUnreadCounts(app, 1, 1);
});

test('the empty state follows the focus mode', async ({
  app,
  startCollecting,
}) => {
  await startCollecting('texts');
  await expect(app.getByText('Collect All is on, so new texts')).toBeVisible();
  await expect(app.getByText('Turn on Collect All')).toHaveCount(0);
});

test('one-to-one chats come before group chats, and a stranger does not move a group', async ({
  app,
  checkScreen,
  simulator,
  startCollecting,
}) => {
  const rows = app.getByTestId('text-row');
  await startCollecting('texts');
  await simulator.setContacts([NOOR]);
  await postMessages(simulator, 'Noor Haddad', ['School rang'], {
    isWorkProfile: true,
  });
  for (const senderName of ['Noor Haddad', 'Stranger']) {
    await simulator.postNotification({
      key: 'parents',
      conversationTitle: 'Parents',
      messages: [{ senderName, text: 'Hello' }],
    });
  }

  await expectUnreadCounts(app, 2, 0);
  await expectTitles(
    rows.or(app.getByRole('heading', { name: 'Group chats' })),
    ['Noor Haddad', 'GROUP CHATS', 'Parents'],
  );
  await expect(rows.filter({ hasText: 'Parents' })).toContainText(
    'Noor Haddad: HelloStranger: Hello',
  );
  await checkScreen('texts-groups');
});

test('entering from Home selects Contacts', async ({
  app,
  simulator,
  startCollecting,
}) => {
  await startCollecting('texts');
  await simulator.setContacts([NOOR]);
  await postMessages(simulator, 'Noor Haddad', ['School rang']);
  await app.getByTestId('texts-unknown').click();
  await app.getByTestId('tab-home').click();
  await app.getByText('wrote to you').click();
  await expect(app.getByTestId('text-row')).toContainText('School rang');
});
