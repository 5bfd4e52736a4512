import { FLAG_GROUP_SUMMARY } from '../../dev/simulator/statusBar';
import {
  createHistoryChat,
  createRestartingChat,
} from '../../dev/sourceApps/chatApps';
import { createMailApp } from '../../dev/sourceApps/mailApp';
import {
  createRepostingApp,
  REPOST_INTERVAL_MS,
} from '../../dev/sourceApps/repostingApp';
import { MINUTE_MS } from '../../src/domain/durations';

// After a longer gap, a repost is a new notification.
const MAX_REPOST_AGE_MS = 25 * MINUTE_MS;

export const pickItem = (items, index) => items[index % items.length];

export const getSourceApp = index => ({
  packageName: `example.app${index % 2}`,
  appLabel: 'App',
  isWorkProfile: index % 4 === 3,
});

export const createSourceApps = simulator => ({
  postMail: createMailApp(simulator, getSourceApp(0)),
  repostingApp: createRepostingApp(simulator, getSourceApp(1)),
  chats: [createHistoryChat, createRestartingChat, createHistoryChat].map(
    (createChat, index) =>
      createChat(simulator, {
        ...getSourceApp(index),
        key: `chat-${index}`,
        title: 'Chat',
        isGroupConversation: index === 2,
      }),
  ),
});

/** Each operation is `(scenario, index)`; the random `index` selects its input. */
export const POST_OPERATIONS = {
  postNew: ({ simulator, createText }, index) =>
    simulator.postNotification({
      ...getSourceApp(index),
      groupKey: 'group',
      text: createText(),
      [pickItem(['title', 'subText', 'bigText'], index)]: createText(),
    }),

  /** Posts on a used key, with only one field that tells the posts apart. */
  postUpdate: ({ simulator, createText }, index) =>
    simulator.postNotification({
      ...getSourceApp(index % 3),
      key: `status-${index % 3}`,
      title: 'Status',
      text: 'Changed',
      [pickItem(['title', 'subText', 'text'], index)]: createText(),
    }),

  postMail: ({ sourceApps, createText }) =>
    sourceApps.postMail({ title: createText(), text: 'Invoice attached' }),

  postMessage: ({ sourceApps, createText }, index) => {
    const postMessage = pickItem(sourceApps.chats, index);
    return postMessage({
      text: createText(),
      senderName: `Sender ${index % 2}`,
    });
  },

  postDuplicate({ simulator, createText }, index) {
    const fields = {
      ...getSourceApp(index % 2),
      key: `sms-${index % 2}`,
      category: 'msg',
      text: createText(),
    };
    return Promise.all([fields, fields].map(simulator.postNotification));
  },

  async repostItem({ simulator, sourceApps, payloads, createText }) {
    await simulator.advanceTime(REPOST_INTERVAL_MS);
    const item = payloads.findLast(({ category }) => category === 'promo');
    const ageMs = simulator.getTime() - item?.occurredAt;
    return ageMs >= 0 && ageMs <= MAX_REPOST_AGE_MS
      ? sourceApps.repostingApp.repostIfDue()
      : sourceApps.repostingApp.postItem({
          category: 'promo',
          text: createText(),
        });
  },

  /** It describes the children that `postNew` posts, so its text is not tracked. */
  postSummary: ({ simulator }) =>
    simulator.postNotification({
      key: 'summary',
      groupKey: 'group',
      flags: FLAG_GROUP_SUMMARY,
      text: 'New notifications',
    }),

  /** Posts a summary with its own content, or a child long after such a summary. */
  postToStandaloneGroup({ simulator, payloads, createText }) {
    const last = payloads.findLast(({ groupKey }) =>
      /^standalone/.test(groupKey),
    );
    const isChild =
      last?.flags === FLAG_GROUP_SUMMARY &&
      simulator.getTime() - last.postedAt >= MINUTE_MS;
    return simulator.postNotification({
      groupKey: isChild ? last.groupKey : `standalone-${payloads.length}`,
      flags: isChild ? 0 : FLAG_GROUP_SUMMARY,
      text: createText(),
    });
  },
};
