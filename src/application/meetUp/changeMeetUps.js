import { nanoid } from '@reduxjs/toolkit';
import { validateMeetUp } from '../../domain/meetUp/validateMeetUp';
import {
  meetUpDeleted,
  meetUpSaved,
  selectMeetUp,
} from '../../store/meetUpsSlice';
import { deletionAnnounced, snackbarShown } from '../../store/snackbarSlice';
import { commitState } from '../commitState';

/**
 * Creates a Meet Up, or updates the one with `id`. Resolves to its id once it
 * is stored. After a failed save it reverts the change and resolves to null.
 */
export const saveMeetUp =
  (fields, id = nanoid()) =>
  async (dispatch, getState, { clock }) => {
    const invalidNames = Object.keys(validateMeetUp(fields));
    if (invalidNames.length > 0) {
      throw new RangeError(`fields has invalid ${invalidNames.join(', ')}`);
    }
    const previous = selectMeetUp(getState(), id);
    const updatedAt = clock.getTime();
    const createdAt = previous?.createdAt ?? updatedAt;
    dispatch(meetUpSaved({ id, ...fields, createdAt, updatedAt }));
    if (await dispatch(commitState())) {
      return id;
    }
    dispatch(previous ? meetUpSaved(previous) : meetUpDeleted(id));
    return null;
  };

export const deleteMeetUp = meetUp => async dispatch => {
  const undoAction = meetUpSaved(meetUp);
  dispatch(meetUpDeleted(meetUp.id));
  if (await dispatch(commitState())) {
    dispatch(
      deletionAnnounced({
        noun: 'Meet Up',
        message: 'Meet Up deleted',
        undoAction,
      }),
    );
  } else {
    dispatch(undoAction);
    dispatch(snackbarShown({ message: 'Couldn’t delete the Meet Up' }));
  }
};
