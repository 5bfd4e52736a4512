import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isGroupTitle } from '../capture/classifyPost';
import { formatClockTime } from '../formatTime';
import { removeMessageCount } from '../senders';
import { getNewRecords } from './rows';

const RECENT_DAY_NAMES = ['Today', 'Yesterday'];
const RECENT_ROW_COUNT = 3;

export const getRecordTitle = ({ title, appLabel, isMessage }) =>
  (isMessage ? removeMessageCount(title) : title) || title || appLabel;

/** Lists the distinct titles of the first few `rows`. */
export function formatRecentTitles(rows) {
  const titles = rows
    .slice(0, RECENT_ROW_COUNT)
    .map(row => getRecordTitle(row.record));
  return Array.from(new Set(titles)).join(', ');
}

/** Returns the sender or title of `record` if the title of `row` does not give it. */
export function getRecordPrefix(record, row) {
  const rowTitle = row.record.title;
  if (record.senderName !== null) {
    const senderName = removeMessageCount(record.senderName);
    const isNamed = row.isGroupChat || isGroupTitle(rowTitle, senderName);
    return isNamed ? senderName : null;
  }
  return record.title === rowTitle ? null : record.title || null;
}

/** Returns `{subject, body}`. Only a mail with several lines has a `subject`. */
export function splitSubject({ category, text }) {
  const index = category === 'email' ? text.indexOf('\n') : -1;
  return index === -1
    ? { subject: null, body: text }
    : { subject: text.slice(0, index), body: text.slice(index + 1).trim() };
}

export const joinPrefix = (prefix, text) =>
  [prefix, text].filter(Boolean).join(': ');

export const findNewestTextRecord = row =>
  row.records.findLast(record => record.text !== '') ?? row.record;

function getCopiedRecords(row, isSearch) {
  const records = isSearch ? row.records : getNewRecords(row);
  return records.length > 1 ? records : [findNewestTextRecord(row)];
}

/** Returns the text of a row's matching or new records, or else its newest text. */
export function formatClipboardText(row, isSearch) {
  const records = getCopiedRecords(row, isSearch);
  return records.length === 1
    ? records[0].text || records[0].title
    : records
        .map(record => joinPrefix(getRecordPrefix(record, row), record.text))
        .filter(Boolean)
        .join('\n');
}

/** Returns "Today", "Yesterday" or "10 Dec". */
export const formatDay = (time, now) =>
  RECENT_DAY_NAMES[differenceInCalendarDays(now, time)] ??
  format(time, 'd MMM');

/** Returns, for example, "Yesterday, 18:40". */
export const formatDayAndTime = (time, now, is24Hour) =>
  `${formatDay(time, now)}, ${formatClockTime(time, is24Hour)}`;
