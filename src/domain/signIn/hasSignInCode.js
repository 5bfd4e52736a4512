import { createBoundedMap } from '../createBoundedMap';
import { parseSender } from '../senders';
import { isSignInText } from './isSignInText';

// Each post of a chat repeats up to 25 earlier messages.
const resultsByContentHash = createBoundedMap(500);

// A group's name is not about its messages, and a sender's number is no code.
const isTitleContent = ({ title, isMessage }, isGroup) =>
  title !== null && !isGroup && !(isMessage && parseSender(title).senderNumber);

function isSignInEntry({ contentHash, text }, post, isGroup) {
  let result = resultsByContentHash.get(contentHash);
  if (result === undefined) {
    result = isSignInText(
      isTitleContent(post, isGroup) ? `${post.title}\n${text}` : text,
    );
    resultsByContentHash.set(contentHash, result);
  }
  return result;
}

/** Android redacts a post when it detects a one-time code in it. */
export const hasSignInCode = ({ post, entries, isGroup }) =>
  post.isRedacted || entries.some(entry => isSignInEntry(entry, post, isGroup));
