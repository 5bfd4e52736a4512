import {
  expect,
  getButton,
  swipeRow,
  test,
} from './support/notificationScreens';

const CHANGES = {
  async 'a rule'(app) {
    await app.getByTestId('open-rules').click();
    await app.getByTestId('rule-com.example.testapp-allow').click();
  },
  async 'the allowlist'(app) {
    await app.getByTestId('open-rules').click();
    await app.getByTestId('open-allowlist').click();
    await app.getByTestId('allow-codes').click();
  },
  async 'a schedule'(app) {
    await app.getByTestId('open-schedules').click();
    await app.getByTestId('schedule-switch-work').click();
  },
  async 'the retention'(app) {
    await app.getByTestId('open-settings').click();
    await app.getByTestId('settings-retention').selectOption('7 days');
  },
  async 'the inbox'(app) {
    await app.getByTestId('tab-inbox').click();
    await swipeRow(app.getByTestId('inbox-row'), 'left');
  },
};

test.beforeEach(async ({ simulator, startCollecting }) => {
  await startCollecting('home');
  await simulator.postNotification({ text: 'Hello' });
});

for (const [name, applyChange] of Object.entries(CHANGES)) {
  test(`an unsaved change to ${name} shows a warning on that screen`, async ({
    app,
    expectWarning,
    simulator,
  }) => {
    expectWarning('commit failed');
    await simulator.setFault('storageWrite', true);
    await applyChange(app);
    const banner = app.getByTestId('save-failed-banner');
    await expect(banner).toBeInViewport();

    await simulator.setFault('storageWrite', false);
    await getButton(banner, 'Try again').click();
    await expect(banner).toBeHidden();
  });
}

test('a stalled save shows a warning until it finishes', async ({
  app,
  checkScreen,
  simulator,
}) => {
  test.slow();
  await simulator.setFault('storageStall', true);
  await CHANGES['the retention'](app);
  const banner = app.getByTestId('save-stalled-banner');
  await banner.waitFor();
  await checkScreen('save-stalled');
  await simulator.setFault('storageStall', false);
  await expect(banner).toBeHidden();
});
