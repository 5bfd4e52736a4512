import fc from 'fast-check';
import { createList, getItems } from '../../src/store/chunkedList';
import reduceNotifications, {
  appendRecords,
  recordsDeleted,
  recordsMarked,
} from '../../src/store/notificationsSlice';
import {
  selectInboxGroups,
  selectTextGroups,
  selectUnreadCount,
} from '../../src/store/selectors/inbox';
import { createRecord } from '../support/createItems';

const stepArbitrary = fc.record({
  operation: fc.constantFrom('append', 'append', 'mark', 'delete'),
  keyIndex: fc.nat(5),
  time: fc.nat(50),
  isRead: fc.boolean(),
  senderKind: fc.constantFrom('contact', 'unknown'),
  isSelected: fc.boolean(),
});

function applyStep(list, step, stepIndex) {
  const { operation, keyIndex, time, isRead, senderKind } = step;
  if (operation === 'append') {
    const record = createRecord(stepIndex, {
      key: `key-${keyIndex}`,
      packageName: `app${keyIndex % 2}`,
      isMessage: keyIndex < 4,
      postedAt: time * 1000 + stepIndex,
      isRead,
      senderKind,
    });
    return appendRecords(list, [record]);
  }
  const ids = getItems(list)
    .filter((_, index) => index % 6 === keyIndex)
    .map(record => record.id);
  return reduceNotifications(
    list,
    operation === 'mark' ? recordsMarked({ ids, isRead }) : recordsDeleted(ids),
  );
}

const selectResults = notifications =>
  [selectInboxGroups, selectTextGroups, selectUnreadCount].map(select =>
    select({ notifications }),
  );

const serializeResults = results =>
  JSON.stringify(results, (key, value) => (key === 'sequence' ? 0 : value));

it('gives the result of a new index after any changes, and mutates no result', () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 40,
    size: 'max',
  });
  const property = fc.property(stepsArbitrary, steps => {
    const snapshots = [];
    let list = createList();
    steps.forEach((step, stepIndex) => {
      list = applyStep(list, step, stepIndex);
      if (step.isSelected) {
        const newList = appendRecords(createList(), getItems(list));
        snapshots.push({
          results: selectResults(list),
          expected: serializeResults(selectResults(newList)),
        });
      }
    });
    for (const { results, expected } of snapshots) {
      expect(serializeResults(results)).toBe(expected);
    }
  });
  fc.assert(property, { seed: 1 });
});
