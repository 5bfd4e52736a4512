import { APPS } from '../../dev/data/apps';
import { advanceTo } from './support/advanceTo';
import { expect, getButton, test } from './support/notificationScreens';

const WORKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

const getDay = (scope, name) => scope.getByRole('checkbox', { name });

test('a whole scheduled day runs by itself', async ({
  app,
  openApp,
  page,
  restartApp,
  rows,
  simulator,
}) => {
  const { chatter, postbox } = APPS;
  const status = app.getByTestId('focus-status');
  const getAlertBodies = async () =>
    (await simulator.getOutputs()).alerts.map(({ body }) => body);
  await openApp({ time: '2027-01-11T08:00' });
  await app.getByTestId('open-schedules').click();
  await app.getByTestId('schedule-switch-work').click();
  await app.getByTestId('schedule-switch-sleep').click();
  await getButton(app, 'Back').click();
  await expect(app.getByTestId('open-schedules')).toContainText('2 on');
  await expect(status).toContainText('Work starts at 09:00');

  await test.step('Work starts with the app closed', async () => {
    await simulator.postNotification({ ...postbox, title: 'Agenda' });
    await simulator.setForeground(false);
    await advanceTo(page, '2027-01-11T10:00');
    await simulator.postNotification({ ...chatter, title: 'Lunch?' });
    expect(await simulator.getActiveNotifications()).toEqual([]);
    await restartApp();
    await expect(status).toHaveText('Collecting · Work2 hleft, until 12:00');
  });

  await test.step('one notification opens what is waiting', async () => {
    await simulator.setForeground(false);
    await advanceTo(page, '2027-01-11T13:00');
    expect(await getAlertBodies()).toEqual([
      '2 unread from Chatter and Postbox',
    ]);
    await simulator.setForeground(true);
    await expect(app.getByTestId('focus-summary')).toHaveText(
      'Focus ended 12:00 · 3 h',
    );
    await simulator.pressNotification('focus-ended');
    await expect(rows).toHaveCount(2);
    await app.getByTestId(`inbox-done-${chatter.packageName}`).click();
    await expect(rows).toHaveCount(1);
    await getButton(app, 'Mark all read').click();
    await expect(app.getByTestId('inbox-caught-up')).toBeVisible();
    await app.getByTestId('tab-home').click();
    await expect(status).toContainText('Sleep starts at 22:30');
  });

  await test.step('Sleep collects across midnight', async () => {
    await advanceTo(page, '2027-01-12T01:00');
    await expect(status).toHaveText('Collecting · Sleep6 hleft, until 07:00');
    await simulator.postNotification({ ...chatter, title: 'Awake?' });
    await advanceTo(page, '2027-01-12T08:00');
    await expect(status).toContainText('Work starts at 09:00');
    expect((await getAlertBodies()).slice(1)).toEqual([
      '1 unread from Chatter',
    ]);
  });
});

test('the editor names each error, and saves an overnight schedule', async ({
  app,
  openApp,
  restartApp,
  simulator,
}) => {
  const editor = app.getByTestId('schedule-editor');
  await openApp();
  await app.getByTestId('open-schedules').click();
  await app.getByTestId('schedule-add').click();
  for (const name of WORKDAYS) {
    await getDay(editor, name).click();
  }
  await editor.getByLabel('End', { exact: true }).fill('14:00');
  await app.getByTestId('schedule-save').click();
  await expect(editor.getByRole('alert')).toHaveText([
    'Give the schedule a name.',
    'Choose at least one day.',
    'The end must be different from the start.',
  ]);

  await editor.getByLabel('Name').fill(' Night shift ');
  await getDay(editor, 'Saturday').click();
  await editor.getByLabel('Start', { exact: true }).fill('21:00');
  await expect(editor).toContainText('Lasts 17 h and ends the next day');
  await app.getByTestId('schedule-save').dblclick();
  await expect(app.getByText('21:00 to 14:00 the next day')).toHaveCount(1);
  await simulator.advanceTime(0);
  await restartApp();
  await expect(app.getByTestId('focus-status')).toContainText(
    'Night shift starts Saturday at 21:00',
  );
});

test('leaving the editor asks before it discards a change', async ({
  app,
  openApp,
}) => {
  await openApp();
  await app.getByTestId('open-schedules').click();
  await app.getByTestId('schedule-edit-work').click();
  await app.getByLabel('Name').fill('Office');
  await getButton(app, 'Back').click();
  await getButton(app, 'Keep editing').click();
  await expect(app.getByLabel('Name')).toHaveValue('Office');
  await getButton(app, 'Back').click();
  await getButton(app, 'Discard').click();
  await expect(app.getByRole('switch', { name: 'Work' })).toBeVisible();
});

test('a card changes its days, and keeps the last one', async ({
  app,
  openApp,
}) => {
  const card = app.getByTestId('schedule-work');
  await openApp();
  await app.getByTestId('open-schedules').click();
  for (const name of WORKDAYS) {
    await getDay(card, name).click();
  }
  await expect(card.getByRole('checkbox', { checked: true })).toHaveText(['F']);
  await expect(card.getByRole('alert')).toHaveText('Choose at least one day.');
  await getDay(card, 'Sunday').click();
  await expect(card.getByRole('alert')).toHaveCount(0);
});

test('Undo restores a deleted schedule', async ({ app, openApp }) => {
  await openApp();
  await app.getByTestId('open-schedules').click();
  await app.getByTestId('schedule-switch-work').click();
  await app.getByTestId('schedule-edit-work').click();
  await app.getByTestId('schedule-delete').click();
  await expect(app.getByRole('switch')).toHaveCount(1);
  await getButton(app, 'Undo').click();
  await expect(app.getByTestId('schedule-switch-work')).toBeChecked();
});

for (const [colorScheme, width] of [
  ['dark', 320],
  ['light', 430],
]) {
  test.describe(`${colorScheme}, ${width} dp`, () => {
    test.use({ colorScheme, viewport: { width, height: 760 } });

    test('the list and the editor pass axe, and a day is a 44 dp target', async ({
      app,
      checkScreen,
      openApp,
    }) => {
      await openApp();
      await app.getByTestId('open-schedules').click();
      await app.getByTestId('schedule-switch-work').click();
      await checkScreen('schedules');
      const card = app.getByTestId('schedule-work');
      const dayBox = await getDay(card, 'Sunday').boundingBox();
      expect(Math.min(dayBox.width, dayBox.height)).toBeGreaterThanOrEqual(44);
      await app.getByTestId('schedule-edit-sleep').click();
      await app.getByLabel('End', { exact: true }).fill('22:30');
      await checkScreen('schedule-editor');
    });
  });
}
