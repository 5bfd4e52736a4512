import { createSlice, original } from '@reduxjs/toolkit';
import { memoizeByReference } from '../domain/memoizeByReference';
import {
  appendItems,
  createList,
  filterItems,
  getItems,
  mapItems,
} from './chunkedList';

const MAX_CHUNK_MEET_UP_COUNT = 16;

const fitsChunk = meetUps => meetUps.length <= MAX_CHUNK_MEET_UP_COUNT;

export const appendMeetUps = (list, meetUps) =>
  appendItems(list, meetUps, fitsChunk);

const getMeetUps = memoizeByReference(getItems);

export const selectMeetUps = state => getMeetUps(state.meetUps);

export const selectMeetUp = (state, id) =>
  selectMeetUps(state).find(meetUp => meetUp.id === id);

// The chunked list compares by reference, so the reducers pass it no Immer draft.
const slice = createSlice({
  name: 'meetUps',
  initialState: createList,
  reducers: {
    /** Adds a Meet Up, or replaces the one that has its `id`. */
    meetUpSaved(draft, { payload: meetUp }) {
      const list = original(draft);
      return getMeetUps(list).some(({ id }) => id === meetUp.id)
        ? mapItems(list, stored => (stored.id === meetUp.id ? meetUp : stored))
        : appendMeetUps(list, [meetUp]);
    },

    meetUpDeleted: (draft, { payload: id }) =>
      filterItems(original(draft), meetUp => meetUp.id !== id),
  },
});

export const { meetUpSaved, meetUpDeleted } = slice.actions;
export default slice.reducer;
