import { APPS } from '../../dev/data/apps';
import {
  createNumberedTexts,
  expect,
  expectTitles,
  getButton,
  getUnreadMark,
  postMessages,
  postTitles,
  scrollDownTo,
  swipeRow,
  test,
} from './support/notificationScreens';

const postNumberedRows = (page, rowCount) =>
  page.evaluate(
    length =>
      Promise.all(
        Array.from({ length }, (_, index) =>
          window.simulator.postNotification({
            key: `row-${index}`,
            title: `Row ${index}.`,
            category: 'msg',
            text: 'Text',
          }),
        ),
      ),
    rowCount,
  );

test.use({ hasTouch: true });
test.beforeEach(({ startCollecting }) => startCollecting('inbox'));

test('new records do not move a scrolled list and are one tap away', async ({
  app,
  page,
  rows,
  simulator,
}) => {
  await postNumberedRows(page, 30);
  await getButton(app, 'Show 24 more').click();
  const row = rows.filter({ hasText: 'Row 12.' });
  await scrollDownTo(row);
  const expectedBox = await row.boundingBox();

  await simulator.postNotification({ title: 'Same app' });
  await simulator.postNotification({
    key: 'row-13',
    title: 'Row 13.',
    category: 'msg',
    text: 'A long reply. '.repeat(9),
  });
  await simulator.postNotification({ ...APPS.parcel, title: 'Other app' });
  await expect(getButton(app, '3 just arrived')).toBeVisible();
  await expect(rows.filter({ hasText: 'Row 13.' })).toContainText('Updated');
  expect(await row.boundingBox()).toEqual(expectedBox);

  await getButton(app, '3 just arrived').click();
  await expect(rows.filter({ hasText: 'Other app' })).toBeInViewport();
  await expect(rows.filter({ hasText: 'A long reply.' })).toBeInViewport();
});

test('a new record is deferred until the touch ends', async ({
  app,
  page,
  rows,
  simulator,
}) => {
  await simulator.postNotification({ title: 'Earlier' });
  await expectTitles(rows, ['Earlier']);
  const devtools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x: 200, y: 600 }]);
  await simulator.postNotification({ title: 'Later' });
  await expect(getButton(app, '1 just arrived')).toBeVisible();
  await expectTitles(rows, ['Earlier']);

  await dispatchTouch('touchEnd', []);
  await expectTitles(rows, ['Later', 'Earlier']);
});

test('a long result list mounts few rows, and counts only matching deferred ones', async ({
  app,
  page,
  rows,
  simulator,
}) => {
  await postNumberedRows(page, 100);
  await app.getByTestId('inbox-search').fill('row');
  await scrollDownTo(rows.filter({ hasText: 'Row 0.' }));
  expect(await rows.count()).toBeLessThan(60);

  await postTitles(simulator, ['Other', 'Another', 'Row in Postbox']);
  await postTitles(simulator, ['Row in Parcel'], APPS.parcel);
  await expect(getButton(app, '2 just arrived')).toBeVisible();

  await app.getByTestId('inbox-search').fill('text');
  await expect(rows.filter({ hasText: 'Row 99.' })).toBeInViewport();
});

test.describe('with a deferred message for a visible chat', () => {
  test.beforeEach(async ({ app, page, rows, simulator }) => {
    await postNumberedRows(page, 9);
    await postMessages(simulator, 'Mira', ['Drawn']);
    await postMessages(simulator, 'Omar', ['One', 'Two', 'Three']);
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 60);
    await expect(app.getByTestId('inbox-search')).not.toBeInViewport();
    await rows.filter({ hasText: 'Mira' }).hover();
    await postMessages(simulator, 'Mira', ['Deferred']);
    await expect(getButton(app, '1 just arrived')).toBeVisible();
  });

  for (const direction of ['left', 'right']) {
    test(`a swipe to the ${direction} leaves it unread`, async ({
      app,
      rows,
    }) => {
      const row = rows.filter({ hasText: 'Mira' });
      await swipeRow(row, direction);
      await expect(getUnreadMark(row)).toHaveCount(0);
      await getButton(app, '1 just arrived').click();
      await expect(row).toHaveText(/nowDeferred$/);
      await expect(getUnreadMark(row)).toBeVisible();
    });
  }

  test('"Mark all read" leaves it unread and shows it', async ({
    app,
    rows,
  }) => {
    await app.getByTestId('inbox-mark-all-read').click();
    await expect(rows).toHaveText([/nowDeferred$/]);
    await expect(app.getByTestId('inbox-caught-up')).toHaveCount(0);
  });
});

test('collapsing a long chat from its end keeps its row in view', async ({
  page,
  rows,
  simulator,
}) => {
  await postNumberedRows(page, 6);
  for (const title of ['Ben', 'Omar', 'Aino', 'Sanna']) {
    await postMessages(simulator, title, ['One', 'Two', 'Three']);
  }
  await postMessages(simulator, 'Mira', createNumberedTexts('Line', 45));
  const row = rows.filter({ hasText: 'Mira' });
  await getButton(row, '45 new').click();
  await scrollDownTo(getButton(row, 'Show less'));
  await getButton(row, 'Show less').click();
  await expect(getButton(row, '45 new')).toBeVisible();
  await expect(row).toBeInViewport({ ratio: 1 });
});

test('Texts counts a deferred row in its own segment', async ({
  app,
  page,
  simulator,
}) => {
  await simulator.setContacts([{ displayName: 'Mira', phoneNumbers: [] }]);
  await postNumberedRows(page, 20);
  await app.getByTestId('tab-texts').click();
  await app.getByTestId('texts-unknown').click();
  await scrollDownTo(app.getByTestId('text-row').filter({ hasText: 'Row 0.' }));

  await postMessages(simulator, 'Stranger', ['Hello']);
  await postMessages(simulator, 'Mira', ['Hello']);
  await expect(app.getByTestId('texts-contacts')).toHaveText('Contacts · 1');
  await expect(getButton(app, '1 just arrived')).toBeVisible();
});
