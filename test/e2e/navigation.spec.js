import { expect, getButton, test } from './support';

test.describe('a sheet', () => {
  test.beforeEach(async ({ app, openApp }) => {
    await openApp({ seed: 'demo' });
    await app.getByTestId('open-reports').click();
    await app.getByTestId('report-app').first().click();
    await expect(getButton(app, 'Done')).toBeInViewport({ ratio: 1 });
  });

  test('closes when it is dragged down', async ({ app, page }) => {
    await app.getByRole('dialog').getByRole('heading').hover();
    const { x, y, width } = await app
      .getByRole('dialog')
      .getByRole('heading')
      .boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + 150, { steps: 3 });
    await page.mouse.up();
    await expect(app.getByRole('dialog')).toBeHidden();
  });

  test('closes when the scrim is tapped', async ({ app }) => {
    await getButton(app, 'Close').click();
    await expect(app.getByRole('dialog')).toBeHidden();
  });

  test('closes when a link opens the Inbox', async ({ app, simulator }) => {
    await simulator.openLink('afterbell://inbox');
    await expect(app.getByRole('dialog')).toBeHidden();
    await expect(app.getByTestId('inbox-row').first()).toBeInViewport();
  });
});

test('the Inbox tab shows the unread count, up to 99', async ({
  app,
  openApp,
  simulator,
}) => {
  const tab = app.getByTestId('tab-inbox');
  await openApp();
  await expect(tab).toHaveText('Inbox');
  await app.getByTestId('focus-collect_all').click();
  for (let index = 0; index < 100; index += 1) {
    await simulator.postNotification({ text: 'Hello' });
  }
  await expect(tab).toContainText('99+');
  await expect(tab).toHaveAccessibleName('Inbox, 100 unread');
});
