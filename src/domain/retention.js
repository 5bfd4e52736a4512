import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';

export const EVENT_RETENTION_DAYS = 90;

/** Items older than the returned time have expired. */
export const getRetentionCutoff = (retentionDays, now) =>
  subDays(now, retentionDays).getTime();

export const isRetentionDue = (ranAt, now) =>
  ranAt === null || ranAt > now || !isSameDay(ranAt, now);
