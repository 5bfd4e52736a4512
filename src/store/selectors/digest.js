import { lruMemoize } from '@reduxjs/toolkit';
import { getRowId } from '../../domain/getRowId';
import { getRetentionCutoff } from '../../domain/retention';
import { createListIndex } from './createListIndex';

/** Indexes, by row id, the number of unread records not expired at `time`. */
function createUnreadIndex(retentionDays, time) {
  const cutoff = getRetentionCutoff(retentionDays, time);
  const addCounts = (countsByRowId, records, increment) => {
    for (const record of records) {
      if (!record.isRead && record.capturedAt >= cutoff) {
        const rowId = getRowId(record);
        const count = (countsByRowId.get(rowId) ?? 0) + increment;
        if (count === 0) {
          countsByRowId.delete(rowId);
        } else {
          countsByRowId.set(rowId, count);
        }
      }
    }
  };
  return createListIndex(
    () => new Map(),
    (countsByRowId, removedRecords, addedRecords) => {
      addCounts(countsByRowId, removedRecords, -1);
      addCounts(countsByRowId, addedRecords, 1);
    },
  );
}

// One index serves the displayed digest, and one the scheduled digest.
const getUnreadIndex = lruMemoize(createUnreadIndex, { maxSize: 2 });

/**
 * Counts the unread rows that a digest at `time` announces, which excludes those
 * that retention can have deleted by then. Returns 0 while the digest is off.
 */
export const selectDigestCount = ({ notifications, settings }, time) =>
  settings.digestEnabled && time !== null
    ? getUnreadIndex(settings.retentionDays, time)(notifications).size
    : 0;
