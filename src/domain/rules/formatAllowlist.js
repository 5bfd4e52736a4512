import { formatCount } from '../formatCount';
import { formatList } from '../formatList';
import { getPersonLabel } from './allowlistPeople';

const MAX_NAME_COUNT = 3;

/** Returns, for example, "Codes, reminders and 2 people". */
export function formatAllowlist({
  allowsCodes,
  allowsReminders,
  people,
  words,
}) {
  const parts = [
    allowsCodes && 'Codes',
    allowsReminders && (allowsCodes ? 'reminders' : 'Reminders'),
    people.length > 0 && formatCount(people.length, 'person', 'people'),
    words.length > 0 && formatCount(words.length, 'word'),
  ].filter(Boolean);
  return parts.length > 0 ? formatList(parts) : 'Only calls and alarms';
}

export const formatPeople = people =>
  formatList(people.map(getPersonLabel), MAX_NAME_COUNT);
