import { MINUTE_MS } from '../../src/domain/durations';
import { expect, getButton, test } from './support';
import {
  LONDON,
  getOpenedUrls,
  getPicker,
  openEditor,
  openRestrooms,
  saveAndShare,
} from './support/placeScreens';

const PLATFORMS = [
  {
    platform: 'android',
    colorScheme: 'dark',
    searchUrl: 'geo:0,0?q=',
    londonSearchUrl: 'geo:51.5136,-0.1321?q=',
  },
  {
    platform: 'ios',
    colorScheme: 'light',
    searchUrl: 'https://maps.apple.com/?q=',
    londonSearchUrl: 'https://maps.apple.com/?sll=51.5136,-0.1321&q=',
  },
];

for (const { platform, colorScheme, searchUrl, londonSearchUrl } of PLATFORMS) {
  test.describe(`on ${platform}`, () => {
    test.use({ colorScheme });
    test.beforeEach(({ openApp }) => openApp({ platform }));

    test('a Meet Up saves only with a title and a place, and is shared', async ({
      app,
      checkScreen,
      restartApp,
      simulator,
    }) => {
      await openEditor(app, '');
      await app.getByTestId('meet-up-save').click();
      await expect(app.getByRole('alert')).toHaveText([
        'Add a title',
        'Choose a place',
      ]);
      await checkScreen('editor-errors');

      await app.getByTestId('meet-up-title').fill('Lunch');
      await app.getByTestId('meet-up-current-location').click();
      expect(await saveAndShare(app, simulator)).toBe(`Lunch
When: Thursday 7 January 2027, 16:00
Where: Near Rautatientori
https://www.google.com/maps/search/?api=1&query=60.1716%2C24.9443`);

      await restartApp();
      await app.getByTestId('tab-meet-up').click();
      await expect(
        app.getByRole('heading', { name: 'Upcoming' }),
      ).toBeVisible();
      await expect(app.getByTestId('meet-up-row')).toHaveText([/Lunch/]);
    });

    test('a restaurant outside the data is saved and opened by name', async ({
      app,
      checkScreen,
      simulator,
    }) => {
      const encodedName = 'Blue%20Door%20Caf%C3%A9%20%26%20Bar%2C%20Soho';
      await simulator.setLocation(LONDON);
      await openEditor(app);
      await expect(getPicker(app)).toContainText('no map of this area');
      await app
        .getByTestId('meet-up-place-search')
        .fill('Blue Door Café & Bar, Soho');
      await checkScreen('editor-search');
      await app.getByTestId('meet-up-use-name').click();
      await checkScreen('editor-name');

      expect(await saveAndShare(app, simulator)).toContain(
        `Where: Blue Door Café & Bar, Soho\nhttps://www.google.com/maps/search/?api=1&query=${encodedName}`,
      );
      await getButton(app, 'Open in maps').click();
      expect(await getOpenedUrls(simulator)).toEqual([searchUrl + encodedName]);
      await expect(app.getByRole('group', { name: /^Map/ })).toHaveCount(0);
      await checkScreen('detail-without-pin');
    });

    test('restrooms are sorted by distance, and stay in airplane mode', async ({
      app,
      checkScreen,
      expectWarning,
      restartApp,
      simulator,
    }) => {
      expectWarning('locateUser failed');
      const rows = app.getByTestId('restroom-row');
      await openRestrooms(app);
      await expect(
        app.getByLabel('Map of restrooms').getByRole('button'),
      ).toHaveCount(16);
      await expect(rows.first()).toHaveText(/^Near Rautatientori/);
      const labels = await rows.getByText(/^\d+ m$/).allTextContents();
      const distances = labels.map(label => parseInt(label, 10));
      expect(distances).toHaveLength(16);
      expect(distances).toEqual(
        distances.toSorted((first, second) => first - second),
      );
      const summary = await app
        .getByText('16 within 1 km · Updated')
        .textContent();
      await checkScreen('restrooms');

      await simulator.setFault('location', true);
      await simulator.setFault('restroomSource', true);
      await simulator.advanceTime(11 * MINUTE_MS);
      await restartApp();
      await openRestrooms(app);
      await expect(app.getByText('Showing your last results')).toBeVisible();
      await expect(rows).toHaveCount(16);
      await expect(app.getByText(summary)).toBeVisible();
      await checkScreen('restrooms-cached');
    });

    test('outside the data, Restrooms offers the maps app and the covered area', async ({
      app,
      checkScreen,
      simulator,
    }) => {
      await simulator.setLocation(LONDON);
      await openRestrooms(app);
      await expect(
        app.getByText('restrooms in central Helsinki'),
      ).toBeVisible();
      await expect(getButton(app, 'Refresh')).toHaveCount(0);
      await expect(app.getByText('Updated')).toHaveCount(0);
      await checkScreen('restrooms-outside');
      await app.getByTestId('restroom-maps-search').click();
      expect(await getOpenedUrls(simulator)).toEqual([
        `${londonSearchUrl}public%20restroom`,
      ]);

      await app.getByTestId('restroom-search').fill('Pizza Hut');
      await expect(app.getByTestId('place-result').first()).toContainText(
        'km away',
      );
      await app.getByTestId('restroom-search').clear();
      await getButton(app, 'Browse central Helsinki').click();
      await expect(app.getByTestId('restroom-row')).toHaveCount(16);
      await getButton(app, 'Use my location').click();
      await expect(
        app.getByText('We have no data for this area'),
      ).toBeVisible();
    });

    test('with location off, an unknown place is searched in the maps app', async ({
      app,
      checkScreen,
      simulator,
    }) => {
      await simulator.setPermission('location', 'blocked');
      await openRestrooms(app);
      await expect(app.getByText('Location is off')).toBeVisible();
      await checkScreen('restrooms-blocked');
      await app.getByTestId('restroom-maps-search').click();

      await app.getByTestId('restroom-search').fill('Pizza Hut');
      await expect(app.getByTestId('place-result').first()).toContainText(
        'Restaurant · central Helsinki',
      );
      await app.getByTestId('restroom-search').fill('Alexanderplatz');
      await expect(
        app.getByText('Search knows central Helsinki'),
      ).toBeVisible();
      await checkScreen('restrooms-search');
      await app.getByTestId('restroom-maps-search').click();
      expect(await getOpenedUrls(simulator)).toEqual([
        `${searchUrl}public%20restroom`,
        `${searchUrl}public%20restroom%20near%20Alexanderplatz`,
      ]);
    });

    test('with a slow fix or none, the maps app is one tap away', async ({
      app,
      expectWarning,
      simulator,
    }) => {
      expectWarning('locateUser failed');
      await simulator.setFault('location', true);
      await openRestrooms(app);
      await expect(
        app.getByText('restrooms in central Helsinki'),
      ).toBeVisible();
      await app.getByTestId('restroom-maps-search').click();

      await simulator.setFault('location', false);
      await simulator.setFault('slowLocation', true);
      await getButton(app, 'Retry').click();
      await expect(app.getByText('Finding restrooms…')).toBeVisible();
      await app.getByTestId('restroom-maps-search').click();
      expect(await getOpenedUrls(simulator)).toEqual(
        Array(2).fill(`${searchUrl}public%20restroom`),
      );
    });
  });
}
