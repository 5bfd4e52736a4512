import { setFocusMode } from '../../src/application/focus';
import {
  addSchedule,
  deleteSchedule,
  editSchedule,
  setScheduleEnabled,
} from '../../src/application/schedules';
import { undoDeletions } from '../../src/application/undo';
import { validateSchedule } from '../../src/domain/focus/validateSchedule';
import { createDraft, parseTime, startFocusApp } from './support';

const getNames = app => app.getFocus().schedules.map(({ name }) => name);

it.each([
  [createDraft(' \n', '09:00', '10:00'), 'name'],
  [createDraft('x'.repeat(31), '09:00', '10:00'), 'name'],
  [createDraft('Gym', '09:00', '10:00', []), 'days'],
  [createDraft('Gym', '09:00', '09:00'), 'time'],
])('rejects draft %#', async (draft, fieldName) => {
  const app = await startFocusApp();
  expect(Object.keys(validateSchedule(draft))).toEqual([fieldName]);
  await expect(app.dispatch(addSchedule(draft))).rejects.toThrow(fieldName);
  await expect(app.dispatch(editSchedule('work', draft))).rejects.toThrow(
    fieldName,
  );
  expect(getNames(app)).toEqual(['Work', 'Sleep']);
});

it('removes extra spaces from a name, and counts an emoji as one character', async () => {
  const app = await startFocusApp();
  await app.dispatch(
    addSchedule(createDraft('  Deep\n work ', '06:00', '07:00')),
  );
  await app.dispatch(
    addSchedule(createDraft('📚'.repeat(30), '06:00', '07:00')),
  );
  await app.restart();
  expect(getNames(app).slice(2)).toEqual(['Deep work', '📚'.repeat(30)]);
});

it('refuses an eleventh schedule, with a message', async () => {
  const app = await startFocusApp();
  for (let count = 3; count <= 11; count += 1) {
    await app.dispatch(
      addSchedule(createDraft(`No. ${count}`, '06:00', '07:00')),
    );
  }
  expect(getNames(app)).toHaveLength(10);
  expect(app.getState().snackbar.notice.message).toContain('10 schedules');
});

it('starts and ends at once with its switch, with no end notification', async () => {
  const app = await startFocusApp('10:00');
  await app.post({ text: 'Hello' });
  await app.dispatch(setScheduleEnabled('work', true));
  expect(app.getFocus().startedAt).toBe(parseTime('10:00'));
  expect(app.getTexts()).toEqual(['Hello']);
  await app.dispatch(setScheduleEnabled('work', false));
  expect(app.getFocus().mode).toBe('off');
  expect(app.simulator.getOutputs()).toMatchObject({
    alarmAt: null,
    localNotifications: [],
  });
});

it('moves the end of the running period with an edit', async () => {
  const app = await startFocusApp('10:00', ['work']);
  await app.dispatch(
    editSchedule('work', createDraft('Office', '09:00', '16:00')),
  );
  expect(app.getIndicator().body).toContain('Office until 16:00');
  expect(app.simulator.getOutputs().alarmAt).toBe(parseTime('16:00'));
});

it('restores deleted schedules in their order with one Undo', async () => {
  const app = await startFocusApp('10:00', ['work']);
  await app.dispatch(deleteSchedule('work'));
  await app.dispatch(deleteSchedule('sleep'));
  expect(app.getFocus()).toMatchObject({ mode: 'off', schedules: [] });
  await app.dispatch(undoDeletions());
  expect(getNames(app)).toEqual(['Work', 'Sleep']);
  expect(app.getFocus().mode).toBe('collect_all');
});

it.each([
  [
    'a new name',
    [editSchedule('work', createDraft('Job', '09:00', '12:00'))],
    'off',
  ],
  [
    'an earlier start',
    [editSchedule('work', createDraft('Work', '08:00', '12:00'))],
    'off',
  ],
  ['a deletion and Undo', [deleteSchedule('work'), undoDeletions()], 'off'],
  [
    'a start later today',
    [editSchedule('work', createDraft('Work', '10:30', '12:00'))],
    'collect_all',
  ],
  [
    'switching it off and on',
    [setScheduleEnabled('work', false), setScheduleEnabled('work', true)],
    'collect_all',
  ],
])(
  'handles a suppressed occurrence after %s',
  async (name, thunks, expectedMode) => {
    const app = await startFocusApp('10:00', ['work']);
    for (const thunk of [setFocusMode('off'), ...thunks]) {
      await app.dispatch(thunk);
    }
    expect(await app.readModesAt('11:00')).toEqual([expectedMode]);
  },
);
