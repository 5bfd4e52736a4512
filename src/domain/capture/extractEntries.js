import { hashValues } from '../hashValues';
import { parseSender } from '../senders';

const ATTACHMENT_TEXT = 'Attachment';

// An earlier `sentAt` is not in epoch milliseconds.
const MIN_SENT_AT = Date.UTC(2000, 0);

function createPostEntry(post) {
  const { key, conversationTitle, subText, text } = post;
  const title = Array.from(new Set([conversationTitle, post.title]))
    .filter(Boolean)
    .join(': ');
  const sender = parseSender(post.isMessage ? post.title : null);
  return {
    contentHash: hashValues([key, title, subText, text]),
    title,
    text: text ?? '',
    hasText: text !== null,
    sentAt: null,
    postedAt: post.postedAt,
    senderName: sender.senderName,
    senderNumber: sender.senderNumber,
  };
}

function createMessageEntry(post, message, isNewest) {
  const { text, sentAt, senderKey } = message;
  const { senderName, senderNumber } = parseSender(
    message.senderName ?? (post.conversationTitle === null ? post.title : null),
    message.senderUri,
    senderKey,
  );
  // The hash omits what a repost can change: apps put the message count in the
  // title, and a sender's name changes when the user saves the contact.
  const senderId = post.isGroupConversation
    ? senderKey ?? senderNumber ?? senderName
    : null;
  return {
    contentHash: hashValues([post.key, senderId, text]),
    title: post.conversationTitle ?? post.title ?? senderName ?? '',
    // `post.text` describes only the newest message.
    text: text ?? (isNewest ? post.text : null) ?? ATTACHMENT_TEXT,
    hasText: text !== null,
    sentAt,
    postedAt:
      sentAt >= MIN_SENT_AT && sentAt < post.postedAt ? sentAt : post.postedAt,
    senderName,
    senderNumber,
  };
}

/**
 * Splits `post` into one entry per incoming message, or one for the whole post.
 *
 * @param {import('../types').Post} post
 * @returns {import('../types').Entry[]} Oldest first, without `id` and `isNew`.
 */
export function extractEntries(post) {
  const messages = post.messages.filter(message => !message.isOutgoing);
  return messages.length === 0
    ? [createPostEntry(post)]
    : messages.map((message, index) =>
        createMessageEntry(post, message, index === messages.length - 1),
      );
}
