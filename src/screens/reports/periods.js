const createPeriod = dayCount => ({
  value: dayCount,
  testID: `report-period-${dayCount}`,
  label: `${dayCount} days`,
  periodText: `in ${dayCount} days`,
  previousText: `vs previous ${dayCount} days`,
});

export const PERIODS = [
  {
    ...createPeriod(1),
    label: 'Today',
    periodText: 'today',
    previousText: 'vs this time yesterday',
  },
  createPeriod(7),
  createPeriod(30),
];
