import { getDistance } from 'geolib';
import { expect, getButton, test } from './support';
import {
  ATENEUM,
  LONDON,
  getPicker,
  getSearch,
  openEditor,
  readSharedPoint,
  saveAndShare,
  tapPicker,
} from './support/placeScreens';

test.beforeEach(({ openApp }) => openApp());

test('a typed name stays when its pin is moved in a later edit', async ({
  app,
  restartApp,
  simulator,
}) => {
  await openEditor(app);
  await tapPicker(app, 0);
  await app.getByLabel('Place name').fill('Our bench');
  const firstText = await saveAndShare(app, simulator);

  await restartApp();
  await app.getByTestId('tab-meet-up').click();
  await app.getByTestId('meet-up-row').click();
  await getButton(app, 'Edit').click();
  await tapPicker(app, 40);
  const text = await saveAndShare(app, simulator);
  expect(text).toContain('Where: Our bench\n');
  expect(
    getDistance(...[firstText, text].map(readSharedPoint)),
  ).toBeGreaterThan(70);
});

test('a chosen place loses its name when small moves add up', async ({
  app,
  simulator,
}) => {
  await openEditor(app);
  await getSearch(app).fill('Ateneum, Helsinki');
  await app.getByTestId('place-result').first().click();
  await expect(app.getByLabel('Place name')).toHaveValue('Ateneum');
  for (let tapIndex = 0; tapIndex < 6; tapIndex += 1) {
    await tapPicker(app, 17);
  }
  const text = await saveAndShare(app, simulator);
  expect(getDistance(readSharedPoint(text), ATENEUM)).toBeGreaterThan(180);
  expect(text).toMatch(/Where: Near (?!Ateneum)/);
});

test('a landmark stored without its name source is renamed by a move', async ({
  app,
  openApp,
}) => {
  await openApp({ seed: 'demo' });
  await app.getByTestId('tab-meet-up').click();
  await app.getByText('Museum afternoon').click();
  await getButton(app, 'Edit').click();
  await tapPicker(app, 100);
  await expect(app.getByLabel('Place name')).toHaveValue(/^Near /);
});

test('a pasted link sets the pin, and a short link is explained', async ({
  app,
  checkScreen,
  simulator,
}) => {
  await openEditor(app);
  await getSearch(app).fill('https://maps.app.goo.gl/Xy12');
  await app.getByTestId('meet-up-save').click();
  await expect(app.getByRole('alert')).toContainText(
    'short link has no coordinates',
  );
  await expect(app.getByTestId('meet-up-use-name')).toHaveCount(0);
  await checkScreen('short-link');

  await getSearch(app).fill(
    'https://maps.apple.com/?ll=51.5,-0.25&q=The%20Pier',
  );
  await getSearch(app).press('Enter');
  const text = await saveAndShare(app, simulator);
  expect(text).toContain('Where: The Pier\n');
  expect(readSharedPoint(text)).toEqual({ lat: 51.5, lon: -0.25 });

  await getButton(app, 'Back').click();
  await openEditor(app);
  await getSearch(app).fill(text);
  await app.getByTestId('place-result').click();
  expect(await saveAndShare(app, simulator)).toBe(text);
});

test('far from the data, Enter takes the typed name and not its namesake', async ({
  app,
  simulator,
}) => {
  await simulator.setLocation(LONDON);
  await openEditor(app);
  await getSearch(app).fill('Starbucks');
  await expect(app.getByTestId('place-result').first()).toContainText(
    /1,8\d\d km away/,
  );
  await getSearch(app).press('Enter');
  expect(await saveAndShare(app, simulator)).toMatch(/query=Starbucks$/);
});

test('without the permission, the map opens at the last place, which search finds', async ({
  app,
  page,
  simulator,
}) => {
  await simulator.setPermission('location', 'denied');
  await openEditor(app);
  await expect(getButton(app, 'Pick on the map')).toBeVisible();
  await expect(getPicker(app)).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Don.t allow/ })).toHaveCount(
    0,
  );
  await getSearch(app).fill('geo:0,0?q=51.5136,-0.1321(Blue Door)');
  await saveAndShare(app, simulator);

  await getButton(app, 'Back').click();
  await openEditor(app);
  await getSearch(app).fill('blue door');
  await expect(app.getByTestId('place-result')).toHaveText([
    'Blue DoorEarlier plan',
  ]);
  await getSearch(app).fill('Pizza Hut');
  await expect(app.getByTestId('place-result').first()).toContainText(
    'central Helsinki',
  );
  await getSearch(app).fill('The corner');
  await getButton(app, 'Pick on the map').click();
  await tapPicker(app, 20);
  const text = await saveAndShare(app, simulator);
  expect(text).toContain('Where: The corner\n');
  expect(getDistance(readSharedPoint(text), LONDON)).toBeLessThan(100);
});

test('with no position and no earlier pin, the map opens on request', async ({
  app,
  checkScreen,
  simulator,
}) => {
  await simulator.setPermission('location', 'blocked');
  await openEditor(app);
  await getButton(app, 'Pick on the map').click();
  await tapPicker(app, 0);
  await expect(app.getByLabel('Place name')).toHaveValue(
    'Near Helsingin päärautatieasema',
  );
  await checkScreen('overview');
});

test('without a maps key there is no picker, and a pin can be set and removed', async ({
  app,
  checkScreen,
  simulator,
}) => {
  await simulator.setMapsKey(false);
  await simulator.setLocation({ lat: 52.52, lon: 13.405 });
  await openEditor(app);
  await getSearch(app).fill('Weltzeituhr');
  await expect(getButton(app, 'Pick on the map')).toHaveCount(0);
  await app.getByTestId('meet-up-current-location').click();
  await expect(app.getByText('Pin at 52.52, 13.405')).toBeVisible();
  await expect(getPicker(app)).toHaveCount(0);
  await checkScreen('no-maps-key');
  expect(await saveAndShare(app, simulator)).toMatch(
    /Where: Weltzeituhr\n.*query=52.52%2C13.405$/,
  );

  await getButton(app, 'Edit').click();
  await getButton(app, 'Remove pin').click();
  expect(await saveAndShare(app, simulator)).toMatch(/query=Weltzeituhr$/);

  await getButton(app, 'Edit').click();
  await getSearch(app).fill('geo:52.5212,13.4133');
  await app.getByTestId('place-result').click();
  expect(await saveAndShare(app, simulator)).toMatch(
    /Where: Weltzeituhr\n.*query=52.5212%2C13.4133$/,
  );
});
