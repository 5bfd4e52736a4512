import { useState } from 'react';
import useNow from '../../hooks/useNow';
import useReport from '../../hooks/useReport';

export default function useReports() {
  const [dayCount, setDayCount] = useState(1);
  const [selectedPackage, setSelectedPackage] = useState(null);
  const report = useReport(dayCount, useNow());
  return {
    dayCount,
    setDayCount,
    report,
    selectedApp: report.apps.find(app => app.packageName === selectedPackage),
    setSelectedPackage,
  };
}
