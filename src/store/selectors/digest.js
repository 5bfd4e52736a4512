import { lruMemoize } from '@reduxjs/toolkit';
import { addDays } from 'date-fns/addDays';
import { getRowId } from '../../domain/getRowId';
import { getRetentionCutoff } from '../../domain/retention';
import { createListIndex } from './createListIndex';

const ZERO_COUNTS = [0, 0, 0];

/** Adds `increment` per unread record to each counter whose `cutoff` it meets. */
function updateCounters(counters, records, increment) {
  for (const record of records.filter(({ isRead }) => !isRead)) {
    const rowId = getRowId(record);
    for (const { cutoff, countsByRowId } of counters) {
      if (record.capturedAt >= cutoff) {
        const count = (countsByRowId.get(rowId) ?? 0) + increment;
        if (count === 0) {
          countsByRowId.delete(rowId);
        } else {
          countsByRowId.set(rowId, count);
        }
      }
    }
  }
}

// The arguments change about once a day; in between, the index is incremental.
const createCounterIndex = lruMemoize((retentionDays, firedAt, dueAt) =>
  createListIndex(
    () =>
      [firedAt ?? dueAt, dueAt, addDays(dueAt, 1)].map(time => ({
        cutoff: getRetentionCutoff(retentionDays, time),
        countsByRowId: new Map(),
      })),
    (counters, removedRecords, addedRecords) => {
      updateCounters(counters, removedRecords, -1);
      updateCounters(counters, addedRecords, 1);
    },
  ),
);

/**
 * Returns the unread row counts of the last digest, the next one and the one
 * after it. Each excludes the rows that retention can have deleted by its time.
 */
export function selectDigestCounts(
  { notifications, settings },
  { firedAt, dueAt } = settings.digestStatus,
) {
  if (dueAt === null) {
    return ZERO_COUNTS;
  }
  const getCounters = createCounterIndex(
    settings.retentionDays,
    firedAt,
    dueAt,
  );
  return getCounters(notifications).map(
    ({ countsByRowId }) => countsByRowId.size,
  );
}
