import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectReport } from '../store/selectors/events';

/** Returns the report of the last `dayCount` days; see `selectReport`. */
export default function useReport(dayCount, now) {
  const events = useSelector(state => state.events);
  const metadata = useSelector(state => state.metadata);
  const rules = useSelector(state => state.rules);
  return useMemo(
    () => selectReport({ events, metadata, rules }, dayCount, now),
    [events, metadata, rules, dayCount, now],
  );
}
