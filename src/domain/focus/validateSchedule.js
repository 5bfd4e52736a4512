import { MAX_SCHEDULE_COUNT } from './schedules';

const MAX_SCHEDULE_NAME_LENGTH = 30;

export const SCHEDULE_LIMIT_MESSAGE = `You can have ${MAX_SCHEDULE_COUNT} schedules. Delete one to add another.`;

export const normalizeScheduleName = name => name.trim().replace(/\s+/g, ' ');

/** Returns the user's message for each invalid field: `name`, `days`, `time`. */
export function validateSchedule({ name, days, startMinute, endMinute }) {
  const nameLength = Array.from(normalizeScheduleName(name)).length;
  return {
    ...(nameLength === 0 && { name: 'Give the schedule a name.' }),
    ...(nameLength > MAX_SCHEDULE_NAME_LENGTH && {
      name: `Use at most ${MAX_SCHEDULE_NAME_LENGTH} characters.`,
    }),
    ...(days.length === 0 && { days: 'Choose at least one day.' }),
    ...(startMinute === endMinute && {
      time: 'The end must be different from the start.',
    }),
  };
}
