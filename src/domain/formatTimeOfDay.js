/** `formatTimeOfDay(9, 5)` is "09:05". */
export const formatTimeOfDay = (hours, minutes) =>
  [hours, minutes].map(part => String(part).padStart(2, '0')).join(':');
