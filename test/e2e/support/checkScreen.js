import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const TRANSITION_MS = 500;

async function findViolations(page) {
  const builder = new AxeBuilder({ page }).include('[data-testid="phone-app"]');
  return (await builder.analyze()).violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html}`,
  );
}

/** Runs axe, and saves the screenshot `name` in `test-results`. */
export async function checkScreen(page, testInfo, name) {
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
  await expect.poll(() => findViolations(page), { message: name }).toEqual([]);
}
