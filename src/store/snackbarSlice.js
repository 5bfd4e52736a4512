import { createSlice } from '@reduxjs/toolkit';
import { formatCount } from '../domain/formatCount';

// Immer skips a frozen object, and would otherwise traverse every deleted record.
const freezePayload = payload => ({ payload: Object.freeze(payload) });

/**
 * `notice` is the latest ordinary message. `deletions` accumulate until they
 * are undone or dismissed, and a notice never replaces them. An `undoAction` is
 * a Redux action or a thunk. Never stored.
 */
const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState: { notice: null, deletions: [] },
  reducers: {
    /** `{message, undoAction}`; `undoAction` is optional. */
    snackbarShown: {
      prepare: freezePayload,
      reducer(snackbar, { payload }) {
        snackbar.notice = payload;
      },
    },
    /**
     * `{noun, count, message, undoAction}`. `noun` is singular, and `count`
     * defaults to 1. The optional `message` shows while this is the only deletion.
     */
    deletionAnnounced: {
      prepare: freezePayload,
      reducer(snackbar, { payload }) {
        snackbar.deletions.push(payload);
        snackbar.notice = null;
      },
    },
    noticeDismissed(snackbar) {
      snackbar.notice = null;
    },
    deletionsDismissed(snackbar) {
      snackbar.deletions = [];
    },
  },
});

export const {
  snackbarShown,
  deletionAnnounced,
  noticeDismissed,
  deletionsDismissed,
} = snackbarSlice.actions;

/** Returns, for example, "3 messages and 1 notification deleted". */
export function formatDeletions(deletions) {
  if (deletions.length === 1 && deletions[0].message) {
    return deletions[0].message;
  }
  const countsByNoun = new Map();
  for (const { noun, count = 1 } of deletions) {
    countsByNoun.set(noun, (countsByNoun.get(noun) ?? 0) + count);
  }
  const counts = Array.from(countsByNoun, ([noun, count]) =>
    formatCount(count, noun),
  );
  return `${counts.join(' and ')} deleted`;
}

export default snackbarSlice.reducer;
