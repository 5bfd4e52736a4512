import {
  INITIAL_SETTINGS,
  isDigestTime,
  isRetentionDays,
} from '../../../domain/settings';
import { isOptionalNumber } from './validators';

export const settingsSchema = {
  isValid: settings =>
    isRetentionDays(settings?.retentionDays) &&
    isDigestTime(settings.digestTime) &&
    isOptionalNumber(settings.digestStatus?.dueAt) &&
    isOptionalNumber(settings.digestStatus.firedAt),
  migrateVersion1: settings => ({
    ...INITIAL_SETTINGS,
    ...settings,
    // No default: a value without retentionDays is corrupt and must fail isValid.
    retentionDays: settings.retentionDays,
  }),
};
