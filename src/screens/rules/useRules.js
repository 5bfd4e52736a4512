import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { searchApps, sortAppsByCount } from '../../domain/rules/appList';
import useNow from '../../hooks/useNow';
import useReport from '../../hooks/useReport';
import { selectAppsWithRules } from '../../store/selectors/rules';

const WEEK_DAY_COUNT = 7;

export default function useRules() {
  const [query, setQuery] = useState('');
  const appsWithRules = useSelector(selectAppsWithRules);
  const installedApps = useSelector(state => state.device.installedApps);
  const reportApps = useReport(WEEK_DAY_COUNT, useNow()).apps;
  // Later counts do not change the order, so that no control moves during a tap.
  const [initialReportApps] = useState(reportApps);
  const isSearching = query.trim() !== '';

  const apps = useMemo(
    () =>
      isSearching
        ? searchApps([...installedApps, ...appsWithRules], query)
        : sortAppsByCount(appsWithRules, initialReportApps),
    [appsWithRules, initialReportApps, installedApps, isSearching, query],
  );
  const weekCounts = useMemo(
    () => new Map(reportApps.map(app => [app.appId, app.count])),
    [reportApps],
  );

  return { query, setQuery, isSearching, apps, weekCounts };
}
