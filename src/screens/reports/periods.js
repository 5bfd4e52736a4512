const createPeriod = dayCount => ({
  value: dayCount,
  testID: `report-period-${dayCount}`,
  label: `${dayCount} days`,
  spanText: `in the last ${dayCount} days`,
  previousText: `in the ${dayCount} days before`,
});

export const PERIODS = [
  {
    ...createPeriod(1),
    label: 'Today',
    spanText: 'today',
    previousText: 'by this time yesterday',
  },
  createPeriod(7),
  createPeriod(30),
];
