import { snackbarShown } from '../store/snackbarSlice';
import { commitState } from './commitState';
import { logFailure } from './logFailure';

/** `startEffects` observes the reset state and cancels our own notifications. */
export const deleteAllData =
  () =>
  async (dispatch, getState, { listener, persistence }) => {
    await listener
      .clearCaches()
      .catch(error => logFailure('clearCaches', error));
    try {
      await persistence.clear();
    } catch (error) {
      logFailure('deleteAllData', error);
      const message = 'Your data could not be deleted. Try again.';
      dispatch(snackbarShown({ message }));
    }
    await dispatch(commitState());
  };
