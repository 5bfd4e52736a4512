import { DAY_MS, MINUTE_MS } from '../durations';
import { formatNumber } from '../formatCount';
import { formatList, joinParts } from '../formatList';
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
  formatNextSchedule,
  formatScheduleNames,
  NOT_COLLECTING_TITLE,
} from './focusText';
import { listRunningSchedules } from './schedules';

const MAX_CONTACT_NAME_COUNT = 3;
const SUMMARY_LIFETIME_MS = DAY_MS / 2;
const START_HINT = 'Choose Collect All to start';

const formatHiddenCount = hiddenCount =>
  hiddenCount > 0 && `${formatNumber(hiddenCount)} not saved`;

/** Drops the seconds first, so that the result agrees with the two clock times. */
const countClockMinutes = (startTime, endTime) =>
  Math.floor(endTime / MINUTE_MS) - Math.floor(startTime / MINUTE_MS);

export const formatTimeLeft = (endsAt, now) =>
  formatMinutes(Math.max(1, countClockMinutes(now, endsAt)));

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

/** Returns ", then Work" if a schedule takes over at the end of `focus`. */
const formatContinuation = focus =>
  findFollowingPeriod(focus)
    ? `, then ${formatRunningNames(focus.schedules, focus.endsAt)}`
    : '';

function describeElapsedTime({ mode, since, startedAt }, now, is24Hour) {
  const startTime = (mode === 'hide_all' ? since : startedAt) ?? now;
  const minuteCount = Math.floor((now - startTime) / MINUTE_MS);
  return minuteCount > 0
    ? {
        headline: formatMinutes(minuteCount),
        detail: `since ${formatPastTime(startTime, now, is24Hour)}`,
      }
    : { headline: 'Focus is on', detail: `until ${formatEnd(null)}` };
}

/** Returns the focus card's `{headline, detail}`, with `overline` while it is active. */
export function describeFocus({ focus, captureError, now, is24Hour }) {
  const { mode, endsAt, schedules } = focus;
  if (mode === 'off') {
    const detail = captureError
      ? NOT_COLLECTING_TITLE
      : formatNextSchedule(schedules, now, is24Hour) ?? START_HINT;
    return { headline: 'Focus is off', detail };
  }
  const endText = formatEnd(endsAt, now, is24Hour);
  if (captureError) {
    const detail = `${FOCUS_MODE_LABELS[mode]} is set until ${endText}`;
    return { headline: NOT_COLLECTING_TITLE, detail };
  }
  const overline = formatOverline(focus, now);
  if (endsAt === null) {
    return { overline, ...describeElapsedTime(focus, now, is24Hour) };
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
