import { logFailure } from '../logFailure';
import { selectCaptureCache } from './captureCache';

/**
 * Fires the content intent of the post that carried `record`, or else launches
 * its app. Resolves to `thread`, `app` or `unavailable`.
 */
export const openRecordSource =
  ({ id, packageName, key, isWorkProfile }) =>
  (dispatch, getState, { listener }) => {
    // No post has the time 0, so the listener launches the app.
    const postedAt = selectCaptureCache(getState()).intentTimes.get(id) ?? 0;
    return listener
      .openSource(packageName, key, postedAt, isWorkProfile)
      .catch(error => {
        logFailure('openSource', error);
        return 'unavailable';
      });
  };
