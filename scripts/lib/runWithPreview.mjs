import { chromium } from '@playwright/test';
import { build, preview } from 'vite';
import { getLaunchOptions } from './chromium.js';

const PHONE_VIEWPORT = { width: 390, height: 844 };

/**
 * Serves a production build of the preview, and calls `run(openApp)`.
 * `openApp(seed, {time, ...pageOptions})` resolves to a page that shows Home.
 */
export async function runWithPreview(run) {
  await build({ logLevel: 'error' });
  const server = await preview({ logLevel: 'error', preview: { port: 0 } });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    return await run(async (seed, { time, ...pageOptions } = {}) => {
      const page = await browser.newPage({
        viewport: PHONE_VIEWPORT,
        ...pageOptions,
      });
      const query = new URLSearchParams({ seed, ...(time && { time }) });
      await page.goto(`${server.resolvedUrls.local[0]}?${query}`);
      await page.getByTestId('tab-home').waitFor();
      return page;
    });
  } finally {
    await browser.close();
    await server.close();
  }
}
