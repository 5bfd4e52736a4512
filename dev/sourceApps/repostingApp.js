import { MINUTE_MS } from '../../src/domain/durations';

export const REPOST_INTERVAL_MS = 5 * MINUTE_MS;

/** An app that posts its current item again, unchanged, at each sync. */
export function createRepostingApp(simulator, app) {
  let item = null;
  let postedAt = null;

  function postCurrentItem() {
    postedAt = simulator.getTime();
    return simulator.postNotification(item);
  }

  return {
    postItem(fields) {
      const key = `0|${app.packageName}|sync`;
      item = { ...app, key, occurredAt: simulator.getTime(), ...fields };
      return postCurrentItem();
    },

    /** Resolves to the payload, or to null before `REPOST_INTERVAL_MS` passes. */
    repostIfDue: async () =>
      item !== null && simulator.getTime() - postedAt >= REPOST_INTERVAL_MS
        ? postCurrentItem()
        : null,
  };
}
