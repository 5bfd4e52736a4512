import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storageStatus',
  initialState: {
    // `loading`, `ready`, `read_failed` or `newer_format`
    loadStatus: 'loading',
    hasSaveFailed: false,
  },
  reducers: {
    loadStatusChanged(status, { payload: loadStatus }) {
      status.loadStatus = loadStatus;
    },
    saveFinished(status, { payload: isSaved }) {
      status.hasSaveFailed = !isSaved;
    },
  },
});

export const selectHasLoadFailed = ({ storageStatus: { loadStatus } }) =>
  loadStatus !== 'loading' && loadStatus !== 'ready';

export const { loadStatusChanged, saveFinished } = slice.actions;
export default slice.reducer;
