/**
 * A group summary that describes children is cancelled after them and is not
 * stored. One that stays alone for `SUMMARY_WINDOW_MS` has its own content, and
 * the next backfill or post in its group captures it.
 */

import { isGroupSummary } from '../../domain/capture/classifyPost';
import { extractEntries } from '../../domain/capture/extractEntries';
import { SECOND_MS } from '../../domain/durations';
import { selectDecision } from '../../store/selectors/decision';
import { cancelAfterCommit } from './cancelAfterCommit';
import { selectCaptureCache } from './captureCache';
import { captureNotification, readEligiblePost } from './captureNotification';

/**
 * @typedef {object} GroupState
 * @property {?object} summary The payload of a summary that is not captured.
 * @property {boolean} hasChildren Whether `summary` describes children.
 * @property {object} [standaloneSummary] The payload of a summary that was captured.
 * @property {{key: string, postedAt: number}} [lastChild]
 * @property {number} [childCancelledAt] When we last cancelled a child.
 */

const SUMMARY_WINDOW_MS = 5 * SECOND_MS;

const isWithinWindow = (time, otherTime) =>
  Math.abs(time - otherTime) <= SUMMARY_WINDOW_MS;

const isSamePost = (payload, other) =>
  payload.key === other?.key && payload.postedAt === other.postedAt;

const findChildren = ({ groupKey }, payloads) =>
  payloads.filter(
    other => groupKey && other.groupKey === groupKey && !isGroupSummary(other),
  );

/** @returns {GroupState} */
function getGroup(state, { groupKey, key }) {
  const { groups } = selectCaptureCache(state);
  const group = groups.get(groupKey ?? key) ?? {
    summary: null,
    hasChildren: false,
  };
  groups.set(groupKey ?? key, group);
  return group;
}

/** Cancels `summary` without storing it, unless the rules now allow it. */
const cancelSummary = summary => async (dispatch, getState, dependencies) => {
  const post = readEligiblePost(summary, getState(), dependencies);
  if (post === null) {
    return;
  }
  const { action } = selectDecision(getState(), {
    post,
    entries: extractEntries(post),
    isBackfill: true,
    now: dependencies.clock.getTime(),
  });
  if (action !== 'allowed') {
    await cancelAfterCommit(post, dependencies);
  }
};

const captureOrCancelSummary =
  summary => (dispatch, getState, dependencies) => {
    const post = readEligiblePost(summary, getState(), dependencies);
    const hasText =
      post && (post.title ?? post.text ?? post.subText ?? post.messages[0]);
    return dispatch(
      hasText ? captureNotification(summary, true) : cancelSummary(summary),
    );
  };

const captureStandaloneSummary = summary => (dispatch, getState) => {
  const group = getGroup(getState(), summary);
  group.summary = null;
  group.standaloneSummary = summary;
  return dispatch(captureOrCancelSummary(summary));
};

/** Captures `summary` if its children were removed before `child` arrived. */
const captureChildlessSummary =
  (summary, child) =>
  async (dispatch, getState, { listener }) => {
    // The listener reports only the removals that we caused.
    const payloads = await listener.getActiveNotifications();
    if (
      getGroup(getState(), summary).summary === summary &&
      payloads.some(payload => isSamePost(payload, summary)) &&
      findChildren(summary, payloads).every(({ key }) => key === child.key)
    ) {
      await dispatch(captureStandaloneSummary(summary));
    }
  };

/** Captures the summary of the group if it was alone until `payload` arrived. */
export const captureEarlierSummary = payload => (dispatch, getState) => {
  const { summary, hasChildren, lastChild } = getGroup(getState(), payload);
  if (summary === null || isWithinWindow(payload.postedAt, summary.postedAt)) {
    return null;
  }
  if (!hasChildren) {
    return dispatch(captureStandaloneSummary(summary));
  }
  const isLateChild =
    !isGroupSummary(payload) &&
    payload.key !== lastChild?.key &&
    !isWithinWindow(payload.postedAt, lastChild?.postedAt);
  return isLateChild
    ? dispatch(captureChildlessSummary(summary, payload))
    : null;
};

export function registerChild(state, payload) {
  const group = getGroup(state, payload);
  group.hasChildren = true;
  group.lastChild = { key: payload.key, postedAt: payload.postedAt };
}

export const handleSummaryPost =
  summary =>
  async (dispatch, getState, { listener }) => {
    const group = getGroup(getState(), summary);
    const followsCancel = isWithinWindow(
      summary.postedAt,
      group.childCancelledAt,
    );
    group.summary = summary;
    group.hasChildren =
      followsCancel ||
      isWithinWindow(summary.postedAt, group.lastChild?.postedAt);
    if (followsCancel) {
      await dispatch(cancelSummary(summary));
    } else if (!group.hasChildren && group.lastChild) {
      // The listener does not report children that the user dismissed.
      const payloads = await listener.getActiveNotifications();
      group.hasChildren ||=
        group.summary === summary && findChildren(summary, payloads).length > 0;
    }
  };

/** Handles a `summary` that a backfill found among `payloads`. */
export const backfillSummary =
  (summary, payloads) =>
  async (dispatch, getState, { clock }) => {
    const now = clock.getTime();
    const group = getGroup(getState(), summary);
    const children = findChildren(summary, payloads);
    const hadChildren = group.hasChildren && isSamePost(summary, group.summary);
    const hasChildren = children.some(
      child =>
        hadChildren || child.postedAt - summary.postedAt <= SUMMARY_WINDOW_MS,
    );
    const isRecent =
      children.length === 0 && isWithinWindow(now, summary.postedAt);
    const isStandalone = isSamePost(summary, group.standaloneSummary);
    if (hadChildren && isWithinWindow(now, group.childCancelledAt)) {
      await dispatch(cancelSummary(summary));
    } else if (!isStandalone && (hasChildren || isRecent)) {
      group.summary = summary;
      group.hasChildren = hasChildren || hadChildren;
    } else {
      await dispatch(captureStandaloneSummary(summary));
    }
  };

/**
 * Cancels the summary of a notification that we cancelled. The listener
 * refuses while another child is active.
 */
export const cancelOrphanedSummary =
  removed =>
  async (dispatch, getState, { clock, listener }) => {
    const group = getGroup(getState(), removed);
    const { summary, standaloneSummary } = group;
    if ([summary?.key, standaloneSummary?.key].includes(removed.key)) {
      return;
    }
    group.childCancelledAt = clock.getTime();
    if (summary !== null) {
      group.hasChildren = true;
      await dispatch(cancelSummary(summary));
    } else if (standaloneSummary) {
      // The listener refused its first cancel if `removed` was already posted.
      const payloads = await listener.getActiveNotifications();
      if (payloads.some(payload => isSamePost(payload, standaloneSummary))) {
        await dispatch(captureOrCancelSummary(standaloneSummary));
      }
    }
  };
