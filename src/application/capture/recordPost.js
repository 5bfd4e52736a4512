import { isAllowlisted } from '../../domain/allowlist';
import { isGroupSummary } from '../../domain/capture/classifyPost';
import { extractEntries } from '../../domain/capture/extractEntries';
import {
  identifyEntries,
  isSuperseded,
  recoverIdentity,
} from '../../domain/capture/identifyEntries';
import { planCapture } from '../../domain/capture/planCapture';
import { resolveAction } from '../../domain/capture/resolveAction';
import { getEffectiveFocus } from '../../domain/focus';
import { deriveRule } from '../../domain/rules';
import { getContactIndex } from '../../domain/senders';
import { selectEventsById } from '../../store/selectors/events';
import { selectRow } from '../../store/selectors/inbox';
import { selectRule } from '../../store/selectors/rules';
import { postCaptured } from '../../store/sharedActions';

/** Searches `records`, which ascend by time, back to `minPostedAt`. */
function findRecord(records, id, minPostedAt) {
  const record = records.findLast(
    other => other.id === id || other.postedAt < minPostedAt,
  );
  return record?.id === id ? record : null;
}

/**
 * Decides the action for `post` and dispatches its records, events and rule.
 * Returns the action. It is synchronous, so posts apply in arrival order.
 */
export const recordPost =
  (post, isSweep, now) =>
  (dispatch, getState, { captureMemory }) => {
    const state = getState();
    const storedRule = selectRule(state, post.packageName);
    const rule = deriveRule(storedRule, post, now);
    const isSummary = isGroupSummary(post);
    const entries = isSummary ? [] : extractEntries(post);
    const requestedAction = resolveAction({
      isAllowlisted: isAllowlisted(post, entries, state.allowlist),
      ruleMode: rule.mode,
      focusMode: getEffectiveFocus(state.focus, now).mode,
      isSweep,
    });

    const records = selectRow(state, post.key)?.records ?? [];
    const previous =
      captureMemory.identities.get(post.key) ?? recoverIdentity(records, post);
    const identity = identifyEntries(post, entries, previous, isSweep);
    const contactIndex = getContactIndex(state.device.contacts);
    const { appLabel } = rule;
    const plan = planCapture(
      { post, appLabel, entries, identity, isSweep, contactIndex, now },
      requestedAction,
      {
        eventsById: selectEventsById(state),
        findRecord: (id, minPostedAt) => findRecord(records, id, minPostedAt),
        recordCount: state.notifications.count,
      },
    );

    dispatch(
      postCaptured({
        ...plan,
        rule,
        isRuleChanged: rule !== storedRule,
        observedAt: isSweep ? now : post.postedAt,
        now,
      }),
    );
    if (plan.action === 'collected') {
      identity.collectedHash = identity.contentHash;
    }
    if (isSummary) {
      return requestedAction;
    }
    if (!isSuperseded(post, previous)) {
      captureMemory.identities.set(post.key, identity);
    }
    return plan.action;
  };
