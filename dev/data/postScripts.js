/**
 * Factories for the scripts of scriptedPosts.js. Each takes `simulator`, the
 * posting `app` and its content, and returns a function that posts.
 */

import { FLAG_GROUP_SUMMARY } from '../simulator/statusBar';
import {
  createHistoryChat,
  createRestartingChat,
} from '../sourceApps/chatApps';
import { createMailApp } from '../sourceApps/mailApp';
import {
  createRepostingApp,
  REPOST_INTERVAL_MS,
} from '../sourceApps/repostingApp';
import { getConversationKey } from './datasetItems';

export const BURST_SIZE = 50;
const DOWNLOAD_STEP_MS = 400;
const REPOST_COUNT = 12;

/** Returns a function that returns the next of `items`, wrapping at the end. */
function createCycle(items) {
  let index = 0;
  return () => items[index++ % items.length];
}

export function createPostScript(simulator, app, posts) {
  const getNextPost = createCycle(posts);
  return () => simulator.postNotification({ ...app, ...getNextPost() });
}

export function createChatScript(
  simulator,
  app,
  { keepsHistory, messages, ...fields },
) {
  const createChat = keepsHistory ? createHistoryChat : createRestartingChat;
  const key = getConversationKey(fields.title);
  const postMessage = createChat(simulator, { ...app, key, ...fields });
  const getNextMessage = createCycle(messages);
  return () => postMessage(getNextMessage());
}

export function createMailScript(simulator, app, mails) {
  const postMail = createMailApp(simulator, app);
  const getNextMail = createCycle(mails);
  return () => postMail(getNextMail());
}

export const createMailGroupScript = (simulator, app, mails) => async () => {
  const groupKey = `mail|${simulator.getTime()}`;
  const summary = {
    flags: FLAG_GROUP_SUMMARY,
    title: `${mails.length} new emails`,
  };
  for (const fields of [summary, ...mails]) {
    await simulator.postNotification({
      ...app,
      groupKey,
      category: 'email',
      ...fields,
    });
  }
};

/** Posts `fields`, and then reposts them `REPOST_COUNT` times as the clock runs. */
export function createRepostScript(simulator, app, fields) {
  const { postItem, repostIfDue } = createRepostingApp(simulator, app);
  const scheduleReposts = remainingCount =>
    simulator.scheduleTask(REPOST_INTERVAL_MS, async () => {
      if ((await repostIfDue()) && remainingCount > 1) {
        scheduleReposts(remainingCount - 1);
      }
    });
  return async () => {
    await postItem(fields);
    scheduleReposts(REPOST_COUNT);
  };
}

export const createDownloadScript = (simulator, app, title) => async () => {
  const key = `download|${simulator.getTime()}`;
  const postState = fields =>
    simulator.postNotification({ ...app, key, title, ...fields });
  for (let progress = 10; progress < 100; progress += 10) {
    await postState({ text: 'Downloading', progress, progressMax: 100 });
    await new Promise(resolve => setTimeout(resolve, DOWNLOAD_STEP_MS));
  }
  await postState({ text: 'Download complete' });
};

export const createBurstScript = (simulator, app, title) => () =>
  Promise.all(
    Array.from({ length: BURST_SIZE }, (_, index) =>
      simulator.postNotification({
        ...app,
        title,
        text: `Response ${index + 1} of ${BURST_SIZE} was imported`,
      }),
    ),
  );
