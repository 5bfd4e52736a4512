import { isExempt, isGroupSummary } from '../../domain/capture/classifyPost';
import { normalizePayload } from '../../domain/capture/normalizePayload';
import { MINUTE_MS } from '../../domain/durations';
import { logFailure } from '../logFailure';
import { cancelAfterCommit } from './cancelAfterCommit';
import { recordPost } from './recordPost';

// A summary that arrives later than this after a child may have its own content.
const SUMMARY_WINDOW_MS = MINUTE_MS;

/**
 * Records a listener payload, then cancels it unless it is allowed. No timer
 * may lie on this path, because Android suspends timers in the background.
 */
export const captureNotification =
  (payload, isSweep = false) =>
  async (dispatch, getState, dependencies) => {
    const { appInfo, captureMemory, clock, persistence } = dependencies;
    const now = clock.getTime();
    const post = normalizePayload(payload, now);
    if (post === null || isExempt(post, appInfo.packageName)) {
      return;
    }
    const { key, postedAt, groupKey } = post;
    let shouldCancel = dispatch(recordPost(post, isSweep, now)) !== 'allowed';
    if (isGroupSummary(post)) {
      captureMemory.summaries.set(groupKey, { key, postedAt });
      const removedAt =
        captureMemory.childRemovalTimes.get(groupKey) ?? -Infinity;
      shouldCancel &&= Math.abs(now - removedAt) <= SUMMARY_WINDOW_MS;
    } else if (!shouldCancel) {
      captureMemory.childRemovalTimes.set(groupKey, -Infinity);
    }
    await (shouldCancel
      ? cancelAfterCommit(post, dependencies)
      : persistence.commit());
  };

/**
 * Cancels the summary of a notification that we cancelled. The listener
 * refuses while another child is active.
 */
export const cancelOrphanedSummary =
  ({ key, groupKey }) =>
  async (dispatch, getState, dependencies) => {
    const { summaries, childRemovalTimes } = dependencies.captureMemory;
    const summary = summaries.get(groupKey);
    if (!groupKey || summary?.key === key) {
      return;
    }
    childRemovalTimes.set(groupKey, dependencies.clock.getTime());
    if (summary) {
      await cancelAfterCommit(summary, dependencies);
    }
  };

/** Captures what is already in the status bar. Never rejects. */
export const sweepNotifications =
  () =>
  async (dispatch, getState, { listener }) => {
    try {
      const payloads = await listener.getActiveNotifications();
      await Promise.all(
        payloads.map(payload => dispatch(captureNotification(payload, true))),
      );
    } catch (error) {
      logFailure('sweep', error);
    }
  };
