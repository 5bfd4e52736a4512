import { getEffectiveFocus } from '../../domain/focus';
import { selectIsInboxFull } from './inbox';

export const selectEffectiveFocus = (state, now) =>
  getEffectiveFocus(state.focus, now);

export const selectSchedules = state => state.focus.schedules;

export const selectEnabledScheduleCount = state =>
  selectSchedules(state).filter(schedule => schedule.isEnabled).length;

/**
 * Returns why notifications stay in the status bar although focus is on, or
 * null: an `accessStatus` other than `connected`, `save_failed` or `inbox_full`.
 */
export function selectCaptureError(
  state,
  accessStatus = state.device.accessStatus,
) {
  const { mode } = state.focus;
  if (mode === 'off') {
    return null;
  }
  if (accessStatus !== null && accessStatus !== 'connected') {
    return accessStatus;
  }
  const { hasSaveFailed, isSaveStalled } = state.storageStatus;
  if (hasSaveFailed || isSaveStalled) {
    return 'save_failed';
  }
  return mode === 'collect_all' && selectIsInboxFull(state)
    ? 'inbox_full'
    : null;
}

/** A period that the tile started has not set `hasUsedFocus`, but has a summary. */
export const selectNeedsPermissionNotice = ({ device, focus, settings }) =>
  (settings.hasUsedFocus || focus.summary !== null) &&
  !settings.hasDismissedPermissionNotice &&
  ['denied', 'blocked'].includes(device.permissions.notifications);
