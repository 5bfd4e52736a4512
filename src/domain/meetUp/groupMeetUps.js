import { HOUR_MS } from '../durations';

/** Returns `upcoming`, `now` for an hour from `startsAt`, and then `past`. */
export function getMeetUpStatus({ startsAt }, now) {
  if (now < startsAt) {
    return 'upcoming';
  }
  return now < startsAt + HOUR_MS ? 'now' : 'past';
}

/** `upcoming` is in ascending order of `startsAt`, and `past` in descending. */
export function groupMeetUps(meetUps, now) {
  const sorted = [...meetUps].sort(
    (first, second) => first.startsAt - second.startsAt,
  );
  const isPast = meetUp => getMeetUpStatus(meetUp, now) === 'past';
  return {
    upcoming: sorted.filter(meetUp => !isPast(meetUp)),
    past: sorted.filter(isPast).reverse(),
  };
}
