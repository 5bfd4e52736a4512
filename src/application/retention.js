import {
  EVENT_RETENTION_DAYS,
  findClockJump,
  getRetentionCutoff,
  isRetentionDue,
} from '../domain/retention';
import { retentionApplied, retentionSkipped } from '../store/sharedActions';
import { commitState } from './commitState';

export const applyRetention =
  () =>
  async (dispatch, getState, { clock }) => {
    const { metadata, settings } = getState();
    if (!settings.hasCompletedOnboarding) {
      return;
    }
    const now = clock.getTime();
    const { maxRecordCutoff } = metadata;
    const clockJumpedAt = findClockJump(metadata, now);
    dispatch(
      clockJumpedAt === null
        ? retentionApplied({
            recordCutoff: getRetentionCutoff(settings.retentionDays, now),
            eventCutoff: getRetentionCutoff(EVENT_RETENTION_DAYS, now),
            now,
          })
        : retentionSkipped({ clockJumpedAt, maxRecordCutoff, now }),
    );
    await dispatch(commitState());
  };

/** Runs as a background job, so that it finishes if the user leaves the app. */
export const applyRetentionIfDue =
  () =>
  async (dispatch, getState, { backgroundJob, clock }) => {
    if (isRetentionDue(getState().metadata.retentionRanAt, clock.getTime())) {
      await backgroundJob.runJob(() => dispatch(applyRetention()));
    }
  };
