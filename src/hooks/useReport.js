import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectReport } from '../store/selectors/events';

/** Returns the report of the last `dayCount` days; see `selectReport`. */
export default function useReport(dayCount, now) {
  const events = useSelector(state => state.events);
  const history = useSelector(state => state.history);
  const rules = useSelector(state => state.rules);
  return useMemo(
    () => selectReport({ events, history, rules }, dayCount, now),
    [events, history, rules, dayCount, now],
  );
}
