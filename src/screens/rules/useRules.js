import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { foldQuery, foldText } from '../../domain/textSearch';
import useNow from '../../hooks/useNow';
import useReport from '../../hooks/useReport';
import { selectAppsWithRules } from '../../store/selectors/rules';

const WEEK_DAY_COUNT = 7;

export default function useRules() {
  const [query, setQuery] = useState('');
  const rules = useSelector(selectAppsWithRules);
  const { apps } = useReport(WEEK_DAY_COUNT, useNow());
  const counts = useMemo(
    () => new Map(apps.map(app => [app.packageName, app.count])),
    [apps],
  );
  // The order is fixed on opening, so that no control moves under a finger.
  const [initialCounts] = useState(counts);

  const visibleRules = useMemo(() => {
    const foldedQuery = foldQuery(query);
    const getRank = rule => initialCounts.get(rule.packageName) ?? 0;
    return rules
      .filter(rule => foldText(rule.appLabel).includes(foldedQuery))
      .sort((a, b) => getRank(b) - getRank(a))
      .map(rule => ({ ...rule, weekCount: counts.get(rule.packageName) ?? 0 }));
  }, [counts, initialCounts, query, rules]);

  return { query, setQuery, visibleRules, hasRules: rules.length > 0 };
}
