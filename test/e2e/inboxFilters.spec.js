import { APPS } from '../../dev/data/apps';
import { DAY_MS } from '../../src/domain/durations';
import {
  createNumberedTexts,
  expect,
  expectTitles,
  getButton,
  getUnreadMark,
  postMessages,
  postTitles,
  swipeRow,
  test,
} from './support/notificationScreens';

const getChip = (app, name) => app.getByRole('radio', { name });

test.beforeEach(({ startCollecting }) => startCollecting('inbox'));

test('search takes words in any order, an app name and a spaced number', async ({
  app,
  rows,
  simulator,
}) => {
  await postMessages(simulator, 'Mira', ['Found your gloves in my bag']);
  await simulator.postNotification({
    title: 'Élodie',
    text: '+358 40 555 0101',
  });
  for (const [query, expectedTitle, expectedMatches] of [
    ['mira gloves', 'Mira', ['Mira', 'gloves']],
    ['5550101', 'Élodie', ['555 0101']],
    ['bag gloves', 'Mira', ['gloves', 'bag']],
    [' ELODIE ', 'Élodie', ['Élodie']],
    ['chatter', 'Mira', ['Chatter']],
  ]) {
    await app.getByTestId('inbox-search').fill(query);
    await expect(rows.getByTestId('search-match')).toHaveText(expectedMatches);
    await expectTitles(rows, [expectedTitle]);
  }
});

test('every matching message shows with its date, and deleting spares the others', async ({
  app,
  checkScreen,
  rows,
  simulator,
}) => {
  const otherTexts = createNumberedTexts('Line', 24);
  await postMessages(simulator, 'Mira', ['New address', ...otherTexts]);
  await simulator.advanceTime(3 * DAY_MS);
  for (let postIndex = 0; postIndex < 6; postIndex += 1) {
    await postMessages(simulator, 'Mira', ['Hello', ...otherTexts]);
  }
  await postMessages(simulator, 'Mira', ['Which address?', ...otherTexts]);

  await app.getByTestId('inbox-search').fill('address');
  await expect(rows).toHaveText([
    /Which address\?Today, 14:\d\dNew address7 Jan, 14:\d\d$/,
  ]);
  await expect(app.getByTestId('inbox-group')).toHaveText('Chatter2 matches');
  await checkScreen('search');

  await swipeRow(rows, 'left');
  await expect(app.getByText('No matches')).toBeVisible();
  await expect(
    app.getByText('Only collected notifications are searched.'),
  ).toBeVisible();
  await checkScreen('no-matches');
  await getButton(app, 'Clear filters').click();
  await expect(getButton(rows, '198 new')).toBeVisible();
});

test('a match past the second line is visible', async ({
  app,
  rows,
  simulator,
}) => {
  const bigText = `${'The seminar starts at ten as usual.\n'.repeat(
    4,
  )}Room 412`;
  await simulator.postNotification({ title: 'Dana', bigText });
  await app.getByTestId('inbox-search').fill('412');
  await expect(rows.getByTestId('search-match')).toBeInViewport({ ratio: 1 });
});

test('the app, unread and text filters combine', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['Invoice 2', 'Invoice 3', 'Lunch', 'Invoice 4']);
  await postTitles(simulator, ['Invoice 1'], APPS.parcel);
  await rows.filter({ hasText: 'Invoice 4' }).click();
  await expect(app.getByRole('radio')).toHaveText(['Postbox3', 'Parcel1']);

  await getChip(app, 'Postbox').click();
  await expectTitles(rows, ['Lunch', 'Invoice 3', 'Invoice 2', 'Invoice 4']);
  await app.getByRole('checkbox', { name: 'Unread only' }).click();
  await app.getByTestId('inbox-search').fill('invoice');
  await expectTitles(rows, ['Invoice 3', 'Invoice 2']);

  await app.getByTestId('inbox-search').fill('invoice 1');
  await getButton(app, 'Clear filters').click();
  await expectTitles(rows, ['Invoice 1', 'Lunch', 'Invoice 3', 'Invoice 2']);
});

test('"Mark all read" covers only the filtered app, and Undo only what was unread', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['Delivered'], APPS.parcel);
  await postTitles(simulator, ['Lease', 'Lunch']);
  await rows.filter({ hasText: 'Lunch' }).click();
  await getChip(app, 'Postbox').click();
  await app.getByTestId('inbox-mark-all-read').click();
  await expect(app.getByRole('radio')).toHaveText(['Postbox', 'Parcel1']);

  await getButton(app, 'Undo').click();
  await expect(getUnreadMark(rows)).toHaveCount(1);
  await expect(getUnreadMark(rows.filter({ hasText: 'Lease' }))).toBeVisible();
});

test('deleting the last row of the filtered app returns to all apps', async ({
  app,
  rows,
  simulator,
}) => {
  await postTitles(simulator, ['Delivered'], APPS.parcel);
  await postTitles(simulator, ['Lease']);
  await getChip(app, 'Parcel').click();
  await expectTitles(rows, ['Delivered']);

  await swipeRow(rows, 'left');
  await expectTitles(rows, ['Lease']);
  await expect(rows).toBeInViewport({ ratio: 1 });
});

test('entering from Home or a link clears the search and closes a menu', async ({
  app,
  rows,
  simulator,
}) => {
  const searchField = app.getByTestId('inbox-search');
  await postTitles(simulator, ['Lease', 'Lunch']);
  await searchField.fill('nothing');
  await app.getByTestId('tab-home').click();
  await app.getByTestId('unread-count').click();
  await expectTitles(rows, ['Lunch', 'Lease']);

  await searchField.fill('lease');
  await expectTitles(rows, ['Lease']);
  await getButton(app, 'Menu for Lease').click();
  await simulator.openLink('afterbell://inbox');
  await expect(app.getByRole('dialog')).toHaveCount(0);
  await expect(searchField).toHaveValue('');
  await expectTitles(rows, ['Lunch', 'Lease']);
});
