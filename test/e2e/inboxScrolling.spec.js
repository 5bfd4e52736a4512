import { APPS } from '../../dev/data/apps';
import {
  expect,
  expectTitles,
  getButton,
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

async function scrollToRow(row) {
  const { mouse } = row.page();
  await mouse.move(200, 500);
  await expect(async () => {
    await mouse.wheel(0, 400);
    await expect(row).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
  // Hovering waits until the row has stopped moving.
  await row.hover();
}

test.use({ hasTouch: true });
test.beforeEach(({ startCollecting }) => startCollecting('inbox'));

test('arrivals do not move a scrolled list and are one tap away', async ({
  app,
  page,
  rows,
  simulator,
}) => {
  await postNumberedRows(page, 30);
  await getButton(app, 'Show 27 more').click();
  const row = rows.filter({ hasText: 'Row 12.' });
  await scrollToRow(row);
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

test('an arrival waits until the finger has left the list', async ({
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

test('a long result list reaches its end with few rows mounted', async ({
  app,
  page,
  rows,
}) => {
  await postNumberedRows(page, 100);
  await app.getByTestId('inbox-search').fill('row');
  await scrollToRow(rows.filter({ hasText: 'Row 0.' }));
  expect(await rows.count()).toBeLessThan(60);

  await app.getByTestId('inbox-search').fill('text');
  await expect(rows.filter({ hasText: 'Row 99.' })).toBeInViewport();
});
