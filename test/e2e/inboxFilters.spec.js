import { APPS } from '../../dev/data/apps';
import { SECOND_MS } from '../../src/domain/durations';
import {
  expect,
  expectTitles,
  getButton,
  swipeRow,
  test,
} from './support/notificationScreens';

test.beforeEach(({ startCollecting }) => startCollecting('inbox'));

test('a match in an earlier message is shown without expanding', async ({
  app,
  rows,
  simulator,
}) => {
  const chat = { ...APPS.chatter, key: 'chat-7', title: 'Mira' };
  const { messages } = await simulator.postNotification({
    ...chat,
    messages: [{ text: 'Gate changed to B4' }],
  });
  await simulator.advanceTime(40 * SECOND_MS);
  await simulator.postNotification({
    ...chat,
    messages: [...messages, { text: 'See you' }],
  });
  await expect(rows).toHaveText([/See you1 earlier$/]);

  await app.getByTestId('inbox-search').fill('b4');
  await expect(rows).toContainText('Gate changed to B4');
  await expect(rows.getByTestId('search-match')).toHaveText('B4');
});

test('a long text expands, and a match past its second line is visible', async ({
  app,
  rows,
  simulator,
}) => {
  const bigText = [
    'The seminar on Thursday starts at ten as usual.',
    'Bring the signed form and a printed draft.',
    'We have moved to room 412.',
  ].join('\n');
  const isClipped = () =>
    rows
      .getByText(bigText)
      .evaluate(element => element.scrollHeight > element.clientHeight);
  await simulator.postNotification({
    title: 'Dana',
    text: 'Thursday',
    bigText,
  });
  await expect.poll(isClipped).toBe(true);
  await getButton(rows, 'Show all').click();
  await expect.poll(isClipped).toBe(false);
  await getButton(rows, 'Show less').click();

  await app.getByTestId('inbox-search').fill('412');
  await expect(rows.getByTestId('search-match')).toBeInViewport({ ratio: 1 });
});

test('search ignores case, accents and outer spaces, and is not a pattern', async ({
  app,
  rows,
  simulator,
}) => {
  await simulator.postNotification({ title: 'Élodie', text: '50% paid' });
  await simulator.postNotification({ title: 'Ben', text: '500 paid' });
  for (const [query, expectedMatch] of [
    ['élodie', 'Élodie'],
    ['50%', '50%'],
    [' ELODIE ', 'Élodie'],
  ]) {
    await app.getByTestId('inbox-search').fill(query);
    await expect(rows.getByTestId('search-match')).toHaveText(expectedMatch);
    await expectTitles(rows, ['Élodie']);
  }
});

test('the app, unread and text filters combine', async ({
  app,
  rows,
  simulator,
}) => {
  await simulator.postNotification({ ...APPS.parcel, title: 'Invoice 1' });
  for (const title of ['Invoice 2', 'Invoice 3', 'Lunch', 'Invoice 4']) {
    await simulator.postNotification({ ...APPS.postbox, title });
  }
  await rows.filter({ hasText: 'Invoice 4' }).click();

  await app.getByRole('radio', { name: 'Postbox' }).click();
  await expectTitles(rows, ['Invoice 4', 'Lunch', 'Invoice 3', 'Invoice 2']);
  await app.getByRole('checkbox', { name: 'Unread only' }).click();
  await app.getByTestId('inbox-search').fill('invoice');
  await expectTitles(rows, ['Invoice 3', 'Invoice 2']);

  await app.getByTestId('inbox-search').fill('invoice 1');
  await expect(app.getByText('No matches')).toBeVisible();
  await getButton(app, 'Clear filters').click();
  await expectTitles(rows, ['Invoice 4', 'Lunch', 'Invoice 3', 'Invoice 1']);
});

test('deleting the last row of the filtered app returns to all apps', async ({
  app,
  rows,
  simulator,
}) => {
  await simulator.postNotification({ ...APPS.parcel, title: 'Delivered' });
  await simulator.postNotification({ ...APPS.postbox, title: 'Lease' });
  await app.getByRole('radio', { name: 'Parcel' }).click();
  await expectTitles(rows, ['Delivered']);

  await swipeRow(rows, 'left');
  await expectTitles(rows, ['Lease']);
  await expect(rows).toBeInViewport({ ratio: 1 });
  await expect(app.getByRole('radio', { name: 'All apps' })).toBeChecked();
});
