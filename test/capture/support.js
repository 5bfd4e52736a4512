import { createMessage } from '../support/createItems';

export const FIRST_MESSAGE = createMessage('Gate changed to B4');
export const SECOND_MESSAGE = createMessage('See you', 40_000);

export const postMessages = (app, delayMs, messages, fields) =>
  app.postAfterDelay(delayMs, {
    key: 'chat',
    title: 'Mira',
    messages,
    ...fields,
  });
