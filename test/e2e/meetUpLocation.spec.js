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

test('a late fix does not replace a place that was chosen meanwhile', async ({
  app,
  simulator,
}) => {
  await simulator.setFault('slowLocation', true);
  await openEditor(app);
  await app.getByTestId('meet-up-current-location').click();
  await getSearch(app).fill('Ateneum');
  await app.getByTestId('place-result').first().click();
  await simulator.setFault('slowLocation', false);
  expect(readSharedPoint(await saveAndShare(app, simulator))).toEqual(ATENEUM);
});

test('a late fix does not move a map that was touched', async ({
  app,
  openApp,
  simulator,
}) => {
  await openApp({ seed: 'demo' });
  await simulator.setLocation(LONDON);
  await simulator.setFault('slowLocation', true);
  await openEditor(app);
  const touches = [{ identifier: 0 }];
  await getPicker(app).dispatchEvent('touchstart', {
    touches,
    changedTouches: touches,
  });
  await getPicker(app).dispatchEvent('touchend', { changedTouches: touches });
  await simulator.setFault('slowLocation', false);
  await tapPicker(app, 0);
  await expect(app.getByLabel('Place name')).toHaveValue(/^Near /);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('a location error scrolls into view', async ({
    app,
    checkScreen,
    simulator,
  }) => {
    const settingsButton = getButton(app, 'Open settings');
    await simulator.setPermission('location', 'blocked');
    await openEditor(app);
    await getSearch(app).fill('Blue Door');
    await app.getByLabel('Note').fill('Bring a coat. '.repeat(12));
    await app.getByTestId('meet-up-current-location').click();
    await expect(settingsButton).toBeInViewport({ ratio: 1 });
    await checkScreen('location-error');

    await app.getByTestId('meet-up-save').click();
    await getButton(app, 'Share my current location').click();
    await expect(settingsButton).toBeInViewport({ ratio: 1 });
  });
});
