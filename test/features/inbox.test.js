import {
  allowSender,
  deleteRecords,
  markAllRead,
  markRecords,
  openRow,
} from '../../src/application/inbox';
import { undoDeletions, undoNotice } from '../../src/application/undo';
import { filterGroups } from '../../src/domain/inbox/filterGroups';
import { getAppGroupId } from '../../src/domain/inbox/rowGroups';
import { createRecordIndex } from '../../src/domain/search/createRecordIndex';
import { parseQuery } from '../../src/domain/textSearch';
import {
  deferralEnded,
  deferralStarted,
} from '../../src/store/deferredRecordsSlice';
import {
  selectInboxGroups,
  selectUnreadApps,
  selectUnreadCount,
} from '../../src/store/selectors/inbox';
import { createListGroupsSelector } from '../../src/store/selectors/listGroups';
import { formatDeletions, snackbarShown } from '../../src/store/snackbarSlice';
import { createMessage } from '../support/createItems';
import { startApp } from '../support/startApp';

const BANK = { packageName: 'example.bank', appLabel: 'Bank' };
const CHAT = { packageName: 'example.chat', appLabel: 'Chatter', key: 'chat' };
const GLOVES = 'Found your gloves in my bag';
const NUMBER = 'Call +358 40 555 0101';
const MESSAGES = [createMessage(GLOVES), createMessage(NUMBER, 1)];

let app;

beforeEach(async () => {
  app = await startApp();
  await app.post({ ...BANK, key: 'elodie', text: 'Élodie: 50% paid' });
  await app.post({ ...CHAT, messages: MESSAGES });
  await app.post({ ...BANK, key: 'ben', text: 'Ben: 500 paid' });
});

const getRow = id => app.getRows().find(row => row.id === id);
const getTexts = records => records.map(record => record.text);
const getUnreadTexts = () =>
  getTexts(app.getRecords().filter(record => !record.isRead));

const postReply = () =>
  app.postAfterDelay(5000, {
    ...CHAT,
    messages: [...MESSAGES, createMessage('Here', 5000)],
  });

it('groups rows by app, newest first, and counts unread rows', async () => {
  await postReply();
  expect(selectInboxGroups(app.getState())).toMatchObject([
    { id: CHAT.packageName, rows: [{ id: 'chat' }] },
    { id: BANK.packageName, rows: [{ id: 'ben' }, { id: 'elodie' }] },
  ]);
  expect(selectUnreadCount(app.getState())).toBe(3);
  expect(selectUnreadApps(app.getState())).toMatchObject([
    { appLabel: 'Bank', unreadCount: 2 },
    { appLabel: 'Chatter', unreadCount: 1 },
  ]);
});

it.each([
  ['mira gloves', [GLOVES]],
  ['bag gloves', [GLOVES]],
  ['chatter', [GLOVES, NUMBER]],
  ['5550101', [NUMBER]],
  ['ELODIE', ['Élodie: 50% paid']],
  ['gloves call', []],
])('searching %j gives rows with only %j', (query, expectedTexts) => {
  const pinnedRecordsById = new Map();
  const selectListGroups = createListGroupsSelector(getAppGroupId);
  const list = selectListGroups(app.getState(), pinnedRecordsById);
  const groups = filterGroups(list.groups, {
    search: { recordIndex: createRecordIndex(), words: parseQuery(query) },
    pinnedRecordsById,
  });
  const records = groups.flatMap(({ rows }) =>
    rows.flatMap(row => row.records),
  );
  expect(getTexts(records)).toEqual(expectedTexts);
  expect(groups[0]?.matchCount ?? 0).toBe(expectedTexts.length);
});

it('opens the thread, then the app after a restart, then reports a failure', async () => {
  const [row] = app.getRows();
  expect(await app.dispatch(openRow(row))).toBe('thread');
  expect(selectUnreadCount(app.getState())).toBe(2);
  await app.restart();
  expect(await app.dispatch(openRow(row))).toBe('app');
  await app.simulator.uninstallApp(BANK.packageName);
  expect(await app.dispatch(openRow(row))).toBe('unavailable');
  expect(app.getState().snackbar.notice.message).toBe(
    'Bank could not be opened',
  );
});

it.each([
  ['opening', openRow],
  ['deleting', row => deleteRecords(row.records)],
])(
  'leaves a later message unread when %s a drawn row',
  async (_, createAction) => {
    const drawnRow = getRow('chat');
    await postReply();
    await app.dispatch(createAction(drawnRow));
    expect(getTexts(getRow('chat').unreadRecords)).toEqual(['Here']);
  },
);

it('stores a deferred record at once, and lists it until the deferral ends', async () => {
  await app.dispatch(deferralStarted());
  await postReply();
  expect(getTexts(app.getState().deferredRecords)).toEqual(['Here']);
  expect(JSON.stringify(await app.readStorage())).toContain('Here');
  await app.dispatch(deferralEnded());
  expect(app.getState().deferredRecords).toBeNull();
});

describe('Undo', () => {
  it('restores a deleted conversation around a later message', async () => {
    await app.dispatch(deleteRecords(getRow('chat').records));
    await postReply();
    await app.dispatch(undoDeletions());
    await app.restart();
    expect(getTexts(getRow('chat').records)).toEqual([GLOVES, NUMBER, 'Here']);
  });

  it('restores consecutive deletions, whatever other messages were shown', async () => {
    await app.dispatch(deleteRecords(getRow('chat').records));
    await app.dispatch(snackbarShown({ message: 'Text copied' }));
    await app.dispatch(deleteRecords(getRow('ben').records));
    await app.dispatch(markAllRead(getRow('elodie').records));
    expect(formatDeletions(app.getState().snackbar.deletions)).toBe(
      '2 messages and 1 notification deleted',
    );

    await app.dispatch(undoDeletions());
    expect(getUnreadTexts().sort()).toEqual(['Ben: 500 paid', NUMBER, GLOVES]);
    expect(app.getState().snackbar.deletions).toEqual([]);
  });

  it('restores only the records that were unread before "Mark all read"', async () => {
    await app.dispatch(markRecords([getRow('chat').records[0]], true));
    const expectedTexts = getUnreadTexts();
    await app.dispatch(markAllRead(getRow('chat').unreadRecords));
    expect(app.getState().snackbar.notice.message).toBe(
      'All marked read · 1 message',
    );
    await app.dispatch(undoNotice());
    expect(getUnreadTexts()).toEqual(expectedTexts);
  });

  it('removes a sender who was allowed from a row', async () => {
    await app.dispatch(allowSender({ displayName: 'Mira', phoneNumbers: [] }));
    await postReply();
    expect(app.getActiveKeys()).toEqual(['chat']);
    await app.dispatch(undoNotice());
    expect(app.getState().allowlist.people).toEqual([]);
  });
});
