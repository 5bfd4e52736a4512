import { expect, test } from './support';

test('iOS opens on Meet Up and has only the two place tabs', async ({
  app,
  openApp,
}) => {
  await openApp({ seed: null, platform: 'ios' });
  await expect(app.getByTestId('meet-up-create')).toBeVisible();
  await expect(app.getByTestId(/^tab-/)).toHaveText(['Meet Up', 'Restrooms']);
});

test('iOS opens a restroom in Apple Maps', async ({
  app,
  openApp,
  simulator,
}) => {
  await openApp({ platform: 'ios' });
  await app.getByTestId('tab-restrooms').click();
  await app.getByTestId('restroom-row').first().click();
  await app.getByRole('button', { name: 'Open in maps' }).click();
  expect((await simulator.getOutputs()).openedUrls).toEqual([
    'https://maps.apple.com/?ll=60.171683,24.944633&q=Public%20restroom',
  ]);
});
