import { expect, test } from './support';

const ELEVEN_MINUTES_MS = 11 * 60 * 1000;

const openTab = app => app.getByTestId('tab-restrooms').click();
const getPins = app =>
  app.getByRole('group', { name: 'Map of restrooms' }).getByRole('button');

test.beforeEach(({ openApp }) => openApp());

test('pins and a list sorted by distance appear', async ({ app }) => {
  await openTab(app);
  await expect(getPins(app)).toHaveCount(18);
  const rows = app.getByTestId('restroom-row');
  await expect(rows.first()).toHaveText(/Public restroom.*Near Rautatientori/);
  const labels = await rows.getByText(/^\d+ m$/).allTextContents();
  const distances = labels.map(label => parseInt(label, 10));
  expect(distances).toHaveLength(18);
  expect(distances).toEqual(
    distances.toSorted((first, second) => first - second),
  );
});

test('airplane mode shows the cached list with its time', async ({
  app,
  expectWarning,
  restartApp,
  simulator,
}) => {
  expectWarning('locateUser failed');
  await openTab(app);
  const summary = app.getByText('18 within 1 km · Updated');
  const [time] = (await summary.textContent()).match(/\d\d:\d\d/);
  await simulator.setFault('location', true);
  await simulator.setFault('restroomSource', true);
  await simulator.advanceTime(ELEVEN_MINUTES_MS);

  await restartApp();
  await openTab(app);
  await expect(app.getByText('Showing your last results')).toBeVisible();
  await expect(app.getByTestId('restroom-row')).toHaveCount(18);
  await expect(summary).toContainText(time);
  await expect(app.getByText('No connection')).toHaveCount(0);
});

test('a pin and a row each open the sheet', async ({ app, simulator }) => {
  const sheet = app.getByRole('dialog', { name: 'Public restroom' });
  await openTab(app);
  await app.getByLabel('Public restroom, 20 m').click();
  await expect(sheet).toContainText('20 m · 1 min walk');
  await sheet.getByRole('button', { name: 'Open in maps' }).click();
  await expect(sheet).toHaveCount(0);
  expect((await simulator.getOutputs()).openedUrls).toEqual([
    'geo:60.171683,24.944633?q=60.171683,24.944633(Public%20restroom)',
  ]);

  await app.getByTestId('restroom-row').getByText('Vanha Kauppahalli').click();
  await expect(sheet.getByText('Mon–Sun 09:00–18:00')).toBeInViewport();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(sheet).toHaveCount(0);
});

test('a failed source with no cache offers Retry', async ({
  app,
  expectWarning,
  simulator,
}) => {
  expectWarning('findRestrooms failed');
  await simulator.setFault('restroomSource', true);
  await openTab(app);
  await expect(app.getByText('No connection')).toBeVisible();
  await simulator.setFault('restroomSource', false);
  await app.getByRole('button', { name: 'Retry' }).click();
  await expect(app.getByTestId('restroom-row')).toHaveCount(18);
});

test('with location refused, a place search finds restrooms', async ({
  app,
  page,
  simulator,
}) => {
  await simulator.setPermission('location', 'denied');
  await openTab(app);
  await page.getByRole('button', { name: /Don.t allow/ }).click();
  await expect(app.getByText('Location is off')).toBeVisible();
  await app.getByRole('searchbox').fill('old market hall');
  await app.getByTestId('place-result').click();
  await expect(app.getByTestId('restroom-row').first()).toContainText(
    'Near Vanha Kauppahalli',
  );
});

test('outside the bundled area the maps app is offered', async ({
  app,
  simulator,
}) => {
  await openTab(app);
  await simulator.setLocation({ lat: 52.52, lon: 13.405 });
  await expect(app.getByText('We have no data for this area')).toBeVisible();
  await app.getByRole('button', { name: 'Search in your maps app' }).click();
  expect((await simulator.getOutputs()).openedUrls).toEqual([
    'geo:52.52,13.405?q=public%20restroom',
  ]);
});

test('the place data loads only when it is needed', async ({ app, page }) => {
  const countDataRequests = () =>
    page.evaluate(
      () =>
        performance
          .getEntriesByType('resource')
          .filter(({ name }) => /assets\/(restrooms|landmarks)/.test(name))
          .length,
    );
  await expect(app.getByTestId('tab-restrooms')).toBeVisible();
  expect(await countDataRequests()).toBe(0);
  await page.evaluate(() => performance.clearResourceTimings());
  await openTab(app);
  await expect.poll(countDataRequests).toBe(2);
});
