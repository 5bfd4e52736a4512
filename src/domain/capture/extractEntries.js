import { parseSender } from '../senders';

const ATTACHMENT_TEXT = 'Attachment';

function createEntry(
  post,
  { text, sentAt, senderName, senderUri },
  substituteText,
) {
  // The title of a group conversation names the group, not the sender.
  const isTitleSender = post.isMessage && post.conversationTitle === null;
  const sender = parseSender(
    senderName ?? (isTitleSender ? post.title : null),
    senderUri,
  );
  return {
    title: post.conversationTitle ?? post.title ?? sender.senderName ?? '',
    text: text ?? substituteText ?? '',
    isTextSubstituted: text === null,
    sentAt: sentAt ?? null,
    senderName: sender.senderName,
    senderNumber: sender.senderNumber,
  };
}

/**
 * Splits `post` into entries, oldest first: one per incoming message, or one
 * for the whole post. An entry becomes one event and at most one record.
 */
export function extractEntries(post) {
  if (post.messages.length === 0) {
    return [createEntry(post, { text: post.text })];
  }
  // The post's text describes only its newest message.
  const newest = post.messages[post.messages.length - 1];
  return post.messages
    .filter(message => !message.isOutgoing)
    .map(message =>
      createEntry(
        post,
        message,
        message === newest ? post.text : ATTACHMENT_TEXT,
      ),
    );
}
