import { createSlice, original } from '@reduxjs/toolkit';
import {
  changeFocusEnd,
  changeFocusMode,
  changeSchedules,
} from '../domain/focus/changeFocus';
import { getEffectiveFocus } from '../domain/focus/effectiveFocus';
import { countCapture } from '../domain/focus/focusCounts';
import { INITIAL_FOCUS } from '../domain/focus/focusState';
import { updateSchedule } from '../domain/focus/schedules';
import { postCaptured } from './sharedActions';

// The domain caches by reference, so it must not receive an Immer draft.
const createCaseReducer =
  reduce =>
  (draft, { payload }) =>
    reduce(original(draft), payload);

const createScheduleReducer = reduce =>
  createCaseReducer((focus, payload) =>
    changeSchedules(focus, reduce(focus.schedules, payload), payload.now),
  );

const slice = createSlice({
  name: 'focus',
  initialState: INITIAL_FOCUS,
  reducers: {
    focusChecked: createCaseReducer((focus, { now }) =>
      getEffectiveFocus(focus, now),
    ),
    focusModeChanged: createCaseReducer((focus, { mode, now }) =>
      changeFocusMode(focus, mode, now),
    ),
    focusEndChanged: createCaseReducer((focus, { end, now }) =>
      changeFocusEnd(focus, end, now),
    ),
    scheduleInserted: createScheduleReducer(
      (schedules, { schedule, index }) => [
        ...schedules.slice(0, index),
        schedule,
        ...schedules.slice(index),
      ],
    ),
    scheduleUpdated: createScheduleReducer((schedules, { id, changes, now }) =>
      schedules.map(schedule =>
        schedule.id === id ? updateSchedule(schedule, changes, now) : schedule,
      ),
    ),
    scheduleDeleted: createScheduleReducer((schedules, { id }) =>
      schedules.filter(schedule => schedule.id !== id),
    ),
    endNotificationChanged({ summary }, { payload: { endedAt, status } }) {
      if (summary?.endedAt === endedAt) {
        summary.notificationStatus = status;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(
      postCaptured,
      createCaseReducer((focus, changes) =>
        countCapture(getEffectiveFocus(focus, changes.now), changes),
      ),
    ),
});

export const {
  endNotificationChanged,
  focusChecked,
  focusEndChanged,
  focusModeChanged,
  scheduleDeleted,
  scheduleInserted,
  scheduleUpdated,
} = slice.actions;
export default slice.reducer;
