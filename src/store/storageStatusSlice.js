import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storageStatus',
  initialState: {
    // `loading`, `ready`, `read_failed` or `newer_format`
    loadStatus: 'loading',
    hasSaveFailed: false,
    isSaveStalled: false,
  },
  reducers: {
    loadStatusChanged(status, { payload: loadStatus }) {
      status.loadStatus = loadStatus;
    },
    saveFinished(status, { payload: isSaved }) {
      status.hasSaveFailed = !isSaved;
      status.isSaveStalled = false;
    },
    saveStalled(status) {
      status.isSaveStalled = true;
    },
  },
});

export const selectHasLoadFailed = ({ storageStatus: { loadStatus } }) =>
  loadStatus !== 'loading' && loadStatus !== 'ready';

export const { loadStatusChanged, saveFinished, saveStalled } = slice.actions;
export default slice.reducer;
