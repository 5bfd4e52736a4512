import { SECOND_MS } from '../../src/domain/durations';
import { expect, test } from './support/notificationScreens';

test('updates on one key share a row, and each can be read and found', async ({
  app,
  rows,
  simulator,
  startCollecting,
}) => {
  const amounts = ['12 EUR', '950 EUR', '3 EUR'];
  await startCollecting('inbox');
  for (const text of amounts) {
    await simulator.advanceTime(45 * SECOND_MS);
    await simulator.postNotification({
      key: 'card',
      title: 'Card payment',
      text,
    });
  }
  await expect(rows).toHaveCount(1);
  await expect(rows).toContainText('3 EUR');

  await rows.getByRole('button', { name: '3 new' }).click();
  await expect(rows).toContainText(new RegExp(amounts.join('.*')));

  await app.getByTestId('inbox-search').fill('950');
  await expect(rows).toContainText('950 EUR');
  await expect(rows).not.toContainText('12 EUR');
});

test('the text, the big text and the subText can be read and found', async ({
  app,
  rows,
  simulator,
  startCollecting,
}) => {
  const fields = {
    text: 'Water leak in the cellar',
    bigText: 'Sensor 4 changed state',
    subText: 'Cottage',
  };
  await startCollecting('inbox');
  await simulator.postNotification({ title: 'Alert', ...fields });
  for (const text of Object.values(fields)) {
    await expect(rows).toContainText(text);
  }
  for (const word of ['cellar', 'Sensor', 'Cottage']) {
    await app.getByTestId('inbox-search').fill(word);
    await expect(rows.getByTestId('search-match')).toHaveText([word]);
  }
});
