import { MINUTE_MS } from '../durations';

/** A start time has minute precision, so it is past once its minute is over. */
export const isPast = (startsAt, now) => startsAt + MINUTE_MS <= now;

/** Both groups begin with the plan nearest to `now`. */
export function groupMeetUps(meetUps, now) {
  const sorted = [...meetUps].sort(
    (first, second) => first.startsAt - second.startsAt,
  );
  return {
    upcoming: sorted.filter(({ startsAt }) => !isPast(startsAt, now)),
    past: sorted.filter(({ startsAt }) => isPast(startsAt, now)).reverse(),
  };
}
