import { createAction } from '@reduxjs/toolkit';
import { memoizeByReference } from '../domain/memoizeByReference';
import {
  appendItems,
  createList,
  filterItems,
  getItems,
  replaceItem,
} from './chunkedList';
import { createPlainReducer } from './createPlainReducer';

const MAX_CHUNK_MEET_UP_COUNT = 16;

const fitsChunk = meetUps => meetUps.length <= MAX_CHUNK_MEET_UP_COUNT;

export const appendMeetUps = (list, meetUps) =>
  appendItems(list, meetUps, fitsChunk);

const getMeetUps = memoizeByReference(getItems);

export const selectMeetUps = state => getMeetUps(state.meetUps);

export const selectMeetUp = (state, id) =>
  selectMeetUps(state).find(meetUp => meetUp.id === id);

/** A whole Meet Up, which replaces the one with its `id`. */
export const meetUpSaved = createAction('meetUps/meetUpSaved');
/** An id. */
export const meetUpDeleted = createAction('meetUps/meetUpDeleted');

export default createPlainReducer(createList, {
  [meetUpSaved.type]: (list, meetUp) => {
    const stored = getMeetUps(list).find(({ id }) => id === meetUp.id);
    return stored
      ? replaceItem(list, stored, [meetUp])
      : appendMeetUps(list, [meetUp]);
  },

  [meetUpDeleted.type]: (list, id) =>
    filterItems(list, meetUp => meetUp.id !== id),
});
