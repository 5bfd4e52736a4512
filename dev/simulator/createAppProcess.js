import { logFailure } from '../../src/application/logFailure';

const MAX_CONTENT_INTENTS = 500;

/** Creates the state that is lost when the app's process ends. */
export function createAppProcess() {
  const handlers = {
    action: new Set(),
    dailyJob: new Set(),
    foreground: new Set(),
    opened: new Set(),
    posted: new Set(),
    removed: new Set(),
    statusChanged: new Set(),
    url: new Set(),
  };
  const contentIntentKeys = new Set();
  let pendingRemovals = Promise.resolve();

  /** Calls the handlers of `eventName`, and resolves when all have settled. */
  async function emitEvent(eventName, ...args) {
    await Promise.all(
      [...handlers[eventName]].map(async handler => {
        try {
          await handler(...args);
        } catch (error) {
          logFailure(`${eventName} handler`, error);
        }
      }),
    );
  }

  return {
    contentIntentKeys,
    initialUrl: null,
    emitEvent,

    hasHandler: eventName => handlers[eventName].size > 0,

    addHandler(eventName, handler) {
      handlers[eventName].add(handler);
      return () => {
        handlers[eventName].delete(handler);
      };
    },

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
