import { expect, getButton, test } from './support';
import { LONDON, getOpenedUrls, openRestrooms } from './support/placeScreens';

test.beforeEach(({ openApp }) => openApp());

test('a pin and a row each open the sheet', async ({
  app,
  checkScreen,
  simulator,
}) => {
  const sheet = app.getByRole('dialog', { name: 'Public restroom' });
  await openRestrooms(app);
  await app.getByLabel('Public restroom, 20 m').click();
  await expect(sheet).toContainText('20 m · 1 min walk');
  await sheet.getByRole('button', { name: 'Open in maps' }).click();
  await expect(sheet).toHaveCount(0);
  expect((await simulator.getOutputs()).openedUrls).toEqual([
    'geo:60.171683,24.944633?q=60.171683,24.944633(Public%20restroom)',
  ]);

  await app.getByTestId('restroom-row').getByText('Vanha Kauppahalli').click();
  await expect(sheet.getByText('Daily 09:00–18:00')).toBeInViewport();
  await checkScreen('sheet');
  await getButton(app, 'Close').click();
  await expect(sheet).toHaveCount(0);
});

test('a failed source with no cache offers Retry', async ({
  app,
  expectWarning,
  simulator,
}) => {
  expectWarning('findRestrooms failed');
  await simulator.setFault('restroomSource', true);
  await openRestrooms(app);
  await expect(app.getByText('No connection')).toBeVisible();
  await simulator.setFault('restroomSource', false);
  await app.getByRole('button', { name: 'Retry' }).click();
  await expect(app.getByTestId('restroom-row')).toHaveCount(16);
});

test('granting location at the prompt lists the restrooms', async ({
  app,
  page,
  simulator,
}) => {
  await simulator.setPermission('location', 'denied');
  await openRestrooms(app);
  await getButton(page, 'Allow').click();
  await expect(app.getByTestId('restroom-row')).toHaveCount(16);
});

test('with location refused, a place search finds restrooms', async ({
  app,
  page,
  simulator,
}) => {
  await simulator.setPermission('location', 'denied');
  await openRestrooms(app);
  await page.getByRole('button', { name: /Don.t allow/ }).click();
  await expect(app.getByText('Location is off')).toBeVisible();
  await app.getByRole('searchbox').fill('old market hall');
  await app.getByTestId('place-result').click();
  await expect(app.getByTestId('restroom-row').first()).toContainText(
    'Near Vanha Kauppahalli',
  );
});

test('an old distance is marked in its row and its sheet until the fix arrives', async ({
  app,
  checkScreen,
  simulator,
}) => {
  const firstRow = app.getByTestId('restroom-row').first();
  await openRestrooms(app);
  await expect(firstRow).toContainText('20 m1 min walk');
  await app.getByTestId('tab-meet-up').click();
  await simulator.setLocation({ lat: 60.1662, lon: 24.9446 });
  await simulator.setFault('slowLocation', true);

  await openRestrooms(app);
  await expect(firstRow).toContainText('20 mearlier');
  await expect(app.getByText('Updating your results from 14:0')).toBeVisible();
  await firstRow.click();
  const sheet = app.getByRole('dialog');
  await expect(sheet).toContainText('20 m from your earlier search');
  await checkScreen('stale');

  await simulator.setFault('slowLocation', false);
  await expect(sheet).toContainText('610 m · 8 min walk');
  await expect(app.getByText('earlier')).toHaveCount(0);

  await simulator.setLocation(LONDON);
  await expect(sheet).toContainText(/1,8\d\d km/);
});

test('a failed search for another place shows no rows of the previous one', async ({
  app,
  checkScreen,
  expectWarning,
  simulator,
}) => {
  expectWarning('findRestrooms failed');
  await openRestrooms(app);
  await expect(app.getByTestId('restroom-row')).toHaveCount(16);
  await simulator.setFault('location', true);
  await simulator.setFault('restroomSource', true);
  await app.getByTestId('restroom-search').fill('Oodi');
  await app.getByTestId('place-result').first().click();

  await expect(app.getByRole('heading', { level: 2 })).toHaveText([
    /^Near .*Oodi/,
    'No connection',
  ]);
  await expect(app.getByTestId('restroom-row')).toHaveCount(0);
  await checkScreen('source-failed');
  await app.getByTestId('restroom-maps-search').click();
  expect(await getOpenedUrls(simulator)).toEqual([
    'geo:60.173678,24.938059?q=public%20restroom',
  ]);
});

test('the list ends with a search in the maps app', async ({
  app,
  simulator,
}) => {
  await openRestrooms(app);
  await expect(
    app.getByTestId('restroom-row').filter({ hasText: 'Vanha Kauppahalli' }),
  ).toContainText('Daily 09:00–18:00');
  await app.getByTestId('restroom-maps-search').click();
  expect(await getOpenedUrls(simulator)).toEqual([
    'geo:60.1716,24.9443?q=public%20restroom',
  ]);
});

test('on a small phone, browsing the area starts at its heading', async ({
  app,
  checkScreen,
  page,
  simulator,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await simulator.setPermission('location', 'blocked');
  await openRestrooms(app);
  await getButton(app, 'Browse central Helsinki').click();
  await expect(app.getByTestId('restroom-row')).toHaveCount(16);
  await expect(getButton(app, 'Use my location')).toBeInViewport({ ratio: 1 });
  await checkScreen('browse');
});

test('without a maps key, the pins are plotted on distance rings', async ({
  app,
  checkScreen,
  simulator,
}) => {
  await simulator.setMapsKey(false);
  await openRestrooms(app);
  const map = app.getByRole('group', { name: 'Map of restrooms' });
  await expect(map).toContainText('100 m');
  await checkScreen('distance-rings');
  await map.getByLabel('Public restroom, 20 m').click();
  await expect(app.getByRole('dialog')).toContainText('Near Rautatientori');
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
  await openRestrooms(app);
  await expect.poll(countDataRequests).toBe(2);
});
