import { expect, test as base } from '@playwright/test';
import { checkScreen } from './checkScreen';
import { createSimulatorProxy, waitForSimulator } from './simulatorProxy';
import { watchConsole } from './watchConsole';

export { expect };

/** The phone's local time when a test opens the app: a Thursday. */
export const START_TIME = '2027-01-07T14:00';

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const test = base.extend({
  /**
   * Fails the test on any console error, console warning or page error.
   * `expectWarning(pattern)` permits and requires warnings that contain the
   * string or match the regular expression `pattern`.
   */
  expectWarning: [
    async ({ page }, provideFixture) => {
      const { expectWarning, getViolations } = watchConsole(page);
      await provideFixture(expectWarning);
      expect(getViolations(), 'console output').toEqual([]);
    },
    { auto: true },
  ],

  /** `openApp({ seed, platform, time })`; `seed: null` makes a first visit. */
  openApp: ({ page }, provideFixture) =>
    provideFixture(
      async ({ seed = 'empty', platform, time = START_TIME } = {}) => {
        const entries = Object.entries({ seed, platform, time });
        const query = new URLSearchParams(entries.filter(([, value]) => value));
        await page.goto(`/?${query}`);
        await waitForSimulator(page);
      },
    ),

  /** `restartApp()` starts a new app process on the same phone. */
  restartApp: ({ page }, provideFixture) =>
    provideFixture(async () => {
      await page.reload();
      await waitForSimulator(page);
    }),

  /** `window.simulator`, with every call returning a promise. */
  simulator: ({ page }, provideFixture) =>
    provideFixture(createSimulatorProxy(page)),

  /** `checkScreen(name)` runs axe and saves a screenshot. */
  checkScreen: ({ page }, provideFixture, testInfo) =>
    provideFixture(name => checkScreen(page, testInfo, name)),

  /** The locator of the app, without the system UI and the panel. */
  app: ({ page }, provideFixture) =>
    provideFixture(page.getByTestId('phone-app')),
});
