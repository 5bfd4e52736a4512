import { createBoundedMap } from '../../domain/createBoundedMap';
import { memoizeByReference } from '../../domain/memoizeByReference';

const CACHE_SIZE = 1000;

const getCaptureCache = memoizeByReference(() => ({
  // key → the result of `countContentChanges`
  contentChanges: createBoundedMap(CACHE_SIZE),
  // key → `{postedAt, hasCancelFailed}` of its latest hidden post
  hiddenPosts: createBoundedMap(CACHE_SIZE),
  // record id → `postedAt` of the post whose content intent opens the record
  intentTimes: createBoundedMap(CACHE_SIZE),
  // groupKey → the `GroupState` of groupSummaries.js
  groups: createBoundedMap(CACHE_SIZE),
  // For each running backfill, the set of keys posted since it began.
  postedKeySets: new Set(),
}));

/**
 * Returns what capture keeps in memory between posts. Deleting all data changes
 * `listIdentity`, which discards it.
 */
export const selectCaptureCache = state =>
  getCaptureCache(state.notifications.listIdentity);
