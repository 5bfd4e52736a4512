export const createFakeBackgroundJob = ({ appProcess }) => ({
  runJob: async job => job(),
  onDailyJob: handler => appProcess.addHandler('dailyJob', handler),
});
