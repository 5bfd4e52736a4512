import { getButton, test } from './support';

const LONG_LABEL_POST = {
  packageName: 'example.long',
  appLabel: 'Donaudampfschifffahrtsgesellschaft Mobile Ticketing',
  text: 'Hello',
};

for (const [colorScheme, width] of [
  ['dark', 320],
  ['light', 430],
]) {
  test.describe(`${colorScheme}, ${width} dp: axe finds no violation in`, () => {
    test.use({ colorScheme, viewport: { width, height: 760 } });
    test.slow();

    test('Reports', async ({ app, checkScreen, openApp, simulator }) => {
      await openApp();
      await simulator.setAccessGranted(false);
      await app.getByTestId('open-reports').click();
      await checkScreen('reports-empty');

      await openApp({ seed: 'demo' });
      for (let index = 0; index < 20; index += 1) {
        await simulator.postNotification(LONG_LABEL_POST);
      }
      await app.getByTestId('open-reports').click();
      await checkScreen('reports');
      await getButton(app, 'Collect').click();
      await checkScreen('reports-accepted');
      await app.getByTestId('report-app').first().click();
      await checkScreen('rule-sheet');
    });

    test('Settings', async ({ app, checkScreen, openApp, simulator }) => {
      await openApp({ seed: 'demo' });
      await app.getByTestId('open-settings').click();
      await checkScreen('settings');

      await simulator.setPermission('notifications', 'blocked');
      await simulator.setFault('rebind', true);
      await simulator.setFault('listenerDisconnected', true);
      await app.getByTestId('settings-retention').selectOption('1 day');
      await app.getByTestId('settings-digest').click();
      await getButton(app, 'Fix Notification access').click();
      await checkScreen('settings-warnings');
      await getButton(app, 'Delete all data').click();
      await checkScreen('delete-dialog');
    });

    test('the storage errors', async ({
      app,
      checkScreen,
      expectWarning,
      openApp,
      restartApp,
      simulator,
    }) => {
      expectWarning('commit failed');
      expectWarning('load failed');
      await openApp();
      await app.getByTestId('open-settings').click();
      await simulator.setFault('storageWrite', true);
      await app.getByTestId('settings-retention').selectOption('1 day');
      await checkScreen('save-failed');
      await simulator.setFault('storageRead', true);
      await restartApp();
      await checkScreen('load-error');
    });
  });
}
