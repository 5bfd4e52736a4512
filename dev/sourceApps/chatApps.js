import { findActiveNotification } from './findActiveNotification';

// Android keeps this many messages of a list.
const MAX_MESSAGE_COUNT = 25;

function createChat(simulator, conversation, getEarlierMessages) {
  let lastMessages = [];
  return message => {
    const messages = [
      ...getEarlierMessages(lastMessages),
      { senderName: conversation.title, ...message },
    ];
    const handled = simulator.postNotification({
      ...conversation,
      text: message.text,
      category: 'msg',
      template: 'android.app.Notification$MessagingStyle',
      messages: messages.slice(-MAX_MESSAGE_COUNT),
    });
    // The simulator has completed `sentAt`, and no cancel can have run yet.
    lastMessages = findActiveNotification(simulator, conversation.key).messages;
    return handled;
  };
}

/**
 * Returns `postMessage(message)`, whose every post carries the history.
 * `conversation` holds payload fields, including `key` and `title`.
 */
export const createHistoryChat = (simulator, conversation) =>
  createChat(simulator, conversation, lastMessages => lastMessages);

/** Like `createHistoryChat`, but the list restarts after a cancel. */
export const createRestartingChat = (simulator, conversation) =>
  createChat(
    simulator,
    conversation,
    () => findActiveNotification(simulator, conversation.key)?.messages ?? [],
  );
