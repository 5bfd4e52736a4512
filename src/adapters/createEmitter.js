import { logFailure } from '../application/logFailure';

/**
 * Creates an emitter whose `emit` waits for every handler and never rejects,
 * because React Native does not finish a headless task that rejects.
 */
export function createEmitter(eventType) {
  const handlers = new Set();

  async function callHandler(handler, payload) {
    try {
      await handler(payload);
    } catch (error) {
      logFailure(`${eventType} handler`, error);
    }
  }

  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    hasHandlers: () => handlers.size > 0,
    async emit(payload) {
      await Promise.all(
        Array.from(handlers, handler => callHandler(handler, payload)),
      );
    },
  };
}
