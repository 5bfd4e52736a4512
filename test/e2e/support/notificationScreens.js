import { APPS } from '../../../dev/data/apps';
import { MINUTE_MS } from '../../../src/domain/durations';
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

/** Returns the first line of each match from top to bottom; recycling changes the DOM order. */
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

export async function postTitles(simulator, titles, fields = APPS.postbox) {
  for (const title of titles) {
    await simulator.postNotification({ text: 'Text', ...fields, title });
  }
}

/** Posts `texts` as new messages of the Chatter conversation `title`. */
export async function postMessages(simulator, title, texts, fields) {
  await simulator.advanceTime(MINUTE_MS);
  const now = await simulator.getTime();
  await simulator.postNotification({
    ...APPS.chatter,
    key: `chat|${title}`,
    title,
    messages: texts.map((text, index) => ({
      text,
      sentAt: now - texts.length + index,
    })),
    ...fields,
  });
}

/** Returns "`prefix` 0.", "`prefix` 1." and so on. */
export const createNumberedTexts = (prefix, length) =>
  Array.from({ length }, (_, index) => `${prefix} ${index}.`);

/** Scrolls the list down with the mouse wheel until `locator` is in view. */
export async function scrollDownTo(locator) {
  const { mouse } = locator.page();
  await mouse.move(200, 500);
  await expect(async () => {
    await mouse.wheel(0, 300);
    await expect(locator).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
  // Hovering waits until the element has stopped moving.
  await locator.hover();
}
