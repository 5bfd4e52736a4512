import { MINUTE_MS } from '../durations';

const MIN_CHANGE_COUNT = 100;
const MAX_CHANGE_INTERVAL_MS = MINUTE_MS;

/**
 * Returns `{contentHash, changedAt, changeCount}` for a key whose content is
 * `contentHash` at `time`. `previous` is the key's last result, if any.
 */
export function countContentChanges(previous, contentHash, time) {
  if (
    !previous ||
    Math.abs(time - previous.changedAt) > MAX_CHANGE_INTERVAL_MS
  ) {
    return { contentHash, changedAt: time, changeCount: 0 };
  }
  return contentHash === previous.contentHash
    ? previous
    : { contentHash, changedAt: time, changeCount: previous.changeCount + 1 };
}

/** Whether `post` is a continuously updated display, such as a stopwatch. */
export const isLiveStatus = (post, { changeCount }) =>
  changeCount >= MIN_CHANGE_COUNT &&
  !post.isMessage &&
  post.category !== 'email';
