import { createSlice } from '@reduxjs/toolkit';
import {
  INITIAL_SETTINGS,
  isDigestTime,
  isRetentionDays,
  MAX_RETENTION_DAYS,
  MIN_RETENTION_DAYS,
} from '../domain/settings';

const slice = createSlice({
  name: 'settings',
  initialState: INITIAL_SETTINGS,
  reducers: {
    retentionChanged(settings, { payload: retentionDays }) {
      if (!isRetentionDays(retentionDays)) {
        throw new RangeError(
          `retentionDays must be an integer from ${MIN_RETENTION_DAYS} to ${MAX_RETENTION_DAYS}, received ${retentionDays}`,
        );
      }
      settings.retentionDays = retentionDays;
    },
    digestTimeChanged(settings, { payload: digestTime }) {
      if (!isDigestTime(digestTime)) {
        throw new RangeError(
          `digestTime must have the format HH:mm, received ${digestTime}`,
        );
      }
      settings.digestTime = digestTime;
    },
    digestToggled(settings, { payload: isEnabled }) {
      settings.digestEnabled = isEnabled;
    },
    digestStatusChanged(settings, { payload: digestStatus }) {
      settings.digestStatus = digestStatus;
    },
    onboardingCompleted(settings) {
      settings.hasCompletedOnboarding = true;
    },
    permissionNoticeDismissed(settings) {
      settings.hasDismissedPermissionNotice = true;
    },
    gestureHintSeen(settings) {
      settings.hasSeenGestureHint = true;
    },
    focusFirstUsed(settings) {
      settings.hasUsedFocus = true;
    },
  },
});

export const {
  retentionChanged,
  digestTimeChanged,
  digestToggled,
  digestStatusChanged,
  onboardingCompleted,
  permissionNoticeDismissed,
  gestureHintSeen,
  focusFirstUsed,
} = slice.actions;
export default slice.reducer;
