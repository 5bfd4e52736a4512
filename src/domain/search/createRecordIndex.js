import { formatAppLabel } from '../apps';
import { memoizeByReference } from '../memoizeByReference';
import { findSeparatedNumbers } from '../textSearch';
import { createTextIndex } from './createTextIndex';

// Half of a frame at 60 Hz.
const STEP_DURATION_MS = 8;

/** The fields other than `text` mostly repeat as a whole, so each is one term. */
function getTerms(record) {
  const { text, title, senderName, subText } = record;
  const terms = text.split(' ');
  terms.push(title, formatAppLabel(record), ...findSeparatedNumbers(text));
  if (senderName && senderName !== title) {
    terms.push(senderName);
  }
  if (subText) {
    terms.push(subText);
  }
  return terms;
}

/**
 * Creates a search index that adds each record when it first receives it. A
 * record's text never changes, so no entry has to be updated. Arrays of rows
 * and of records are cache keys, and must be immutable.
 */
export function createRecordIndex() {
  const textIndex = createTextIndex();
  const documentIdsByRecordId = new Map();

  /** Returns the document id of `record`. */
  function indexRecord(record) {
    let documentId = documentIdsByRecordId.get(record.id);
    if (documentId === undefined) {
      documentId = textIndex.addDocument(getTerms(record));
      documentIdsByRecordId.set(record.id, documentId);
    }
    return documentId;
  }

  const indexRecords = memoizeByReference(records => records.map(indexRecord));

  // Most rows have one record. With its id here, a search does not have to read
  // the row object, which costs a CPU cache miss.
  const indexRows = memoizeByReference(rows =>
    rows.map(({ record, records }) =>
      records.length === 1 ? indexRecord(record) : indexRecords(records),
    ),
  );

  /** Indexes the records of the row `groups`, and yields after each step. */
  function* indexGroupsInSteps(groups, getTime) {
    const rowArrays = groups.flatMap(group => [
      group.unreadRows,
      group.readRows,
    ]);
    let stepStartedAt = getTime();
    for (const rows of rowArrays) {
      for (const { records } of rows) {
        for (const record of records) {
          indexRecord(record);
          if (getTime() - stepStartedAt >= STEP_DURATION_MS) {
            yield;
            stepStartedAt = getTime();
          }
        }
      }
      indexRows(rows);
    }
  }

  return {
    indexGroupsInSteps,
    /** Returns the document id of each record. */
    indexRecords,
    /** Returns the document id of each row, or an array of them if it has several. */
    indexRows,
    findDocuments: textIndex.findDocuments,
  };
}
