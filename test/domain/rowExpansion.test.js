import {
  addPage,
  createExpansion,
  getExpandedRecords,
} from '../../src/domain/inbox/rowExpansion';
import { createChatRow } from '../support/createRows';

describe('an expanded row', () => {
  const countRecords = (row, expansion) => {
    const { earlierRecords, newRecords, hiddenEarlierCount, hiddenNewCount } =
      getExpandedRecords(row, expansion);
    return [
      hiddenEarlierCount,
      earlierRecords.length,
      newRecords.length,
      hiddenNewCount,
    ];
  };

  it('shows the unread records, then pages in both directions', () => {
    const row = createChatRow(25, 210);
    const expansion = createExpansion(row, false);
    expect(countRecords(row, expansion)).toEqual([25, 0, 200, 10]);
    expect(countRecords(row, addPage(expansion, 'earlierLimit'))).toEqual([
      5, 20, 200, 10,
    ]);
    expect(countRecords(row, addPage(expansion, 'newLimit'))).toEqual([
      25, 0, 210, 0,
    ]);
  });

  it('shows read records at once if none is unread', () => {
    const row = createChatRow(25, 0);
    expect(countRecords(row, createExpansion(row, false))).toEqual([
      5, 20, 0, 0,
    ]);
  });
});
