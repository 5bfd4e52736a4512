import { logFailure } from '../logFailure';
import { refreshPermission, requestPermission } from '../permissions';

/** Resolves to `{point}`, or to a `{failure}` of denied, blocked or no_fix. */
export const locateUser =
  ({ shouldPrompt }) =>
  async (dispatch, getState, { location }) => {
    try {
      let status = await dispatch(refreshPermission('location'));
      if (status !== 'granted' && shouldPrompt) {
        status = await dispatch(requestPermission('location'));
      }
      return status === 'granted'
        ? { point: await location.getCurrentPosition() }
        : { failure: status };
    } catch (error) {
      logFailure('locateUser', error);
      return { failure: 'no_fix' };
    }
  };
