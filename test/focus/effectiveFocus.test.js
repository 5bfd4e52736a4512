import fc from 'fast-check';
import { MINUTE_MS } from '../../src/domain/durations';
import {
  changeFocusEnd,
  changeFocusMode,
  changeSchedules,
} from '../../src/domain/focus/changeFocus';
import {
  getEffectiveFocus,
  getNextChangeTime,
} from '../../src/domain/focus/effectiveFocus';
import {
  FOCUS_MODES,
  getEndAfter,
  INITIAL_FOCUS,
} from '../../src/domain/focus/focusState';
import { updateSchedule } from '../../src/domain/focus/schedules';
import { focusSchema } from '../../src/store/persistence/schemas/focusSchema';
import { createFocusModel } from './createFocusModel';
import { createTimeZoneSetter, EVERY_DAY, parseTime } from './support';

const SEED = Number(process.env.FOCUS_SEED ?? 2027);
const RUN_COUNT = 50;

const setTimeZone = createTimeZoneSetter();

// Half hours make occurrences touch, and the early ones meet the offset change.
const minuteArbitrary = fc.oneof(
  fc.nat(8).map(halfHours => halfHours * 30),
  fc.nat(47).map(halfHours => halfHours * 30),
  fc.nat(1439),
);

const schedulesArbitrary = fc
  .array(
    fc
      .record({
        days: fc.oneof(
          fc.constant(EVERY_DAY),
          fc.subarray(EVERY_DAY, { minLength: 1 }),
        ),
        startMinute: minuteArbitrary,
        endMinute: minuteArbitrary,
        isEnabled: fc.boolean(),
      })
      .filter(({ startMinute, endMinute }) => startMinute !== endMinute),
    { minLength: 1, maxLength: 5 },
  )
  .map(schedules =>
    schedules.map((fields, index) => ({
      ...fields,
      id: `${index}`,
      name: `Schedule ${index}`,
      suppressedDay: null,
    })),
  );

const stepsArbitrary = fc.array(
  fc.record({
    change: fc.oneof(
      fc.record({ mode: fc.constantFrom(...FOCUS_MODES) }),
      fc.record({ durationMinutes: fc.constantFrom(25, 60, 300, null) }),
      fc.record({ scheduleIndex: fc.nat(4) }),
    ),
    minuteCount: fc.oneof(
      fc.nat(70),
      fc.nat(60).map(count => count * 30),
    ),
  }),
  { minLength: 4, maxLength: 16, size: 'max' },
);

function applyChange(focus, { mode, durationMinutes, scheduleIndex }, now) {
  if (mode) {
    return changeFocusMode(focus, mode, now);
  }
  if (scheduleIndex === undefined) {
    return changeFocusEnd(focus, getEndAfter(durationMinutes, now), now);
  }
  const schedules = focus.schedules.map((schedule, index, { length }) =>
    index === scheduleIndex % length
      ? updateSchedule(schedule, { isEnabled: !schedule.isEnabled }, now)
      : schedule,
  );
  return changeSchedules(focus, schedules, now);
}

function applyModelChange(model, change, scheduleCount, now) {
  if (change.mode) {
    model.setMode(change.mode, now);
  } else if (change.scheduleIndex === undefined) {
    model.setDuration(change.durationMinutes, now);
  } else {
    model.toggleSchedule(change.scheduleIndex % scheduleCount);
  }
}

const describeState = (mode, isManual, startedAt) =>
  mode === 'off' ? mode : `${mode}, manual: ${isManual}, from ${startedAt}`;

const describeFocus = ({ mode, isScheduled, startedAt }) =>
  describeState(mode, !isScheduled, startedAt);

/**
 * Compares two states with the model each minute: `stored` is written only by
 * the user's changes, and `storedAtAlarms` also at the times of `getNextChangeTime`.
 */
function runScenario(startTime, schedules, steps) {
  const model = createFocusModel(schedules, startTime);
  let now = startTime;
  let stored = changeSchedules(INITIAL_FOCUS, schedules, now);
  let storedAtAlarms = stored;
  let startedAt = null;

  function compareStates() {
    const mode = model.getMode();
    startedAt = mode === 'off' ? null : startedAt ?? now;
    const expected = describeState(mode, model.isManual(), startedAt);
    for (const focus of [getEffectiveFocus(stored, now), storedAtAlarms]) {
      // `expect` is too slow to call for every minute.
      if (describeFocus(focus) !== expected) {
        expect([new Date(now), describeFocus(focus)]).toEqual([
          new Date(now),
          expected,
        ]);
      }
    }
  }

  compareStates();
  for (const { change, minuteCount } of steps) {
    stored = JSON.parse(JSON.stringify(applyChange(stored, change, now)));
    storedAtAlarms = applyChange(storedAtAlarms, change, now);
    applyModelChange(model, change, schedules.length, now);
    expect(focusSchema.isValid(stored)).toBe(true);
    compareStates();
    for (let count = 0; count < minuteCount; count += 1) {
      const alarmTime = getNextChangeTime(storedAtAlarms, now);
      now += MINUTE_MS;
      model.advanceMinute(now);
      if (now === alarmTime) {
        storedAtAlarms = getEffectiveFocus(storedAtAlarms, now);
      }
      compareStates();
    }
  }
}

it.each([
  ['Europe/Berlin', '2027-03-27T18:00'],
  ['Europe/Berlin', '2027-10-30T18:00'],
  // The offset changes at midnight in Chile, and by 30 minutes on Lord Howe.
  ['America/Santiago', '2026-09-05T18:00'],
  ['America/Santiago', '2026-04-04T18:00'],
  ['Australia/Lord_Howe', '2026-10-03T18:00'],
])('agrees with a minute-by-minute model in %s from %s', (zone, start) => {
  setTimeZone(zone);
  const startTime = parseTime(start);
  const getOffset = time => new Date(time).getTimezoneOffset();
  expect(getOffset(startTime + 720 * MINUTE_MS)).not.toBe(getOffset(startTime));
  fc.assert(
    fc.property(schedulesArbitrary, stepsArbitrary, (schedules, steps) =>
      runScenario(startTime, schedules, steps),
    ),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});
