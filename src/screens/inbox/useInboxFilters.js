import { useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const NO_FILTERS = { query: '', appId: null, isUnreadOnly: false };

/** Holds the filters, and clears them when the route's `resetKey` changes. */
export default function useInboxFilters() {
  const resetKey = useRoute().params?.resetKey;
  const [filters, setFilters] = useState({ ...NO_FILTERS, resetKey });
  if (resetKey !== undefined && resetKey !== filters.resetKey) {
    setFilters({ ...NO_FILTERS, resetKey });
  }

  const changeFilters = useCallback(
    changes => setFilters(previous => ({ ...previous, ...changes })),
    [],
  );
  const clearFilters = useCallback(
    () => changeFilters(NO_FILTERS),
    [changeFilters],
  );

  return { filters, changeFilters, clearFilters };
}
