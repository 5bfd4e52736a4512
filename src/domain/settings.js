import { INITIAL_DIGEST_STATUS } from './digest';

export const MIN_RETENTION_DAYS = 1;
export const MAX_RETENTION_DAYS = 90;

export const INITIAL_SETTINGS = {
  retentionDays: 30,
  digestEnabled: false,
  digestTime: '18:00',
  digestStatus: INITIAL_DIGEST_STATUS,
  hasCompletedOnboarding: false,
  hasUsedFocus: false,
  hasSeenGestureHint: false,
  hasDismissedPermissionNotice: false,
};

export const isRetentionDays = value =>
  Number.isInteger(value) &&
  value >= MIN_RETENTION_DAYS &&
  value <= MAX_RETENTION_DAYS;

export const isDigestTime = value =>
  typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
