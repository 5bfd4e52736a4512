import { createSlice } from '@reduxjs/toolkit';
import {
  postCaptured,
  retentionApplied,
  retentionSkipped,
} from './sharedActions';

const slice = createSlice({
  name: 'metadata',
  initialState: {
    // When counting began. An event can be older, as in a chat's message list.
    startedAt: null,
    retentionRanAt: null,
    // When a retention run found that the clock had jumped.
    clockJumpedAt: null,
    // The latest `recordCutoff` that retention has applied.
    maxRecordCutoff: 0,
    // The latest time in an id of format version 1.
    lastVersion1Time: 0,
    hasQuarantineNotice: false,
  },
  reducers: {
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
      .addCase(retentionSkipped, (metadata, { payload }) => {
        metadata.clockJumpedAt = payload.clockJumpedAt;
        metadata.retentionRanAt = payload.now;
      })
      .addCase(retentionApplied, (metadata, { payload }) => {
        const { recordCutoff, now } = payload;
        metadata.maxRecordCutoff = Math.max(
          metadata.maxRecordCutoff,
          recordCutoff,
        );
        metadata.clockJumpedAt = null;
        metadata.retentionRanAt = now;
      }),
});

export const { quarantineNoticeDismissed } = slice.actions;
export default slice.reducer;
