import { formatPeriod } from '../../domain/reports/formatReport';

const createPeriod = dayCount => ({
  value: dayCount,
  testID: `report-period-${dayCount}`,
  label: `${dayCount} days`,
  periodText: formatPeriod(dayCount),
  previousText: `vs previous ${dayCount} days`,
});

export const PERIODS = [
  {
    ...createPeriod(1),
    label: 'Today',
    previousText: 'vs this time yesterday',
  },
  createPeriod(7),
  createPeriod(30),
];
