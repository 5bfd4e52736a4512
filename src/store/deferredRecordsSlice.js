import { createAction } from '@reduxjs/toolkit';
import { createPlainReducer } from './createPlainReducer';
import { postCaptured } from './sharedActions';

export const deferralStarted = createAction('deferredRecords/deferralStarted');
export const deferralEnded = createAction('deferredRecords/deferralEnded');

/**
 * The records captured while the user scrolls or touches a list, which that
 * list does not draw yet. Null while no list defers records. Never stored.
 */
export default createPlainReducer(() => null, {
  [deferralStarted.type]: () => [],
  [deferralEnded.type]: () => null,
  [postCaptured.type]: (deferredRecords, { records }) =>
    deferredRecords && records.length > 0
      ? deferredRecords.concat(records)
      : deferredRecords,
});
