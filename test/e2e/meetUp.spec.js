import { MINUTE_MS } from '../../src/domain/durations';
import { expect, getButton, test } from './support';

test.beforeEach(async ({ app, openApp }) => {
  await openApp();
  await app.getByTestId('tab-meet-up').click();
  await expect(app.getByText('No plans yet')).toBeVisible();
  await app.getByTestId('meet-up-create').click();
});

test('a Meet Up stays upcoming, marked Now, for an hour', async ({
  app,
  checkScreen,
  simulator,
}) => {
  await app.getByTestId('meet-up-title').fill('Coffee');
  await app.getByLabel('Time', { exact: true }).fill('14:30');
  await app.getByTestId('meet-up-current-location').click();
  await app.getByTestId('meet-up-save').click();
  await expect(app.getByText('Today · 14:30')).toBeVisible();

  await simulator.advanceTime(85 * MINUTE_MS);
  await expect(app.getByText('Now · 14:30')).toBeVisible();
  await checkScreen('detail-with-pin');
  await getButton(app, 'Back').click();
  await expect(app.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await expect(app.getByTestId('meet-up-row')).toContainText('Now');
  await checkScreen('list');

  await simulator.advanceTime(5 * MINUTE_MS);
  await expect(app.getByRole('heading', { name: 'Past' })).toBeVisible();
  await expect(app.getByTestId('meet-up-row')).not.toContainText('Now');
  await app.getByTestId('meet-up-row').click();
  await checkScreen('detail-past');
});

test('a past time warns and saves', async ({ app }) => {
  await app.getByTestId('meet-up-title').fill('Walk');
  await app.getByLabel('Date', { exact: true }).fill('2020-02-29');
  await expect(app.getByText('This time is in the past')).toBeVisible();
  await app.getByRole('group', { name: 'Map for choosing' }).click();
  await app.getByLabel('Place name').fill('Under the clock');
  await app.getByTestId('meet-up-current-location').click();
  await app.getByTestId('meet-up-save').click();
  await expect(app.getByTestId('meet-up-detail')).toContainText(
    'Under the clock',
  );
  await getButton(app, 'Back').click();
  await expect(app.getByRole('heading', { name: 'Past' })).toBeVisible();
});

test('each exceeded limit has its own error', async ({ app }) => {
  await app.getByTestId('meet-up-title').fill('a'.repeat(61));
  await app.getByRole('searchbox').fill('60, 181');
  await app.getByLabel('Friends').fill('a'.repeat(41));
  await app.getByLabel('Note').fill('a'.repeat(301));
  await app.getByTestId('meet-up-save').click();
  await expect(app.getByRole('alert')).toHaveText([
    /title to 60/,
    /Longitude must be between/,
    /name to 40/,
    /note to 300/,
  ]);
  await expect(app.getByTestId('meet-up-title')).toBeInViewport();
});

test('leaving with changes asks first', async ({ app }) => {
  await app.getByTestId('meet-up-title').fill('Lunch');
  await getButton(app, 'Back').click();
  await getButton(app, 'Keep editing').click();
  await expect(app.getByTestId('meet-up-title')).toHaveValue('Lunch');
  await getButton(app, 'Back').click();
  await getButton(app, 'Discard').click();
  await expect(app.getByText('No plans yet')).toBeVisible();
  await expect(app.getByRole('dialog')).toHaveCount(0);
});

test.describe('a saved Meet Up', () => {
  test.beforeEach(async ({ app }) => {
    await app.getByTestId('meet-up-title').fill('Lunch 🎉');
    await app.getByLabel('Date', { exact: true }).fill('2099-05-01');
    await app.getByLabel('Time', { exact: true }).fill('12:30');
    await app.getByRole('searchbox').fill('ateneum');
    await app.getByTestId('place-result').first().click();
    await app.getByLabel('Place name').fill('<b>Q&A</b>');
    await app.getByLabel('Friends').fill('Mira, Omar');
    await getButton(app, 'Add friend').click();
    await app.getByTestId('meet-up-save').click();
  });

  test('is shared and copied with its title, time, place and map link', async ({
    app,
    simulator,
  }) => {
    await app.getByTestId('meet-up-share').click();
    await getButton(app, 'Copy plan').click();
    await getButton(app, 'Share my current location').click();
    await getButton(app, 'Open in maps').click();

    const sharedText = `Lunch 🎉
When: Friday 1 May 2099, 12:30
Where: <b>Q&A</b>
Who: Mira, Omar
https://www.google.com/maps/search/?api=1&query=60.170022%2C24.944068`;
    await expect.poll(simulator.getOutputs).toMatchObject({
      sharedMessages: [
        sharedText,
        expect.stringContaining('60.1716%2C24.9443'),
      ],
      copiedTexts: [sharedText],
      openedUrls: [expect.stringMatching(/^geo:.*\(%3Cb%3EQ%26A%3C%2Fb%3E\)$/)],
    });
  });

  test('follows the 12-hour clock', async ({ app, simulator }) => {
    await simulator.set24Hour(false);
    await expect(app.getByTestId('meet-up-detail')).toContainText('12:30 PM');
    await app.getByTestId('meet-up-share').click();
    const { sharedMessages } = await simulator.getOutputs();
    expect(sharedMessages[0]).toContain('1 May 2099, 12:30 PM');
    await getButton(app, 'Back').click();
    await expect(app.getByTestId('meet-up-row')).toContainText('12:30 PM');
  });

  test('keeps an edit through a failed save', async ({
    app,
    expectWarning,
    simulator,
  }) => {
    expectWarning('commit failed');
    await getButton(app, 'Edit').click();
    await getButton(app, 'Remove Mira').click();
    await app.getByLabel('Friends').fill('Ines');
    await simulator.setFault('storageWrite', true);
    await app.getByTestId('meet-up-save').click();
    await expect(app.getByText('Couldn’t save this plan')).toBeVisible();

    await simulator.setFault('storageWrite', false);
    await app.getByTestId('meet-up-save').click();
    await expect(app.getByTestId('meet-up-save')).toHaveCount(0);
    await expect(app.getByText('Omar, Ines')).toBeVisible();
    await getButton(app, 'Back').click();
    await expect(app.getByText('1 upcoming')).toBeVisible();
  });

  test('is deleted, and restored by Undo', async ({ app }) => {
    await getButton(app, 'Delete').click();
    await expect(app.getByText('No plans yet')).toBeVisible();
    await getButton(app, 'Undo').click();
    await expect(app.getByTestId('meet-up-row')).toContainText('Lunch 🎉');
  });

  test('warns when its restoration cannot be stored', async ({
    app,
    expectWarning,
    simulator,
  }) => {
    expectWarning('commit failed');
    await getButton(app, 'Delete').click();
    await expect(getButton(app, 'Undo')).toBeVisible();
    await simulator.setFault('storageWrite', true);
    await getButton(app, 'Undo').click();
    const notice = app.getByTestId('save-failed-banner');
    await expect(notice).toBeVisible();
    await simulator.setFault('storageWrite', false);
    await getButton(app, 'Try again').click();
    await expect(notice).toHaveCount(0);
  });
});
