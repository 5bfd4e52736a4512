import { runWithPreview } from './lib/runWithPreview.mjs';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const TRANSITION_MS = 1000;
const TIME = '2027-01-07T10:18';

// Each `testIds` is the sequence of taps from Home.
const SCREENSHOTS = [
  {
    name: 'home',
    colorScheme: 'dark',
    testIds: ['open-schedules', 'schedule-switch-work'],
    goesBack: true,
  },
  { name: 'inbox', colorScheme: 'light', testIds: ['tab-inbox'] },
  {
    name: 'caught-up',
    colorScheme: 'dark',
    testIds: ['tab-inbox', 'inbox-mark-all-read'],
  },
  {
    name: 'reports',
    colorScheme: 'light',
    testIds: ['open-reports', 'report-period-7'],
  },
  {
    name: 'schedules',
    colorScheme: 'light',
    testIds: [
      'open-schedules',
      'schedule-switch-work',
      'schedule-switch-sleep',
    ],
  },
  { name: 'texts', colorScheme: 'dark', testIds: ['tab-texts'] },
  {
    name: 'meet-up',
    colorScheme: 'light',
    testIds: ['tab-meet-up', 'meet-up-row'],
  },
  { name: 'restrooms', colorScheme: 'dark', testIds: ['tab-restrooms'] },
];

await runWithPreview(async openApp => {
  for (const { name, colorScheme, testIds, goesBack } of SCREENSHOTS) {
    const page = await openApp('demo', {
      time: TIME,
      timezoneId: 'UTC',
      colorScheme,
      deviceScaleFactor: 1.5,
    });
    for (const testId of testIds) {
      await page.getByTestId(testId).first().click();
    }
    if (goesBack) {
      await page.getByRole('button', { name: 'Back' }).click();
    }
    await page.waitForTimeout(TRANSITION_MS);
    await page
      .getByTestId('phone-app')
      .screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  }
});
