import { getEffectiveFocus } from '../../domain/focus/effectiveFocus';
import { selectIsInboxFull } from './inbox';

export const selectEffectiveFocus = (state, now) =>
  getEffectiveFocus(state.focus, now);

export const selectSchedules = state => state.focus.schedules;

export const selectEnabledScheduleCount = state =>
  selectSchedules(state).filter(schedule => schedule.isEnabled).length;

// The status is null until the listener has answered.
const isAccessError = status => status !== null && status !== 'connected';

/**
 * Returns why nothing can be collected, or null: an `accessStatus` other than
 * `connected`, `save_failed` or `inbox_full`.
 */
export function selectCaptureError(
  state,
  accessStatus = state.device.accessStatus,
) {
  if (isAccessError(accessStatus)) {
    return accessStatus;
  }
  const { hasSaveFailed, isSaveStalled } = state.storageStatus;
  if (hasSaveFailed || isSaveStalled) {
    return 'save_failed';
  }
  // Hide All stores no record, so a full inbox does not stop it.
  return state.focus.mode !== 'hide_all' && selectIsInboxFull(state)
    ? 'inbox_full'
    : null;
}

export const selectNeedsPermissionNotice = state =>
  state.settings.hasUsedFocus &&
  !state.settings.hasDismissedPermissionNotice &&
  ['denied', 'blocked'].includes(state.device.permissions.notifications);
