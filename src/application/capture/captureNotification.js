import { isExempt } from '../../domain/capture/classifyPost';
import { computeChanges } from '../../domain/capture/computeChanges';
import { extractEntries } from '../../domain/capture/extractEntries';
import { identifyEntries } from '../../domain/capture/identifyEntries';
import {
  countContentChanges,
  isLiveStatus,
} from '../../domain/capture/liveStatus';
import { normalizePayload } from '../../domain/capture/normalizePayload';
import { selectCaptureLookups } from '../../store/selectors/captureLookups';
import { selectDecision } from '../../store/selectors/decision';
import { postCaptured } from '../../store/sharedActions';
import { cancelAfterCommit } from './cancelAfterCommit';
import { selectCaptureCache } from './captureCache';

/** Returns the post in `payload`, or null if capture must leave it untouched. */
export function readEligiblePost(payload, state, { appInfo, clock }) {
  const post = normalizePayload(payload, clock.getTime());
  const isEligible =
    state.settings.hasCompletedOnboarding &&
    post !== null &&
    !isExempt(post, appInfo.packageName);
  return isEligible ? post : null;
}

/**
 * Takes one notification from payload to cancel. Everything before the commit
 * is synchronous, so posts apply in arrival order. No step may wait for a
 * timer, because Android suspends timers in the background.
 */
export const captureNotification =
  (payload, isBackfill) => async (dispatch, getState, dependencies) => {
    const state = getState();
    const cache = selectCaptureCache(state);
    const now = dependencies.clock.getTime();

    // 1. Read the payload.
    const post = readEligiblePost(payload, state, dependencies);
    if (post === null) {
      return;
    }

    // 2. Split it into entries, and recognise those that were posted before.
    const lookups = selectCaptureLookups(state);
    const entries = identifyEntries(post, extractEntries(post), lookups);
    const newestEntry = entries[entries.length - 1];

    // 3. Leave a live status untouched.
    const observedAt = isBackfill ? now : post.postedAt;
    const contentChanges = countContentChanges(
      cache.contentChanges.get(post.key),
      newestEntry.contentHash,
      observedAt,
    );
    cache.contentChanges.set(post.key, contentChanges);
    if (isLiveStatus(post, contentChanges)) {
      return;
    }

    // 4. Decide the action, and append the records and events.
    const capture = { post, entries, isBackfill, now };
    const decision = selectDecision(state, capture);
    const changes = computeChanges(capture, decision, lookups);
    for (const { id } of [...changes.records, newestEntry]) {
      cache.intentTimes.set(id, post.postedAt);
    }
    dispatch(postCaptured({ ...changes, post, isBackfill, observedAt, now }));

    // 5. Commit, and only then cancel.
    if (changes.action === 'allowed') {
      await dependencies.persistence.commit();
    } else if (changes.action === 'collected') {
      await cancelAfterCommit(post, dependencies);
    } else {
      const hiddenPost = { postedAt: post.postedAt, hasCancelFailed: false };
      cache.hiddenPosts.set(post.key, hiddenPost);
      hiddenPost.hasCancelFailed = !(await cancelAfterCommit(
        post,
        dependencies,
      ));
    }
  };
