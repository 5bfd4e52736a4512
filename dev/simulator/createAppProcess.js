import { createEmitter } from '../../src/adapters/createEmitter';

const EVENT_NAMES = [
  'action',
  'dailyJob',
  'foreground',
  'opened',
  'posted',
  'removed',
  'statusChanged',
  'url',
];
const MAX_CONTENT_INTENTS = 500;

/** Creates the state that is lost when the app's process ends. */
export function createAppProcess() {
  const emitters = Object.fromEntries(
    EVENT_NAMES.map(eventName => [eventName, createEmitter(eventName)]),
  );
  const contentIntentKeys = new Set();
  let pendingRemovals = Promise.resolve();

  const emitEvent = (eventName, payload) => emitters[eventName].emit(payload);

  return {
    contentIntentKeys,
    initialUrl: null,
    emitEvent,
    hasHandler: eventName => emitters[eventName].hasHandlers(),
    addHandler: (eventName, handler) => emitters[eventName].subscribe(handler),

    storeContentIntent({ key, contentIntentAvailable }) {
      contentIntentKeys.delete(key);
      if (contentIntentAvailable) {
        contentIntentKeys.add(key);
      }
      if (contentIntentKeys.size > MAX_CONTENT_INTENTS) {
        contentIntentKeys.delete(contentIntentKeys.values().next().value);
      }
    },

    /** Emits `removed` asynchronously, as Android does after a cancel. */
    queueRemoval({ key, groupKey }) {
      const removal = Promise.resolve().then(() =>
        emitEvent('removed', { key, groupKey }),
      );
      pendingRemovals = pendingRemovals.then(() => removal);
    },

    /** Resolves when no `removed` handler runs; one may cause the next. */
    async waitForRemovals() {
      let awaitedRemovals;
      while (awaitedRemovals !== pendingRemovals) {
        awaitedRemovals = pendingRemovals;
        await awaitedRemovals;
      }
    },
  };
}
