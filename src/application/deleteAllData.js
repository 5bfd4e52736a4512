import { snackbarShown } from '../store/snackbarSlice';
import { commitState } from './commitState';
import { logFailure } from './logFailure';

/** The digest and the indicator go as a result of the emptied state. */
export const deleteAllData =
  () =>
  async (dispatch, getState, { listener, persistence }) => {
    try {
      await listener.clearCaches();
      await persistence.clear();
    } catch (error) {
      logFailure('deleteAllData', error);
      const message = 'Your data could not be deleted. Try again.';
      dispatch(snackbarShown({ message }));
    }
    await dispatch(commitState());
  };
