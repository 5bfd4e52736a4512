import { DAY_MS, MINUTE_MS } from './durations';
import {
  FOCUS_MODE_LABELS,
  formatFollowingPeriod,
  formatNextSchedule,
  formatScheduleName,
  formatUntil,
  NOT_COLLECTING_TITLE,
} from './focusText';
import { formatNumber } from './formatCount';
import { formatList } from './formatList';
import {
  formatClockTime,
  formatMinutes,
  formatPastTime,
  formatUpcomingTime,
} from './formatTime';

const MAX_CONTACT_NAME_COUNT = 3;
const SUMMARY_LIFETIME_MS = DAY_MS / 2;

const joinParts = parts => parts.filter(Boolean).join(' · ');

const formatHiddenCount = hiddenCount =>
  hiddenCount > 0 && `${formatNumber(hiddenCount)} not saved`;

/** Rounds up, so that a running timer never reads "0 min". */
const formatTimeLeft = (endsAt, now) =>
  formatMinutes(Math.max(1, Math.ceil((endsAt - now) / MINUTE_MS)));

const formatTimeSince = (since, now) =>
  formatMinutes(Math.max(0, Math.floor((now - since) / MINUTE_MS)));

/** Returns the focus card's `{overline, headline, detail}`; any can be null. */
export function describeFocus({ focus, captureError, now, is24Hour }) {
  const { mode, endsAt, hiddenCount, schedules } = focus;
  if (mode === 'off') {
    const detail = formatNextSchedule(schedules, now, is24Hour);
    return { overline: null, headline: 'Focus is off', detail };
  }
  const untilText = formatUntil(endsAt, now, is24Hour);
  if (captureError) {
    const detail = `${FOCUS_MODE_LABELS[mode]} is set ${untilText}`;
    return { overline: null, headline: NOT_COLLECTING_TITLE, detail };
  }
  const overline = joinParts([
    mode === 'hide_all' ? 'Hiding' : 'Collecting',
    mode === 'hide_all' && formatHiddenCount(hiddenCount),
    formatScheduleName(focus, now),
  ]);
  if (endsAt === null) {
    const since = focus.since ?? now;
    const detail = `so far, since ${formatPastTime(since, now, is24Hour)}`;
    return { overline, headline: formatTimeSince(since, now), detail };
  }
  const endText = formatFollowingPeriod(focus, now, is24Hour) ?? untilText;
  const headline = formatTimeLeft(endsAt, now);
  return { overline, headline, detail: `left, ${endText}` };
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
  // Seconds are dropped first, so that the length agrees with the clock times.
  const minuteCount =
    Math.floor(endedAt / MINUTE_MS) - Math.floor(startedAt / MINUTE_MS);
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
export function formatContactNames(names) {
  const shortNames = names.map(getShortName);
  const labels = shortNames.map((shortName, index) =>
    shortNames.indexOf(shortName) === shortNames.lastIndexOf(shortName)
      ? shortName
      : names[index],
  );
  return `${formatList(labels, countNamedContacts(names))} wrote to you`;
}
