import { createAction } from '@reduxjs/toolkit';
import { classifySender, getContactIndex } from '../domain/senders';
import {
  appendItems,
  createExpiryFilter,
  createList,
  filterItems,
  mapItems,
} from './chunkedList';
import { createPlainReducer } from './createPlainReducer';
import { findChunks, findItem } from './selectors/itemLookup';
import {
  contactsLoaded,
  postCaptured,
  retentionApplied,
  retentionSkipped,
} from './sharedActions';

const MAX_CHUNK_RECORD_COUNT = 16;
const MAX_CHUNK_LENGTH = 32_000;

const getRecordLength = ({ key, title, text, subText, senderName }) =>
  key.length +
  title.length +
  text.length +
  (subText?.length ?? 0) +
  (senderName?.length ?? 0);

const fitsChunk = records =>
  records.length <= MAX_CHUNK_RECORD_COUNT &&
  records.reduce((length, record) => length + getRecordLength(record), 0) <=
    MAX_CHUNK_LENGTH;

export const appendRecords = (list, records) =>
  appendItems(list, records, fitsChunk);

export const dropExpiredRecords = createExpiryFilter(
  record => record.capturedAt,
);

const setRead = (record, isRead) =>
  record.isRead === isRead ? record : { ...record, isRead };

/** `{ids, isRead}` */
export const recordsMarked = createAction('notifications/recordsMarked');
/** An array of record ids. */
export const recordsDeleted = createAction('notifications/recordsDeleted');
/** An array of records. */
export const recordsRestored = createAction('notifications/recordsRestored');

export default createPlainReducer(createList, {
  [postCaptured.type]: (list, { records }) => appendRecords(list, records),

  [recordsMarked.type]: (list, { ids, isRead }) => {
    const idSet = new Set(ids);
    return mapItems(
      list,
      record => (idSet.has(record.id) ? setRead(record, isRead) : record),
      findChunks(list, ids),
    );
  },

  [recordsDeleted.type]: (list, ids) => {
    const idSet = new Set(ids);
    return filterItems(
      list,
      record => !idSet.has(record.id),
      findChunks(list, ids),
    );
  },

  [recordsRestored.type]: (list, records) =>
    appendRecords(
      list,
      records.filter(record => !findItem(list, record.id)),
    ),

  [retentionApplied.type]: (list, { recordCutoff }) =>
    dropExpiredRecords(list, recordCutoff),

  // An earlier run removed every record before `maxRecordCutoff`, so such a
  // `capturedAt` came from a wrong clock.
  [retentionSkipped.type]: (list, { maxRecordCutoff, now }) =>
    mapItems(list, record =>
      record.capturedAt < Math.min(maxRecordCutoff, now)
        ? { ...record, capturedAt: now }
        : record,
    ),

  [contactsLoaded.type]: (list, contacts) => {
    const contactIndex = getContactIndex(contacts);
    return mapItems(list, record => {
      const senderKind = classifySender(record, contactIndex);
      return senderKind === record.senderKind
        ? record
        : { ...record, senderKind };
    });
  },
});
