import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { acceptSuggestion } from '../../application/acceptSuggestion';
import { countRecordedDays } from '../../domain/reports/reports';
import {
  findSuggestedApp,
  KIND_WINDOW_DAYS,
} from '../../domain/reports/suggestion';
import useNow from '../../hooks/useNow';
import useReport from '../../hooks/useReport';
import { PERIODS } from './periods';

export default function useReports() {
  const dispatch = useDispatch();
  const now = useNow();
  const [dayCount, setDayCount] = useState(1);
  const [selectedAppId, setSelectedAppId] = useState(null);
  const [acceptance, setAcceptance] = useState(null);
  const report = useReport(dayCount, now);
  const recentApps = useReport(KIND_WINDOW_DAYS, now).apps;
  const uninstalledPackages = useSelector(
    state => state.device.uninstalledPackages,
  );
  const startedAt = useSelector(state => state.metadata.startedAt);
  const recordedDayCount = countRecordedDays(dayCount, startedAt, now);
  const findApp = id => report.apps.find(app => app.appId === id);

  // Reset selectedAppId when the report no longer has that app, as at midnight.
  if (selectedAppId !== null && !findApp(selectedAppId)) {
    setSelectedAppId(null);
  }

  // The card keeps the counts of acceptedApp, so a double tap cannot accept
  // another app, and Undo shows the suggestion again after the backfill.
  const acceptedApp =
    acceptance && isSameDay(acceptance.time, now) ? acceptance.app : null;
  const acceptedMode = findApp(acceptedApp?.appId)?.mode;
  const suggestedApp = ['collect', 'follow'].includes(acceptedMode)
    ? { ...acceptedApp, mode: acceptedMode }
    : findSuggestedApp(report.apps, {
        dayCount: recordedDayCount,
        recentApps,
        uninstalledPackages,
      });

  return {
    period: PERIODS.find(({ value }) => value === dayCount),
    report,
    selectedApp: findApp(selectedAppId),
    suggestion: suggestedApp && {
      app: suggestedApp,
      dayCount: recordedDayCount,
    },
    selectApp: setSelectedAppId,
    selectPeriod(value) {
      setDayCount(value);
      setAcceptance(null);
    },
    collectSuggestedApp() {
      setAcceptance({ app: suggestedApp, time: now });
      dispatch(acceptSuggestion(suggestedApp));
    },
  };
}
