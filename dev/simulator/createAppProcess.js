import { createEmitter } from '../../src/adapters/createEmitter';

const EVENT_NAMES = [
  'action',
  'alarm',
  'dailyJob',
  'dismissed',
  'foreground',
  'opened',
  'posted',
  'removed',
  'statusChanged',
  'tilePressed',
  'url',
];
const MAX_CONTENT_INTENTS = 1000;

const getVersionId = ({ key, postedAt }) => `${postedAt} ${key}`;

/** Creates the state that is lost when the app's process ends. */
export function createAppProcess() {
  const emitters = Object.fromEntries(
    EVENT_NAMES.map(eventName => [eventName, createEmitter(eventName)]),
  );
  const intentVersionIds = new Set();
  let pendingRemovals = Promise.resolve();

  const emitEvent = (eventName, payload) => emitters[eventName].emit(payload);

  return {
    initialUrl: null,
    // Service calls that a fault suspends, as `{faultName, resume}`.
    suspendedCalls: [],
    emitEvent,
    hasHandler: eventName => emitters[eventName].hasHandlers(),
    addHandler: (eventName, handler) => emitters[eventName].subscribe(handler),

    storeContentIntent(payload) {
      if (payload.contentIntentAvailable) {
        intentVersionIds.add(getVersionId(payload));
      }
      if (intentVersionIds.size > MAX_CONTENT_INTENTS) {
        intentVersionIds.delete(intentVersionIds.values().next().value);
      }
    },

    hasContentIntent: version => intentVersionIds.has(getVersionId(version)),
    clearContentIntents: () => intentVersionIds.clear(),

    /** Emits `removed` asynchronously, as Android does after a cancel. */
    queueRemoval({ key, groupKey }) {
      const removal = Promise.resolve().then(() =>
        emitEvent('removed', { key, groupKey }),
      );
      pendingRemovals = pendingRemovals.then(() => removal);
    },

    /** Emits, and also waits for the `removed` events that result. */
    async deliverEvent(eventName, payload) {
      await emitEvent(eventName, payload);
      let awaitedRemovals;
      while (awaitedRemovals !== pendingRemovals) {
        awaitedRemovals = pendingRemovals;
        await awaitedRemovals;
      }
    },
  };
}
