import { formatAppLabel } from '../apps';
import { formatNumber } from '../formatCount';
import { formatList } from '../formatList';
import { findFollowingPeriod, getModeEndTime } from './effectiveFocus';
import {
  FOCUS_MODE_LABELS,
  formatEnd,
  formatEndTime,
  formatScheduleNames,
  NOT_COLLECTING_TITLE,
} from './focusText';
import { findPeriodAt } from './schedules';

export const INDICATOR_ID = 'focus';
export const END_NOTIFICATION_ID = 'focus-ended';
export const STOP_FOCUS_ACTION = { id: 'stop', label: 'Stop' };

const MAX_APP_NAME_COUNT = 3;

/** Keyed by the result of `selectCaptureError`. */
const CAPTURE_ERROR_MESSAGES = {
  denied: 'Notification access is off. Tap to grant it.',
  disconnected: 'Afterbell was disconnected. Tap to reconnect.',
  unsupported: 'This phone does not offer notification access.',
  save_failed: 'Afterbell cannot save. Free up some space.',
  inbox_full: 'Your inbox is full. Tap to make room.',
};

/** Names whole periods, because the indicator is not updated within one. */
function formatIndicatorTimes({ focus, now, is24Hour }) {
  const formatPeriod = ({ names, endsAt }) =>
    `${formatScheduleNames(names)} until ${formatEnd(endsAt, now, is24Hour)}`;
  if (focus.isScheduled) {
    return formatPeriod(findPeriodAt(focus.schedules, now));
  }
  const endText = `Until ${formatEnd(focus.endsAt, now, is24Hour)}`;
  const period = findFollowingPeriod(focus);
  return period ? `${endText}, then ${formatPeriod(period)}` : endText;
}

/** `status.focus` must be effective at `status.now`, and on. */
export function buildIndicator(status) {
  const { focus, captureError } = status;
  const indicator = { id: INDICATOR_ID, url: 'afterbell://home' };
  if (captureError) {
    const body = CAPTURE_ERROR_MESSAGES[captureError];
    return { ...indicator, title: NOT_COLLECTING_TITLE, body };
  }
  const timesText = formatIndicatorTimes(status);
  return {
    ...indicator,
    title: `${FOCUS_MODE_LABELS[focus.mode]} is on`,
    // A collapsed notification has one line, so the warning comes first.
    body:
      focus.mode === 'hide_all'
        ? `Hidden, not saved. ${timesText}.`
        : `${timesText}. Notifications wait in your inbox.`,
  };
}

/** The tile's label is "Collect All". */
function formatTileSubtitle({ focus, captureError, now, is24Hour }) {
  if (captureError) {
    return 'Not collecting';
  }
  if (focus.mode !== 'collect_all') {
    return focus.mode === 'off' ? 'Off' : 'Hide All is on';
  }
  const endsAt = getModeEndTime(focus);
  return endsAt === null
    ? 'On'
    : `Until ${formatEndTime(endsAt, now, is24Hour)}`;
}

export const buildTileState = status => ({
  isActive: status.focus.mode !== 'off',
  subtitle: status.hasCompletedOnboarding
    ? formatTileSubtitle(status)
    : 'Not set up',
});

/** Names apps only, because a locked screen can show it. */
export function buildEndNotification({ unreadCount, unreadApps, hiddenCount }) {
  const appNames = formatList(
    unreadApps.map(formatAppLabel),
    MAX_APP_NAME_COUNT,
    'app',
  );
  const hiddenText =
    hiddenCount > 0
      ? `. ${formatNumber(hiddenCount)} hidden and not saved.`
      : '';
  return {
    id: END_NOTIFICATION_ID,
    title: 'Focus ended',
    body: `${formatNumber(unreadCount)} unread from ${appNames}${hiddenText}`,
    url: 'afterbell://inbox',
  };
}
