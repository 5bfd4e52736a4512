import { createServiceError } from '../simulator/assertions';

export function createFakeBackgroundJob(phone) {
  const { appProcess } = phone;
  return {
    async runJob(job) {
      if (!phone.isForeground) {
        throw createServiceError(
          'NOT_IN_FOREGROUND',
          'runJob requires the app to be in the foreground',
        );
      }
      return job();
    },
    onDailyJob: handler => appProcess.addHandler('dailyJob', handler),
  };
}
