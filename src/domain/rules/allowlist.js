import { memoizeByReference } from '../memoizeByReference';
import { parseSender } from '../senders';
import { foldQuery, foldText } from '../textSearch';
import { containsPhrase } from '../wordBoundaries';
import {
  containsListedName,
  equalsListedName,
  isNumberListed,
} from './allowlistPeople';

/**
 * What the screens call "Always let through".
 *
 * @typedef {object} Allowlist
 * @property {boolean} allowsCodes
 * @property {boolean} allowsReminders
 * @property {import('./allowlistPeople').Person[]} people
 * @property {string[]} words
 */

/** @type {Allowlist} */
export const INITIAL_ALLOWLIST = {
  allowsCodes: true,
  allowsReminders: true,
  people: [],
  words: [],
};

// An unnamed group has its members as its title, and may lack the group flag.
const MEMBER_SEPARATOR = /[,&、،]/;
const SENDER_PREFIX = /^([^:\n]{1,60}): /;
const SENDER_SUFFIX = /: ([^:]+)$/;

function isTitleListed(post, isGroup, people) {
  const { title } = post;
  if (title === null) {
    return false;
  }
  if (post.messages.length > 0 && (isGroup || MEMBER_SEPARATOR.test(title))) {
    return false;
  }
  // Some mail apps set no category, but a headline can also mention a name.
  const isSender = post.isMessage || post.category === 'email';
  return (
    (isSender ? containsListedName : equalsListedName)(title, people) ||
    isNumberListed(parseSender(title).senderNumber, people)
  );
}

/** Returns the sender in "Name: text" or "Group: Name", or undefined. */
function findGroupSender({
  isGroupConversation,
  isMessage,
  messages,
  text,
  title,
  conversationTitle,
}) {
  const hasGroupTitle =
    isMessage &&
    messages.length === 0 &&
    title?.startsWith(conversationTitle ?? '') &&
    (isGroupConversation || MEMBER_SEPARATOR.test(title));
  return hasGroupTitle
    ? (title.match(SENDER_SUFFIX) ?? text?.match(SENDER_PREFIX))?.[1]
    : undefined;
}

/** Whether one of `people` sent `post` or one of its `entries`. */
export function hasListedPerson({ post, entries, isGroup }, people) {
  if (people.length === 0) {
    return false;
  }
  const groupSender = findGroupSender(post);
  if (groupSender) {
    // A title such as "Lind, Tomas" is one person, not a list of members.
    return (
      containsListedName(groupSender, people) ||
      equalsListedName(post.title, people)
    );
  }
  const senderNames = new Set(entries.map(entry => entry.senderName));
  return (
    entries.some(entry => isNumberListed(entry.senderNumber, people)) ||
    containsListedName(Array.from(senderNames).join('\0'), people) ||
    (!senderNames.has(post.title) && isTitleListed(post, isGroup, people))
  );
}

const getFoldedWords = memoizeByReference(words =>
  words.map(foldQuery).filter(Boolean),
);

/** Whether one of `words` is in a title of `post` or the text of `entries`. */
export function hasListedWord({ post, entries }, words) {
  if (words.length === 0) {
    return false;
  }
  const { title, conversationTitle, subText } = post;
  const texts = entries.map(entry => entry.text);
  const foldedText = foldText(
    [title, conversationTitle, subText, ...texts].join('\0'),
  );
  return getFoldedWords(words).some(
    word => foldedText.includes(word) && containsPhrase(foldedText, word),
  );
}
