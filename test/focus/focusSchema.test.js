import { getEffectiveFocus } from '../../src/domain/focus/effectiveFocus';
import { INITIAL_FOCUS } from '../../src/domain/focus/focusState';
import { focusSchema } from '../../src/store/persistence/schemas/focusSchema';
import version1 from '../fixtures/storage/version1.json';

const { isValid, migrateVersion1 } = focusSchema;

it('keeps a running timer of format version 1, and adds the default schedules', () => {
  const { endsAt, startedAt } = version1.focus;
  const focus = migrateVersion1(version1.focus);
  expect(isValid(focus)).toBe(true);
  expect(getEffectiveFocus(focus, startedAt)).toMatchObject({
    mode: 'collect_all',
    endsAt,
    durationMinutes: 60,
    schedules: INITIAL_FOCUS.schedules,
  });
  expect(getEffectiveFocus(focus, endsAt).summary).toEqual({
    startedAt,
    endedAt: endsAt,
    hiddenCount: 1,
    notificationStatus: 'due',
  });
});

it('neither announces a period that ended in version 1 nor keeps its duration', () => {
  const focus = migrateVersion1({
    ...version1.focus,
    mode: 'off',
    since: null,
    startedAt: null,
    endsAt: null,
    summary: { startedAt: 1, endedAt: 2, collectedCount: 3, hiddenCount: 4 },
  });
  expect(isValid(focus)).toBe(true);
  expect(focus).toMatchObject({
    durationMinutes: null,
    chosenEnd: null,
    summary: { hiddenCount: 4, notificationStatus: 'none' },
  });
});

it.each([
  null,
  { days: [7] },
  { startMinute: '09:00' },
  { endMinute: 1440 },
  { name: null },
])('rejects a stored schedule with %j', fields => {
  const schedule = fields && { ...INITIAL_FOCUS.schedules[0], ...fields };
  expect(isValid({ ...INITIAL_FOCUS, schedules: [schedule] })).toBe(false);
});
