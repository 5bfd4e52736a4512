import { APPS } from '../../dev/data/apps';
import { DAY_MS } from '../../src/domain/durations';
import {
  expect,
  expectTitles,
  getButton,
  test,
} from './support/notificationScreens';

test('opening the app with access revoked offers to grant it', async ({
  app,
  openApp,
  restartApp,
  simulator,
}) => {
  const card = app.getByTestId('regrant-card');
  await openApp();
  await simulator.setAccessGranted(false);
  await restartApp();

  await getButton(card, 'Grant access').click();
  expect((await simulator.getPhoneState()).systemPage).toBe('access');
  await simulator.setAccessGranted(true);
  await expect(card).toHaveCount(0);
});

test('a disconnected listener shows the red card and catches up on reconnecting', async ({
  app,
  expectWarning,
  rows,
  simulator,
  startCollecting,
}) => {
  expectWarning('cancel failed');
  const card = app.getByTestId('regrant-card');
  await startCollecting('home');
  await simulator.setFault('cancel', true);
  await simulator.postNotification({ title: 'Stored' });
  await simulator.setFault('cancel', false);
  await simulator.setFault('listenerDisconnected', true);
  await simulator.postNotification({ title: 'Missed' });

  await expect(card).toContainText('disconnected');
  expect(await simulator.getActiveNotifications()).toHaveLength(2);

  await getButton(card, 'Reconnect').click();
  await expect(card).toHaveCount(0);
  await expect.poll(() => simulator.getActiveNotifications()).toEqual([]);
  await app.getByTestId('unread-count').click();
  await expectTitles(rows, ['Missed', 'Stored']);
});

test('a failed reconnect names battery restrictions and offers App info', async ({
  app,
  checkScreen,
  simulator,
  startCollecting,
}) => {
  const card = app.getByTestId('regrant-card');
  await startCollecting('home');
  await simulator.setFault('rebind', true);
  await simulator.setFault('listenerDisconnected', true);
  await expect(app.getByTestId('focus-status')).toContainText(
    'Nothing is being collected',
  );
  await expect(card).not.toContainText('Autostart');

  await getButton(card, 'Reconnect').click();
  await expect(card).toContainText(/Battery.*Autostart/);
  await checkScreen('reconnect-failed');
  await getButton(card, 'App info').click();
  expect((await simulator.getPhoneState()).systemPage).toBe('permissions');
});

test('the unread card names the contacts who wrote, and opens Texts', async ({
  app,
  simulator,
  startCollecting,
}) => {
  const contactsRow = app.getByTestId('unread-contacts');
  await startCollecting('home');
  await expect(app.getByTestId('unread-count')).toHaveText('0');
  await simulator.setContacts(
    ['Mum', 'Noor Haddad'].map(displayName => ({
      displayName,
      phoneNumbers: [],
    })),
  );
  await simulator.postNotification({
    conversationTitle: 'Family',
    isGroupConversation: true,
    messages: [{ senderName: 'Mum', text: 'Dinner at six' }],
  });
  await expect(contactsRow).toContainText('Mum wrote in a group');
  for (const title of ['Noor Haddad', 'Stranger', 'Mum']) {
    await simulator.postNotification({ category: 'msg', title, text: 'Hi' });
  }
  await expect(app.getByTestId('unread-count')).toHaveText('4');
  await expect(contactsRow).toContainText('Mum and Noor wrote to you');
  await contactsRow.click();
  await expect(app.getByRole('tab', { selected: true })).toContainText('Texts');
});

test('the fullest Home fits 390 × 844 without scrolling', async ({
  app,
  openApp,
  simulator,
}) => {
  await openApp({ seed: 'demo' });
  await simulator.postNotification({ text: 'In the status bar' });
  await app.getByTestId('focus-hide_all').click();
  await expect(app.getByTestId('focus-backfill')).toBeVisible();
  await expect(app.getByTestId('unread-contacts')).toBeVisible();
  await expect(app.getByTestId('top-senders')).toBeInViewport({ ratio: 1 });
});

test('top senders are the three busiest apps of the current day', async ({
  app,
  openApp,
  simulator,
}) => {
  const { chatter, files, parcel, postbox } = APPS;
  const card = app.getByTestId('top-senders');
  await openApp();
  for (const [index, sender] of [files, chatter, postbox, parcel].entries()) {
    for (let count = 0; count <= index; count += 1) {
      await simulator.postNotification({ ...sender, text: 'Hello' });
    }
  }
  await expect(card.getByRole('group')).toHaveText([
    'Parcel4',
    'Postbox3',
    'Chatter2',
  ]);
  await expect(app.getByTestId('open-reports')).toContainText('10 today');

  await simulator.advanceTime(2 * DAY_MS);
  await expect(card).toContainText('A quiet day so far');
});

test('links open their tab from a stack screen and leave the URL unchanged', async ({
  app,
  openApp,
  page,
  simulator,
}) => {
  const selectedTab = app.getByRole('tab', { selected: true });
  await openApp();
  await app.getByTestId('open-rules').click();
  await simulator.openLink('afterbell://unknown');
  await expect(getButton(app, 'Back')).toBeVisible();

  await simulator.openLink('afterbell://inbox');
  await expect(selectedTab).toHaveText('Inbox');
  await expect(page).toHaveURL('/');
  await simulator.openLink('afterbell://home');
  await expect(selectedTab).toHaveText('Home');
  await expect(app.getByTestId('tab-home')).toHaveCount(1);
});
