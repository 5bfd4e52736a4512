import { readEligiblePost } from '../../src/application/capture/captureNotification';
import { isGroupSummary } from '../../src/domain/capture/classifyPost';
import { extractEntries } from '../../src/domain/capture/extractEntries';
import { identifyEntries } from '../../src/domain/capture/identifyEntries';
import { selectCaptureLookups } from '../../src/store/selectors/captureLookups';

const REASON_TEXTS = {
  person: 'the sender is a listed person',
  word: 'it has a listed word',
  code: 'it is a sign-in code or an approval request',
  rule: 'the app’s rule is Allow',
  reminder: 'it is a reminder',
  focus_off: 'focus was off',
  unstorable: 'it cannot be stored',
};

function getExemptReason({ progress, progressMax }, { settings }) {
  if (!settings.hasCompletedOnboarding) {
    return 'Onboarding is not finished';
  }
  return progress < progressMax
    ? 'it is still in progress'
    : 'this kind is never collected';
}

/**
 * Reads from the app's state what it did with `payload`. Returns
 * `{action, reason, isRepost}`; `action` is an event's, or `untouched`.
 */
export function getPostOutcome({ store, services }, payload) {
  const state = store.getState();
  const post = readEligiblePost(payload, state, services);
  if (post === null) {
    return { action: 'untouched', reason: getExemptReason(payload, state) };
  }
  const lookups = selectCaptureLookups(state);
  const entry = identifyEntries(post, extractEntries(post), lookups).at(-1);
  const event = lookups.getEvent(entry.id);
  if (event === undefined) {
    const reason = isGroupSummary(post) ? 'it is a group summary' : undefined;
    return { action: 'untouched', reason };
  }
  return {
    action: event.action,
    reason: REASON_TEXTS[event.reason],
    isRepost: entry.sentAt === null && event.postedAt !== post.postedAt,
  };
}
