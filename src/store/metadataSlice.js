import { createSlice } from '@reduxjs/toolkit';
import { postCaptured, retentionApplied } from './sharedActions';

const slice = createSlice({
  name: 'metadata',
  initialState: {
    // When counting began. An event can be older, as in a chat's message list.
    startedAt: null,
    retentionRanAt: null,
    // When a retention run found that the clock had jumped.
    clockJumpedAt: null,
    // The latest time in an id of format version 1.
    lastVersion1Time: 0,
    hasQuarantineNotice: false,
  },
  reducers: {
    retentionSkipped(metadata, { payload: { clockJumpedAt, now } }) {
      metadata.clockJumpedAt = clockJumpedAt;
      metadata.retentionRanAt = now;
    },
    quarantineNoticeDismissed(metadata) {
      metadata.hasQuarantineNotice = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(postCaptured, (metadata, { payload: { observedAt } }) => {
        metadata.startedAt = Math.min(
          observedAt,
          metadata.startedAt ?? Infinity,
        );
      })
      .addCase(retentionApplied, (metadata, { payload: { now } }) => {
        metadata.clockJumpedAt = null;
        metadata.retentionRanAt = now;
      }),
});

export const { retentionSkipped, quarantineNoticeDismissed } = slice.actions;
export default slice.reducer;
