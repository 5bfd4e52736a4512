import BackgroundService from 'react-native-background-actions';
import { logFailure } from '../application/logFailure';
import { headlessEvents } from './headlessTask';
import { ACCENT_COLOR, STATUS_BAR_ICON } from './notificationStyle';

const SERVICE_OPTIONS = {
  taskName: 'AfterbellJob',
  taskTitle: 'Inbox clean-up',
  taskDesc: 'Removing old notifications',
  taskIcon: { name: STATUS_BAR_ICON, type: 'drawable' },
  color: ACCENT_COLOR,
  foregroundServiceType: ['shortService'],
};

// Overlapping jobs share one service, because a second start stops the first.
const pendingJobs = [];

async function waitForPendingJobs() {
  while (pendingJobs.length > 0) {
    await pendingJobs[0];
    pendingJobs.shift();
  }
}

async function startService() {
  try {
    await BackgroundService.start(waitForPendingJobs, SERVICE_OPTIONS);
  } catch (error) {
    logFailure('BackgroundService.start', error);
    await waitForPendingJobs();
  }
}

/** The service only waits for `job`, so a refused start does not prevent it. */
async function runJob(job) {
  const result = job();
  pendingJobs.push(Promise.allSettled([result]));
  if (pendingJobs.length === 1) {
    startService();
  }
  return result;
}

export const backgroundJob = {
  runJob,
  onDailyJob: headlessEvents.dailyJob.subscribe,
};
