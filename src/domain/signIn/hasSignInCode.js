import { createBoundedMap } from '../createBoundedMap';
import { hashValues } from '../hashValues';
import { parseSender, removeMessageCount } from '../senders';
import { isSignInText } from './isSignInText';

// Each post of a chat repeats up to 25 earlier messages.
const resultCache = createBoundedMap(500);

// A group's name is not about its messages, and a sender's number is no code.
const isTitleContent = ({ title, isMessage }, isGroup) =>
  title !== null && !isGroup && !(isMessage && parseSender(title).senderNumber);

function isSignInEntry({ contentHash, text }, titleLine, titleHash) {
  const cacheKey = `${titleHash}:${contentHash}`;
  let result = resultCache.get(cacheKey);
  if (result === undefined) {
    result = isSignInText(titleLine + text);
    resultCache.set(cacheKey, result);
  }
  return result;
}

/** Android redacts a post when it detects a one-time code in it. */
export function hasSignInCode({ post, entries, isGroup }) {
  const titleLine = isTitleContent(post, isGroup)
    ? `${removeMessageCount(post.title)}\n`
    : '';
  const titleHash = hashValues([titleLine]);
  return (
    post.isRedacted ||
    entries.some(entry => isSignInEntry(entry, titleLine, titleHash))
  );
}
