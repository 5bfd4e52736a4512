import { DAY_MS, MINUTE_MS } from '../durations';
import { formatNumber } from '../formatCount';
import { formatList } from '../formatList';
import {
  formatClockTime,
  formatMinutes,
  formatPastTime,
  formatUpcomingTime,
} from '../formatTime';
import { findFollowingPeriod } from './effectiveFocus';
import {
  FOCUS_MODE_LABELS,
  formatEnd,
  formatScheduleNames,
  NOT_COLLECTING_TITLE,
} from './focusText';
import { listRunningSchedules } from './schedules';

const MAX_CONTACT_NAME_COUNT = 3;
const SUMMARY_LIFETIME_MS = DAY_MS / 2;

const joinParts = parts => parts.filter(Boolean).join(' · ');

const formatHiddenCount = hiddenCount =>
  hiddenCount > 0 && `${formatNumber(hiddenCount)} not saved`;

/** Drops the seconds first, so that the result agrees with the two clock times. */
const countClockMinutes = (startTime, endTime) =>
  Math.floor(endTime / MINUTE_MS) - Math.floor(startTime / MINUTE_MS);

export const formatTimeLeft = (endsAt, now) =>
  formatMinutes(Math.max(1, countClockMinutes(now, endsAt)));

function formatTimeSince(startTime, now) {
  const minuteCount = Math.floor((now - startTime) / MINUTE_MS);
  return minuteCount > 0 ? formatMinutes(minuteCount) : 'Just started';
}

const formatRunningNames = (schedules, time) =>
  formatScheduleNames(
    listRunningSchedules(schedules, time).map(({ name }) => name),
  );

const formatOverline = ({ mode, hiddenCount, isScheduled, schedules }, now) =>
  joinParts(
    mode === 'hide_all'
      ? ['Hiding', formatHiddenCount(hiddenCount)]
      : ['Collecting', isScheduled && formatRunningNames(schedules, now)],
  );

/** Returns what follows the end of `focus`: ", then Collect All" or ", then Work". */
function formatContinuation(focus) {
  const { mode, endsAt, schedules } = focus;
  if (!findFollowingPeriod(focus)) {
    return '';
  }
  return mode === 'hide_all'
    ? `, then ${FOCUS_MODE_LABELS.collect_all}`
    : `, then ${formatRunningNames(schedules, endsAt)}`;
}

/** Returns the focus card's `{overline, headline, detail}` while `focus` is on. */
export function describeFocus({ focus, captureError, now, is24Hour }) {
  const { mode, endsAt, since, startedAt } = focus;
  const endText = formatEnd(endsAt, now, is24Hour);
  if (captureError) {
    const detail = `${FOCUS_MODE_LABELS[mode]} is set until ${endText}`;
    return { headline: NOT_COLLECTING_TITLE, detail };
  }
  const overline = formatOverline(focus, now);
  if (endsAt === null) {
    const startTime = (mode === 'hide_all' ? since : startedAt) ?? now;
    const detail = `since ${formatPastTime(startTime, now, is24Hour)}`;
    return { overline, headline: formatTimeSince(startTime, now), detail };
  }
  const detail = `left, until ${endText}${formatContinuation(focus)}`;
  return { overline, headline: formatTimeLeft(endsAt, now), detail };
}

/** Returns "Ends tomorrow at 07:00, in 9 h". */
export function formatEndPreview(endsAt, now, is24Hour) {
  const endText = formatUpcomingTime(endsAt, now, is24Hour);
  return `Ends ${endText}, in ${formatTimeLeft(endsAt, now)}`;
}

export const formatBackfillNotice = backfillCount =>
  `${formatNumber(
    backfillCount,
  )} already in the status bar went to your inbox.`;

/** Returns "Focus ended 12:00 · 3 h", or null unless `summary` is recent. */
export function formatFocusSummary(summary, now, is24Hour) {
  const ageMs = now - summary?.endedAt;
  if (!(ageMs >= 0 && ageMs < SUMMARY_LIFETIME_MS)) {
    return null;
  }
  const { startedAt, endedAt, hiddenCount } = summary;
  const minuteCount = countClockMinutes(startedAt, endedAt);
  return joinParts([
    `Focus ended ${formatClockTime(endedAt, is24Hour)}`,
    minuteCount > 0 && formatMinutes(minuteCount),
    formatHiddenCount(hiddenCount),
  ]);
}

// A first word such as "Dr" or "J." does not identify a contact.
function getShortName(name) {
  const [firstWord] = name.trim().split(/\s+/);
  return /^(?:.{1,2}|mrs|the|.*\.)$/i.test(firstWord) ? name : firstWord;
}

/** In a longer list, "N more" replaces the last name that would fit. */
export const countNamedContacts = ({ length }) =>
  length > MAX_CONTACT_NAME_COUNT ? MAX_CONTACT_NAME_COUNT - 1 : length;

/** Returns "Mum and Noor wrote to you". Equal first names stay in full. */
export function formatContactNames(names, isInGroups) {
  const shortNames = names.map(getShortName);
  const labels = shortNames.map((shortName, index) =>
    shortNames.indexOf(shortName) === shortNames.lastIndexOf(shortName)
      ? shortName
      : names[index],
  );
  const namesText = formatList(labels, countNamedContacts(names));
  return `${namesText} wrote ${isInGroups ? 'in a group' : 'to you'}`;
}
