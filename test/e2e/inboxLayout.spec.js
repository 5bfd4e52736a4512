import { APPS } from '../../dev/data/apps';
import {
  createNumberedTexts,
  expect,
  getButton,
  getUnreadMark,
  postMessages,
  test,
} from './support/notificationScreens';

const LONG_TEXTS = [
  'Track at https://parcel.example/track/9400111899223197428490 before tomorrow',
  'WWW MMM '.repeat(7),
  'ШИРОКИЕ ЖЁЛТЫЕ ЩИТЫ '.repeat(4),
  '駅で待っています。'.repeat(6),
  '😀'.repeat(40),
  'One\nTwo\nThree',
];

const hasClippedText = row =>
  row.evaluate(element =>
    Array.from(element.querySelectorAll('[dir]')).some(
      text => text.scrollHeight > text.clientHeight + 4,
    ),
  );

/** Resolves after the browser's next frame. */
const getVisibleRatio = row =>
  row.evaluate(
    element =>
      new Promise(resolve =>
        new window.IntersectionObserver(([entry]) =>
          resolve(entry.intersectionRatio),
        ).observe(element),
      ),
  );

test('the demo opens on five whole unread rows, and no read row', async ({
  app,
  openApp,
  rows,
}) => {
  await openApp({ seed: 'demo' });
  await app.getByTestId('tab-inbox').click();
  await expect(app.getByTestId('gesture-hint')).toBeVisible();
  for (const title of ['Mira', 'Choir', 'Study group', 'Mum', 'Flat 4B']) {
    await expect(
      rows.filter({ hasText: new RegExp(`^${title}`) }),
    ).toBeInViewport({ ratio: 1 });
  }
  await expect(rows.filter({ hasNot: getUnreadMark(app.page()) })).toHaveCount(
    0,
  );
});

for (const width of [320, 390, 430]) {
  test(`every clipped text can be expanded at ${width} dp`, async ({
    app,
    page,
    rows,
    simulator,
    startCollecting,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await startCollecting('inbox');
    for (const text of LONG_TEXTS) {
      await simulator.postNotification({ title: 'Title', text });
      await expect(rows).toHaveCount(1);
      if (await hasClippedText(rows)) {
        await getButton(rows, 'Show all').click();
      }
      await expect
        .poll(() => hasClippedText(rows), { message: text })
        .toBe(false);
      await app.getByTestId('inbox-mark-all-read').click();
      await expect(rows).toHaveCount(0);
    }
  });
}

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`rows ${
    isAnimated ? 'animate' : 'do not animate'
  } with reduced motion "${reducedMotion}"`, async ({
    app,
    expectWarning,
    page,
    rows,
    simulator,
    startCollecting,
  }) => {
    if (!isAnimated) {
      expectWarning('Reduced motion setting is enabled');
    }
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await startCollecting('inbox');
    await postMessages(simulator, 'Mira', createNumberedTexts('Line', 12));
    await rows.hover();

    /** Presses `button`, and returns the row's visible ratio halfway through the animation. */
    async function getMidwayRatio(button) {
      await button.hover();
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
      await page.mouse.down();
      await page.mouse.up();
      for (let frameIndex = 0; frameIndex < 7; frameIndex += 1) {
        // Layout events need a rendered frame, which the paused clock does not cause.
        await getVisibleRatio(rows);
        await page.clock.runFor(16);
      }
      const ratio = await getVisibleRatio(rows);
      await page.clock.resume();
      return ratio;
    }

    for (const button of [
      getButton(rows, '12 new'),
      app.getByTestId(`inbox-done-${APPS.chatter.packageName}`),
    ]) {
      const ratio = await getMidwayRatio(button);
      expect(ratio > 0 && ratio < 1, `ratio ${ratio}`).toBe(isAnimated);
    }
  });
}

for (const colorScheme of ['dark', 'light']) {
  test(`each state is accessible in the ${colorScheme} theme`, async ({
    app,
    checkScreen,
    openApp,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 640 });
    await openApp({ seed: 'demo' });
    await app.getByTestId('tab-texts').click();
    await checkScreen('texts');
    await app.getByTestId('tab-inbox').click();
    await checkScreen('unread');
    await app.getByTestId('inbox-mark-all-read').click();
    await checkScreen('caught-up');
    await app.getByTestId(`inbox-earlier-${APPS.chatter.packageName}`).click();
    await checkScreen('earlier');
  });
}
