import { updateSortedArray } from '../updateSortedArray';

/**
 * The records that share a `getRowId`. A row and its arrays are immutable.
 *
 * @typedef {object} Row
 * @property {string} id
 * @property {number} sequence Orders rows whose newest records have one time.
 * @property {import('../types').NotificationRecord} record The newest record.
 * @property {import('../types').NotificationRecord[]} records Oldest first.
 * @property {import('../types').NotificationRecord[]} unreadRecords
 * @property {string[]} unreadContactNames Senders of `unreadRecords`, newest first.
 * @property {boolean} isUnread
 * @property {boolean} hasContact Any sender is a saved contact.
 * @property {boolean} isGroupChat
 * @property {import('../types').NotificationRecord[]} [pinnedRecords] On a
 *   pinned row, the records that were unread; see `createListGroups`.
 * @property {true} [hasDeferredRecords]
 */

const NO_ITEMS = [];
const EMPTY_ROW = {
  records: NO_ITEMS,
  unreadRecords: NO_ITEMS,
  unreadContactNames: NO_ITEMS,
  hasContact: false,
  isGroupChat: false,
};

const compareRecords = (a, b) => a.postedAt - b.postedAt;

const insertRecords = (records, addedRecords) =>
  records.length === 0 && addedRecords.length === 1
    ? [addedRecords[0]]
    : updateSortedArray(records, NO_ITEMS, addedRecords, compareRecords);

// A one-to-one chat's title changes together with its sender's name.
const isSecondSender = (previous, record) =>
  previous?.title === record.title && previous.senderName !== record.senderName;

/** Returns `base` plus `addedRecords`, without iterating over `base.records`. */
function extendRow(id, sequence, base, addedRecords) {
  let { record: previous, unreadContactNames, hasContact, isGroupChat } = base;
  const addedUnreadRecords = [];
  for (const record of addedRecords) {
    const isContact = record.senderKind === 'contact';
    hasContact ||= isContact;
    isGroupChat ||=
      record.isGroupConversation ?? isSecondSender(previous, record);
    if (!record.isRead) {
      addedUnreadRecords.push(record);
      if (isContact && record.senderName !== null) {
        unreadContactNames = [
          record.senderName,
          ...unreadContactNames.filter(name => name !== record.senderName),
        ];
      }
    }
    previous = record;
  }
  const records = insertRecords(base.records, addedRecords);
  const unreadRecords =
    base.unreadRecords.length + addedUnreadRecords.length === records.length
      ? records
      : insertRecords(base.unreadRecords, addedUnreadRecords);
  return {
    id,
    sequence,
    record: records[records.length - 1],
    records,
    unreadRecords,
    unreadContactNames,
    isUnread: unreadRecords.length > 0,
    hasContact,
    isGroupChat,
  };
}

/** @returns {?Row} Null if `records` is empty. */
export const createRow = (id, sequence, records) =>
  records.length === 0 ? null : extendRow(id, sequence, EMPTY_ROW, records);

/**
 * Applies a change of the store to `row`. A record that is both removed and
 * added keeps its index, also among records that have the same time.
 *
 * @returns {?Row} Null if no record remains.
 */
export function updateRow(row, removedRecords, addedRecords) {
  if (removedRecords.length === 0) {
    return extendRow(row.id, row.sequence, row, addedRecords);
  }
  const removedIds = new Set(removedRecords.map(record => record.id));
  const addedById = new Map(addedRecords.map(record => [record.id, record]));
  const records = row.records
    .map(record =>
      removedIds.has(record.id) ? addedById.get(record.id) : record,
    )
    .filter(Boolean)
    .concat(addedRecords.filter(record => !removedIds.has(record.id)));
  return createRow(row.id, row.sequence, records);
}

/** Orders rows newest first. */
export const compareRows = (a, b) =>
  b.record.postedAt - a.record.postedAt || b.sequence - a.sequence;

/** Returns the records that `row` presents as new, also once it is pinned. */
export const getNewRecords = row => row.pinnedRecords ?? row.unreadRecords;

export const getRecords = rows => rows.flatMap(row => row.records);

export const getUnreadRecords = rows => rows.flatMap(row => row.unreadRecords);
