import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';
import { DAY_MS, HOUR_MS } from './durations';

export const EVENT_RETENTION_DAYS = 90;

const MAX_RUN_INTERVAL_MS = 35 * DAY_MS;
// Under a day, because the daily job does not run at an exact interval.
const CLOCK_JUMP_DELAY_MS = 20 * HOUR_MS;

/** Items older than the returned time have expired. */
export const getRetentionCutoff = (retentionDays, now) =>
  subDays(now, retentionDays).getTime();

export const isRetentionDue = (ranAt, now) =>
  ranAt === null || ranAt > now || !isSameDay(ranAt, now);

/**
 * Returns when the clock was found to have moved back or implausibly far
 * ahead, or null if retention can rely on `now`.
 */
export function findClockJump(metadata, now) {
  const { retentionRanAt, startedAt, clockJumpedAt } = metadata;
  const elapsedMs = now - (retentionRanAt ?? Math.min(startedAt ?? now, now));
  if (elapsedMs < 0 || elapsedMs > MAX_RUN_INTERVAL_MS) {
    return now;
  }
  const isRecent =
    clockJumpedAt !== null && now - clockJumpedAt < CLOCK_JUMP_DELAY_MS;
  return isRecent ? clockJumpedAt : null;
}
