import { isDigestTime, isRetentionDays } from '../../../domain/settings';

export const settingsSchema = {
  isValid: settings =>
    isRetentionDays(settings?.retentionDays) &&
    isDigestTime(settings.digestTime),
};
