import { createAction } from '@reduxjs/toolkit';
import { createPlainReducer } from './createPlainReducer';
import { postCaptured, retentionApplied } from './sharedActions';

const INITIAL_HISTORY = {
  // When counting began. An event can be older, as in a chat's message history.
  startedAt: null,
  retentionRanAt: null,
  hasQuarantineNotice: false,
};

export const quarantineNoticeDismissed = createAction(
  'history/quarantineNoticeDismissed',
);

export default createPlainReducer(() => INITIAL_HISTORY, {
  [postCaptured.type]: (history, { observedAt }) =>
    observedAt < (history.startedAt ?? Infinity)
      ? { ...history, startedAt: observedAt }
      : history,

  [retentionApplied.type]: (history, { now }) => ({
    ...history,
    retentionRanAt: now,
  }),

  [quarantineNoticeDismissed.type]: history => ({
    ...history,
    hasQuarantineNotice: false,
  }),
});
