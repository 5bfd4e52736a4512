import { memoizeByReference } from '../../domain/memoizeByReference';
import { compareRows } from '../../domain/inbox/rows';
import { selectInboxGroups } from './inbox';

const getMessageRows = memoizeByReference(group =>
  group.rows.filter(row => row.record.isMessage),
);

const sortTexts = memoizeByReference(groups => {
  const rows = groups.flatMap(getMessageRows).sort(compareRows);
  return {
    contactRows: rows.filter(row => row.record.senderKind === 'contact'),
    unknownRows: rows.filter(row => row.record.senderKind !== 'contact'),
    unreadKeys: rows.filter(row => row.isUnread).map(row => row.key),
  };
});

/** Returns `{contactRows, unknownRows, unreadKeys}`, newest first. */
export const selectTexts = state => sortTexts(selectInboxGroups(state));
