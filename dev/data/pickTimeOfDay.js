import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { HOUR_MS } from '../../src/domain/durations';

// The relative number of notifications in each local hour, from 00 to 23.
const HOUR_WEIGHTS = [
  3, 1, 1, 1, 1, 2, 10, 28, 52, 74, 66, 58, 80, 62, 54, 60, 78, 100, 84, 70, 58,
  40, 22, 9,
];

/** Picks a time on the local calendar day `dayCount` days before `now`. */
export function pickTimeOfDay(random, now, dayCount) {
  const day = startOfDay(subDays(now, dayCount));
  const hourStart = setHours(day, random.pickWeightedIndex(HOUR_WEIGHTS));
  return hourStart.getTime() + random.getInteger(0, HOUR_MS - 1);
}
