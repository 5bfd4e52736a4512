import { useMemo } from 'react';
import { parseQuery } from '../../domain/textSearch';
import useSearchWarmUp from './useSearchWarmUp';

/** Returns the `words` of the search field's `text`, and `startWarmUp()`. */
export default function useSearchQuery(text) {
  const words = useMemo(() => parseQuery(text), [text]);
  return { words, startWarmUp: useSearchWarmUp() };
}
