import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'restroomCache',
  initialState: null,
  reducers: {
    /** `{id, centerLat, centerLon, landmarkName, fetchedAt, items}` */
    restroomsCached: (cache, { payload }) => payload,
  },
});

export const { restroomsCached } = slice.actions;
export default slice.reducer;
