import { runWithPreview } from './lib/runWithPreview.mjs';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const TRANSITION_MS = 1000;
const TIME = '2027-01-07T16:20:00Z';

// Each `testIds` is the sequence of taps from Home.
const SCREENSHOTS = [
  {
    name: 'home',
    colorScheme: 'dark',
    testIds: ['focus-duration-60', 'focus-collect_all'],
  },
  { name: 'inbox', colorScheme: 'light', testIds: ['tab-inbox'] },
  {
    name: 'reports',
    colorScheme: 'dark',
    testIds: ['open-reports', 'report-period-7'],
  },
  { name: 'restrooms', colorScheme: 'light', testIds: ['tab-restrooms'] },
];

await runWithPreview(async openApp => {
  for (const { name, colorScheme, testIds } of SCREENSHOTS) {
    const page = await openApp('demo', {
      time: TIME,
      timezoneId: 'UTC',
      colorScheme,
      deviceScaleFactor: 1.5,
    });
    for (const testId of testIds) {
      await page.getByTestId(testId).click();
    }
    await page.waitForTimeout(TRANSITION_MS);
    await page
      .getByTestId('phone-app')
      .screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  }
});
