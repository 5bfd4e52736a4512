import {
  EVENT_RETENTION_DAYS,
  getRetentionCutoff,
  isRetentionDue,
} from '../domain/retention';
import { retentionApplied } from '../store/sharedActions';
import { commitState } from './commitState';

export const applyRetention =
  () =>
  (dispatch, getState, { clock }) => {
    const now = clock.getTime();
    const { retentionDays } = getState().settings;
    dispatch(
      retentionApplied({
        recordCutoff: getRetentionCutoff(retentionDays, now),
        eventCutoff: getRetentionCutoff(EVENT_RETENTION_DAYS, now),
        now,
      }),
    );
    return dispatch(commitState());
  };

/** Runs as a background job, so that it finishes if the user leaves the app. */
export const applyRetentionIfDue =
  () =>
  async (dispatch, getState, { backgroundJob, clock }) => {
    if (isRetentionDue(getState().history.retentionRanAt, clock.getTime())) {
      await backgroundJob.runJob(() => dispatch(applyRetention()));
    }
  };
