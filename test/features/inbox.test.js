import { clearApp, deleteRow, openRow } from '../../src/application/inbox';
import { undoLastAction } from '../../src/application/undoLastAction';
import { foldQuery } from '../../src/domain/textSearch';
import { rowsMarked } from '../../src/store/notificationsSlice';
import {
  selectInboxGroups,
  selectUnreadCount,
} from '../../src/store/selectors/inbox';
import {
  filterGroups,
  findMatchingRecord,
} from '../../src/store/selectors/inboxSearch';
import { createMessage } from '../support/createItems';
import { startApp } from '../support/startApp';

const BANK = { packageName: 'example.bank', appLabel: 'Bank' };
const CHAT = { packageName: 'example.chat', appLabel: 'Chat', key: 'chat' };
const MESSAGES = [
  createMessage('Gate changed to B4'),
  createMessage('See you', 1),
];

let app;

beforeEach(async () => {
  app = await startApp();
  await app.post({ ...BANK, key: 'elodie', text: 'Élodie: 50% paid' });
  await app.post({ ...CHAT, messages: MESSAGES });
  await app.post({ ...BANK, key: 'ben', text: 'Ben: 500 paid' });
});

const findKeys = (query, filters) =>
  filterGroups(selectInboxGroups(app.getState()), {
    foldedQuery: foldQuery(query),
    ...filters,
  }).flatMap(group => group.rows.map(row => row.key));

it('groups rows by app, newest first, and counts unread rows', () => {
  expect(selectInboxGroups(app.getState())).toMatchObject([
    {
      appLabel: 'Bank',
      unreadCount: 2,
      rows: [{ key: 'ben' }, { key: 'elodie' }],
    },
    { appLabel: 'Chat', unreadCount: 1, rows: [{ key: 'chat' }] },
  ]);
  expect(selectUnreadCount(app.getState())).toBe(3);
});

it.each([
  ['élodie', ['elodie']],
  ['ELODIE', ['elodie']],
  ['50%', ['elodie']],
  ['  500   paid ', ['ben']],
  ['b4', ['chat']],
  ['mira', ['chat']],
  ['.*', []],
])('searching %j finds %j', (query, expectedKeys) => {
  expect(findKeys(query)).toEqual(expectedKeys);
});

it('gives current results while a query grows, shrinks and a post arrives', async () => {
  expect(['50', '500', '50', '50%'].map(query => findKeys(query))).toEqual([
    ['ben', 'elodie'],
    ['ben'],
    ['ben', 'elodie'],
    ['elodie'],
  ]);
  await app.post({ ...BANK, key: 'new', text: '50% off' });
  expect(findKeys('50%')).toEqual(['new', 'elodie']);
});

it('combines the app, unread and text filters', async () => {
  await app.dispatch(rowsMarked({ keys: ['ben'], isRead: true }));
  expect(findKeys('e', { ...BANK, isUnreadOnly: true })).toEqual(['elodie']);
});

it('finds the earlier message that matches', () => {
  const row = app.getRows().find(({ key }) => key === 'chat');
  expect(findMatchingRecord(row, 'b4').text).toBe('Gate changed to B4');
  expect(findMatchingRecord(row, 'mira').text).toBe('See you');
});

it('opens the thread, then the app after a restart, then nothing', async () => {
  const [row] = app.getRows();
  expect(await app.dispatch(openRow(row))).toBe('thread');
  expect(selectUnreadCount(app.getState())).toBe(2);
  await app.restart();
  expect(await app.dispatch(openRow(row))).toBe('app');
  await app.simulator.uninstallApp(BANK.packageName);
  expect(await app.dispatch(openRow(row))).toBe('unavailable');
});

it('restores a deleted conversation around a later arrival', async () => {
  await app.dispatch(deleteRow('chat'));
  await app.advanceTime(5000);
  await app.post({
    ...CHAT,
    messages: [...MESSAGES, createMessage('Here', 5000)],
  });
  await app.dispatch(undoLastAction());
  await app.restart();
  expect(app.getRows()[0].records.map(record => record.text)).toEqual([
    'Gate changed to B4',
    'See you',
    'Here',
  ]);
});

it('keeps a later update of a deleted row on Undo', async () => {
  await app.dispatch(deleteRow('ben'));
  await app.post({ ...BANK, key: 'ben', text: 'Ben: 600 paid' });
  await app.dispatch(undoLastAction());
  expect(app.getRows()[0].records).toMatchObject([{ text: 'Ben: 600 paid' }]);
});

it('clears one app, with Undo', async () => {
  await app.dispatch(clearApp(BANK.packageName));
  expect(findKeys('')).toEqual(['chat']);
  await app.dispatch(undoLastAction());
  expect(findKeys('')).toEqual(['ben', 'elodie', 'chat']);
});
