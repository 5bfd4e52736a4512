import { isGroupSummary } from '../../domain/capture/classifyPost';
import { logFailure } from '../logFailure';
import { selectCaptureCache } from './captureCache';
import { captureNotification } from './captureNotification';
import { backfillSummary } from './groupSummaries';

/** Captures what is already in the status bar. Never hides and never rejects. */
export const backfillNotifications =
  () =>
  async (dispatch, getState, { listener }) => {
    const { hiddenPosts, postedKeySets } = selectCaptureCache(getState());
    const postedKeys = new Set();

    // `handlePost` decides the posts that were queued or arrive meanwhile, and
    // a hidden post stays in the status bar until its cancel takes effect.
    const isHandledAsPost = ({ key, postedAt }) => {
      const hiddenPost = hiddenPosts.get(key);
      return (
        postedKeys.has(key) ||
        (hiddenPost?.hasCancelFailed === false &&
          hiddenPost.postedAt === postedAt)
      );
    };

    postedKeySets.add(postedKeys);
    try {
      const payloads = await listener.getActiveNotifications();
      const thunks = payloads
        .filter(payload => !isHandledAsPost(payload))
        .map(payload =>
          isGroupSummary(payload)
            ? backfillSummary(payload, payloads)
            : captureNotification(payload, true),
        );
      await Promise.all(thunks.map(thunk => dispatch(thunk)));
    } catch (error) {
      logFailure('backfill', error);
    } finally {
      postedKeySets.delete(postedKeys);
    }
  };
