import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'restroomCache',
  initialState: null,
  reducers: {
    /** The payload is a `RestroomCache`. */
    restroomsCached: (cache, { payload }) => payload,
  },
});

export const { restroomsCached } = slice.actions;
export default slice.reducer;
