import { expect, getButton, test as base } from './index';

export { expect, getButton };

export const test = base.extend({
  /** `startCollecting(tab, options)` opens the app at `tab` with Collect All on. */
  startCollecting: ({ app, openApp }, provideFixture) =>
    provideFixture(async (tab, options) => {
      await openApp(options);
      await app.getByTestId('focus-collect_all').click();
      await app.getByTestId(`tab-${tab}`).click();
    }),

  /** The locator of the Inbox's mounted rows. */
  rows: ({ app }, provideFixture) =>
    provideFixture(app.getByTestId('inbox-row')),
});

export const getUnreadMark = scope =>
  scope.getByRole('img', { name: 'Unread' });

/** Returns the first line of each match from top to bottom; recycling shuffles the DOM order. */
const getTitles = locator =>
  locator.evaluateAll(elements =>
    elements
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(element => element.innerText.split('\n')[0]),
  );

export const expectTitles = (locator, titles) =>
  expect.poll(() => getTitles(locator)).toEqual(titles);

/** `direction` is `left` or `right`. */
export async function swipeRow(row, direction) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await mouse.down();
  await mouse.move(
    direction === 'left' ? x + 10 : x + width - 10,
    y + height / 2,
    { steps: 8 },
  );
  await mouse.up();
}
