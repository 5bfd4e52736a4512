import { isAllowlisted } from './allowlist';

const FOCUS_ACTIONS = { collect_all: 'collected', hide_all: 'hidden' };

/**
 * A backfill never hides.
 *
 * @param {import('./types').Capture} capture
 * @returns {import('./types').Decision}
 */
export function decideAction(capture, { allowlist, ruleMode, focusMode }) {
  const { post, entries, isBackfill } = capture;
  const kind = post.isMessage ? 'message' : undefined;
  if (isAllowlisted(post, entries, allowlist)) {
    return { action: 'allowed', reason: 'person', kind };
  }
  if (ruleMode === 'allow') {
    return { action: 'allowed', reason: 'rule', kind };
  }
  if (ruleMode === 'follow' && focusMode === 'off') {
    return { action: 'allowed', reason: 'focus_off', kind };
  }
  const isCollected = ruleMode === 'collect' || isBackfill;
  return { action: isCollected ? 'collected' : FOCUS_ACTIONS[focusMode], kind };
}
