import { nanoid } from '@reduxjs/toolkit';
import { MAX_SCHEDULE_COUNT } from '../domain/focus/schedules';
import {
  normalizeScheduleName,
  SCHEDULE_LIMIT_MESSAGE,
  validateSchedule,
} from '../domain/focus/validateSchedule';
import {
  scheduleDeleted,
  scheduleInserted,
  scheduleUpdated,
} from '../store/focusSlice';
import { selectSchedules } from '../store/selectors/focus';
import { deletionAnnounced, snackbarShown } from '../store/snackbarSlice';
import { requestFocusPermission } from './focus';

const insertSchedule =
  (schedule, index) =>
  (dispatch, getState, { clock }) =>
    dispatch(
      selectSchedules(getState()).length < MAX_SCHEDULE_COUNT
        ? scheduleInserted({ schedule, index, now: clock.getTime() })
        : snackbarShown({ message: SCHEDULE_LIMIT_MESSAGE }),
    );

/** Returns the editable fields of `draft`, and throws if one is invalid. */
function readScheduleFields(draft) {
  const invalidNames = Object.keys(validateSchedule(draft));
  if (invalidNames.length > 0) {
    throw new RangeError(
      `draft has invalid fields: ${invalidNames.join(', ')}`,
    );
  }
  const { name, days, startMinute, endMinute } = draft;
  return { name: normalizeScheduleName(name), days, startMinute, endMinute };
}

/** Appends an enabled schedule. `draft` must pass `validateSchedule`. */
export const addSchedule = draft => async (dispatch, getState) => {
  const schedule = {
    id: nanoid(),
    ...readScheduleFields(draft),
    isEnabled: true,
    suppressedDay: null,
  };
  dispatch(insertSchedule(schedule, selectSchedules(getState()).length));
  await dispatch(requestFocusPermission());
};

/** `draft` must pass `validateSchedule`. */
export const editSchedule =
  (id, draft) =>
  (dispatch, getState, { clock }) => {
    const changes = readScheduleFields(draft);
    dispatch(scheduleUpdated({ id, changes, now: clock.getTime() }));
  };

export const setScheduleEnabled =
  (id, isEnabled) =>
  async (dispatch, getState, { clock }) => {
    const changes = { isEnabled };
    dispatch(scheduleUpdated({ id, changes, now: clock.getTime() }));
    if (isEnabled) {
      await dispatch(requestFocusPermission());
    }
  };

export const deleteSchedule =
  id =>
  (dispatch, getState, { clock }) => {
    const schedules = selectSchedules(getState());
    const index = schedules.findIndex(schedule => schedule.id === id);
    if (index === -1) {
      return;
    }
    dispatch(scheduleDeleted({ id, now: clock.getTime() }));
    dispatch(
      deletionAnnounced({
        noun: 'schedule',
        message: `Deleted “${schedules[index].name}”`,
        undoAction: insertSchedule(schedules[index], index),
      }),
    );
  };
