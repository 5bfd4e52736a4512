import {
  setFocusDuration,
  setFocusEndTime,
  setFocusMode,
} from '../../src/application/focus';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { recordWarnings } from '../support/recordWarnings';
import { parseTime, startFocusApp } from './support';

const COLLECT = setFocusMode('collect_all');
const HIDE = setFocusMode('hide_all');
const OFF = setFocusMode('off');
const UNTIL_18 = setFocusEndTime(18 * 60);
const FOR_25_MIN = setFocusDuration(25);
const NO_END = setFocusDuration(null);

async function startWithActions(...thunks) {
  const app = await startFocusApp('14:00');
  for (const thunk of thunks) {
    await app.dispatch(thunk);
  }
  return app;
}

it.each([
  ['Collect All starts with no end', [COLLECT], null],
  ['Hide All ends in an hour', [HIDE], '15:00'],
  ['Hide All does not inherit no end', [COLLECT, NO_END, HIDE], '15:00'],
  ['Hide All keeps a sooner end', [COLLECT, FOR_25_MIN, HIDE], '14:25'],
  ['Hide All does not keep a later end', [COLLECT, UNTIL_18, HIDE], '15:00'],
  ['Hide All has no end if the user chooses that', [HIDE, NO_END], null],
  ['Collect All drops the default hour', [HIDE, COLLECT], null],
  ['Collect All keeps a chosen end', [HIDE, FOR_25_MIN, COLLECT], '14:25'],
  [
    'Collect All restores its chosen end',
    [COLLECT, UNTIL_18, HIDE, COLLECT],
    '18:00',
  ],
  [
    'a timer does not carry over to the next period',
    [COLLECT, FOR_25_MIN, OFF, COLLECT],
    null,
  ],
  [
    'no end does not carry over to the next period',
    [HIDE, NO_END, OFF, HIDE],
    '15:00',
  ],
  ['an end chosen while focus is off is ignored', [FOR_25_MIN, COLLECT], null],
  [
    'a past time means tomorrow',
    [COLLECT, setFocusEndTime(7 * 60)],
    '2027-01-08T07:00',
  ],
])('%s', async (name, thunks, expectedEnd) => {
  const app = await startWithActions(...thunks);
  await app.restart();
  expect(app.getFocus().endsAt).toBe(expectedEnd && parseTime(expectedEnd));
});

it('does not restart the timer when its duration is chosen again', async () => {
  const app = await startWithActions(COLLECT, FOR_25_MIN);
  await app.advanceTo('14:20');
  await app.dispatch(FOR_25_MIN);
  expect(app.getFocus().endsAt).toBe(parseTime('14:25'));
  await app.dispatch(setFocusDuration(60));
  expect(app.getFocus().endsAt).toBe(parseTime('15:20'));
});

it.each([
  [setFocusMode('silent'), 'received silent'],
  [setFocusDuration(-5), 'endsAt must be null or later than'],
  [setFocusEndTime(NaN), 'received NaN'],
])('rejects invalid input %#, and keeps the state', async (thunk, message) => {
  const app = await startWithActions(HIDE);
  const focus = app.getFocus();
  await expect(app.dispatch(thunk)).rejects.toThrow(message);
  expect(app.getFocus()).toBe(focus);
});

it('hides until the timer ends, with the app closed and restarted', async () => {
  const app = await startWithActions(HIDE);
  await app.advanceTo('14:30');
  await app.restart();
  await app.post({ text: 'At 14:30' });
  await app.postAfterDelay(30 * MINUTE_MS, { text: 'At 15:00' });
  expect(app.getActions()).toEqual(['hidden', 'allowed']);
});

describe('when the clock moves back', () => {
  it('ends a timer whose start is now in the future, and does not resume it', async () => {
    const app = await startWithActions(HIDE, FOR_25_MIN);
    await app.advanceTime(-DAY_MS);
    await app.postAfterDelay(10 * HOUR_MS, { text: 'One' });
    await app.advanceTo('14:10');
    await app.post({ text: 'Two' });
    expect(app.getActions()).toEqual(['allowed', 'allowed']);
    expect(app.getIndicator()).toBeUndefined();
  });

  it('does not resume a finished timer', async () => {
    const app = await startWithActions(HIDE);
    expect(await app.readModesAt('16:00', '14:30')).toEqual(['off', 'off']);
  });

  it('keeps focus with no end on', async () => {
    const app = await startWithActions(COLLECT);
    expect(await app.readModesAt('09:00')).toEqual(['collect_all']);
  });
});

describe('counts', () => {
  const warnings = recordWarnings();
  const postChat = (app, ...texts) =>
    app.post({
      key: 'chat',
      messages: texts.map((text, index) => ({
        text,
        senderName: 'Mira',
        sentAt: parseTime('13:00') + index,
      })),
    });

  it('cover a period across a change of mode', async () => {
    const app = await startWithActions(COLLECT, setFocusDuration(60));
    await app.postAfterDelay(10 * MINUTE_MS, { text: 'One' });
    await app.dispatch(HIDE);
    await app.post({ text: 'Two' });
    await app.postAfterDelay(3 * HOUR_MS, { text: 'Three' });
    expect(app.getFocus().summary).toMatchObject({
      startedAt: parseTime('14:00'),
      endedAt: parseTime('15:00'),
      hiddenCount: 1,
    });
  });

  it('include what Hide All collects from the status bar', async () => {
    const app = await startWithActions();
    await app.post({ text: 'One' });
    await postChat(app, 'Two', 'Three');
    await app.dispatch(HIDE);
    expect(app.getFocus()).toMatchObject({ backfillCount: 2, hiddenCount: 0 });
    await app.dispatch(COLLECT);
    expect(app.getFocus().backfillCount).toBe(0);
  });

  it('drop a hidden post that is collected after a failed save', async () => {
    const app = await startWithActions(HIDE);
    await app.simulator.setFault('storageWrite', true);
    await app.post({ text: 'One' });
    await app.simulator.setFault('storageWrite', false);
    await app.post({ text: 'Two' });
    expect(app.getActions()).toEqual(['collected', 'hidden']);
    expect(app.getFocus()).toMatchObject({ backfillCount: 1, hiddenCount: 1 });
    expect(warnings).toContainEqual(expect.stringContaining('commit failed'));
  });

  it('drop hidden messages that a later post carries into the inbox', async () => {
    const app = await startWithActions(HIDE);
    await postChat(app, 'One', 'Two');
    expect(app.getFocus().hiddenCount).toBe(2);
    await app.dispatch(COLLECT);
    await postChat(app, 'One', 'Two', 'Three');
    expect(app.getFocus().hiddenCount).toBe(0);
  });

  it('ignore the collection of a message hidden in an earlier period', async () => {
    const app = await startWithActions(HIDE);
    await postChat(app, 'One');
    await app.advanceTo('16:00');
    await app.dispatch(HIDE);
    await app.post({ text: 'Offer' });
    await app.dispatch(COLLECT);
    await postChat(app, 'One', 'Two');
    expect(app.getFocus().hiddenCount).toBe(1);
  });
});
