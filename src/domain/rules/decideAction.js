import { isGroupChat } from '../capture/classifyPost';
import { MINUTE_MS } from '../durations';
import { hasSignInCode } from '../signIn/hasSignInCode';
import { hasListedPerson, hasListedWord } from './allowlist';

const RECENT_MESSAGE_WINDOW_MS = 5 * MINUTE_MS;
const REMINDER_CATEGORIES = ['reminder', 'event'];

// A calendar app can also be a mail or chat app.
const isReminder = ({ category, isFromCalendarApp, isMessage }) =>
  REMINDER_CATEGORIES.includes(category) ||
  (isFromCalendarApp && !isMessage && category !== 'email');

/** Returns the entries that can let `post` through; the others are history. */
const filterCurrentEntries = (post, entries, isGroup) =>
  entries.filter(
    (entry, index) =>
      entry.isNew ||
      index === entries.length - 1 ||
      (!isGroup && post.postedAt - entry.postedAt <= RECENT_MESSAGE_WINDOW_MS),
  );

/** @returns {import('../types').PostKind|undefined} */
function getPostKind(content) {
  if (hasSignInCode(content)) {
    return 'code';
  }
  if (isReminder(content.post)) {
    return 'reminder';
  }
  return content.post.isMessage ? 'message' : undefined;
}

/** Returns why `content` is allowed under any rule and focus mode, or null. */
function findContentReason(content, kind, { people, words, allowsCodes }) {
  if (hasListedPerson(content, people)) {
    return 'person';
  }
  if (hasListedWord(content, words)) {
    return 'word';
  }
  if (kind === 'code' && allowsCodes) {
    return 'code';
  }
  // The redacted sender or text may be a listed one.
  return content.post.isRedacted && people.length + words.length > 0
    ? 'unstorable'
    : null;
}

/** Returns why the app's rule or the focus mode allows `post`, or null. */
function findRuleReason(post, { allowlist, ruleMode, focusMode }) {
  if (ruleMode !== 'follow') {
    return ruleMode === 'allow' ? 'rule' : null;
  }
  if (allowlist.allowsReminders && isReminder(post)) {
    return 'reminder';
  }
  return focusMode === 'off' ? 'focus_off' : null;
}

/**
 * Applies the order in docs/rules.md to a post that is not exempt.
 *
 * @param {import('../types').Capture} capture
 * @param {{allowlist: import('./allowlist').Allowlist, ruleMode: string, focusMode: string}} policy
 * @returns {import('../types').Decision}
 */
export function decideAction({ post, entries, isBackfill }, policy) {
  const { allowlist, ruleMode, focusMode } = policy;
  const isGroup = isGroupChat(post, entries);
  const currentEntries = filterCurrentEntries(post, entries, isGroup);
  const content = { post, entries: currentEntries, isGroup };
  const kind = getPostKind(content);
  const reason =
    findContentReason(content, kind, allowlist) ?? findRuleReason(post, policy);
  if (reason) {
    return { action: 'allowed', reason, kind };
  }
  if (ruleMode === 'collect' || focusMode === 'collect_all' || isBackfill) {
    return { action: 'collected', kind };
  }

  // Hiding the post would also discard an older message that was let through.
  const history = {
    ...content,
    entries: entries.filter(entry => !currentEntries.includes(entry)),
  };
  const hasAllowedHistory =
    history.entries.length > 0 &&
    findContentReason(history, getPostKind(history), allowlist) !== null;
  return { action: hasAllowedHistory ? 'collected' : 'hidden', kind };
}
