import { formatAppLabel } from './apps';
import { getModeEndTime } from './focus';
import { formatNumber } from './formatCount';
import { formatList } from './formatList';
import {
  FOCUS_MODE_LABELS,
  formatEndTime,
  formatFollowingPeriod,
  formatScheduleName,
  formatUntil,
  NOT_COLLECTING_TITLE,
} from './focusText';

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

const MODE_DESCRIPTIONS = {
  collect_all: 'Notifications wait in your inbox',
  hide_all: 'Notifications are hidden and not saved',
};

/** `focus` must be effective and on. */
export function buildIndicator({ focus, captureError, now, is24Hour }) {
  const indicator = { id: INDICATOR_ID, url: 'afterbell://home' };
  if (captureError) {
    const body = CAPTURE_ERROR_MESSAGES[captureError];
    return { ...indicator, title: NOT_COLLECTING_TITLE, body };
  }
  const scheduleName = formatScheduleName(focus, now);
  const endText = [
    formatUntil(focus.endsAt, now, is24Hour),
    formatFollowingPeriod(focus, now, is24Hour),
  ]
    .filter(Boolean)
    .join(', ');
  const timeText = scheduleName
    ? `${scheduleName} ${endText}`
    : endText.replace('until', 'Until');
  return {
    ...indicator,
    title: `${FOCUS_MODE_LABELS[focus.mode]} is on`,
    body: `${timeText}. ${MODE_DESCRIPTIONS[focus.mode]}.`,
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
export function buildEndNotification(unreadCount, unreadApps) {
  const appNames = formatList(
    unreadApps.map(formatAppLabel),
    MAX_APP_NAME_COUNT,
  );
  return {
    id: END_NOTIFICATION_ID,
    title: 'Focus ended',
    body: `${formatNumber(unreadCount)} unread from ${appNames}`,
    url: 'afterbell://inbox',
  };
}
