import { setFocusDuration, setFocusMode } from '../../src/application/focus';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { getEffectiveFocus } from '../../src/domain/focus';
import { START_TIME, startApp } from '../support/startApp';

const getFocus = app =>
  getEffectiveFocus(app.getState().focus, app.simulator.getTime());
const getDisplayed = app => app.simulator.getOutputs().localNotifications;

async function startTimedFocus(mode) {
  const app = await startApp({ focusMode: 'off' });
  await app.dispatch(setFocusDuration(60));
  await app.dispatch(setFocusMode(mode));
  return app;
}

it('hides until the timer ends, with the app closed and restarted', async () => {
  const app = await startTimedFocus('hide_all');
  await app.simulator.setForeground(false);
  await app.advanceTime(30 * MINUTE_MS);
  await app.restart();
  await app.post({ text: 'At 14:30' });
  await app.advanceTime(31 * MINUTE_MS);
  await app.post({ text: 'At 15:01' });
  expect(app.getActions()).toEqual(['hidden', 'allowed']);
});

it('summarizes a period across a change of mode', async () => {
  const app = await startTimedFocus('collect_all');
  await app.post({ text: 'One' });
  await app.post({ text: 'Two' });
  await app.advanceTime(10 * MINUTE_MS);
  await app.dispatch(setFocusMode('hide_all'));
  await app.post({ text: 'Three' });
  await app.advanceTime(3 * HOUR_MS);
  await app.post({ text: 'Four' });
  expect(getFocus(app).summary).toEqual({
    startedAt: START_TIME,
    endedAt: START_TIME + HOUR_MS,
    collectedCount: 2,
    hiddenCount: 1,
  });
});

it('counts a new duration from the time it is chosen', async () => {
  const app = await startApp();
  await app.advanceTime(HOUR_MS);
  await app.dispatch(setFocusDuration(25));
  expect(getFocus(app).endsAt).toBe(START_TIME + 85 * MINUTE_MS);
  await app.dispatch(setFocusDuration(null));
  expect(getFocus(app)).toMatchObject({ mode: 'collect_all', endsAt: null });
});

it('stays off when the clock moves back before the end of a finished timer', async () => {
  const app = await startTimedFocus('hide_all');
  await app.advanceTime(2 * HOUR_MS);
  await app.advanceTime(-90 * MINUTE_MS);
  await app.post({ text: 'Hello' });
  expect(app.getActions()).toEqual(['allowed']);
});

describe('indicator', () => {
  it('names the mode and the end time, and goes when the timer ends', async () => {
    const app = await startTimedFocus('hide_all');
    expect(getDisplayed(app)).toMatchObject([
      { title: 'Hide All is on', body: expect.stringContaining('Until 15:00') },
    ]);
    await app.simulator.setForeground(false);
    await app.advanceTime(HOUR_MS);
    expect(getDisplayed(app)).toEqual([]);
  });

  it('stops focus with the app closed', async () => {
    const app = await startApp();
    await app.simulator.setForeground(false);
    await Promise.all([
      app.restart(),
      app.simulator.pressNotificationAction('stop'),
    ]);
    expect(getDisplayed(app)).toEqual([]);
    await app.restart();
    expect(getFocus(app).mode).toBe('off');
  });

  it('is not updated by a capture', async () => {
    const app = await startApp();
    const displayOngoing = jest.spyOn(
      app.runtime.services.localNotifications,
      'displayOngoing',
    );
    await app.post({ text: 'Hello' });
    expect(displayOngoing).not.toHaveBeenCalled();
  });

  it('asks for the permission once, and focus works without it', async () => {
    const app = await startApp({ focusMode: 'off' });
    await app.simulator.setPermission('notifications', 'denied');
    const request = jest.spyOn(app.runtime.services.permissions, 'request');
    await app.dispatch(setFocusMode('hide_all'));
    await app.dispatch(setFocusMode('collect_all'));
    await app.post({ text: 'Hello' });
    expect(request.mock.calls).toEqual([['notifications']]);
    expect(app.getTexts()).toEqual(['Hello']);

    await app.simulator.setPermission('notifications', 'granted');
    expect(getDisplayed(app)).toMatchObject([{ title: 'Collect All is on' }]);
  });
});
