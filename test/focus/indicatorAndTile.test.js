import { deleteAllData } from '../../src/application/deleteAllData';
import { setFocusDuration, setFocusMode } from '../../src/application/focus';
import { DAY_MS } from '../../src/domain/durations';
import { selectNeedsPermissionNotice } from '../../src/store/selectors/focus';
import { recordWarnings } from '../support/recordWarnings';
import { startFocusApp } from './support';

const warnings = recordWarnings();

async function startInMode(mode) {
  const app = await startFocusApp('14:00');
  await app.dispatch(setFocusMode(mode));
  return app;
}

describe('the indicator', () => {
  it('names the mode and the end, and times out without an alarm', async () => {
    const app = await startInMode('hide_all');
    expect(app.getIndicator()).toMatchObject({
      title: 'Hide All is on',
      body: 'Hidden, not saved. Until 15:00.',
    });
    await app.simulator.setFault('alarm', true);
    await app.advanceTo('15:00');
    expect(app.getIndicator()).toBeUndefined();
  });

  it('stays without an alarm when a schedule continues a timer', async () => {
    const app = await startFocusApp('08:45', ['work']);
    await app.dispatch(setFocusMode('collect_all'));
    await app.dispatch(setFocusDuration(25));
    await app.simulator.setFault('alarm', true);
    await app.advanceTo('11:59');
    expect(app.getIndicator().body).toContain('then Work until 12:00');
    expect(app.getTile().subtitle).toBe('Until 12:00');
  });

  it('is renewed daily while focus has no end', async () => {
    const app = await startInMode('collect_all');
    await app.simulator.setFault('alarm', true);
    const { expiresAt } = app.getIndicator();
    await app.advanceTime(DAY_MS);
    expect(app.getIndicator().expiresAt).toBe(expiresAt + DAY_MS);
  });

  it('returns after a swipe', async () => {
    const app = await startInMode('hide_all');
    await app.simulator.dismissLocalNotification('focus');
    expect(app.getIndicator().title).toBe('Hide All is on');
  });

  it('stops focus with the app closed', async () => {
    const app = await startInMode('collect_all');
    await Promise.all([
      app.restart(),
      app.simulator.pressNotificationAction('stop'),
    ]);
    expect(app.getIndicator()).toBeUndefined();
    await app.restart();
    expect(app.getFocus().mode).toBe('off');
  });

  it('is not posted again by a capture or by opening the app', async () => {
    const app = await startInMode('collect_all');
    const displayOngoing = jest.spyOn(
      app.runtime.services.localNotifications,
      'displayOngoing',
    );
    await app.post({ text: 'Hello' });
    await app.simulator.setForeground(true);
    expect(displayOngoing).not.toHaveBeenCalled();
  });

  it('asks for its permission once, and focus works without it', async () => {
    const app = await startFocusApp();
    await app.simulator.setForeground(true);
    await app.simulator.setPermission('notifications', 'denied');
    const request = jest.spyOn(app.runtime.services.permissions, 'request');
    await app.dispatch(setFocusMode('hide_all'));
    await app.dispatch(setFocusMode('collect_all'));
    await app.post({ text: 'Hello' });
    expect(request.mock.calls).toEqual([['notifications']]);
    expect(app.getTexts()).toEqual(['Hello']);

    await app.simulator.setPermission('notifications', 'granted');
    expect(app.getIndicator().title).toBe('Collect All is on');
  });
});

describe('the tile', () => {
  it('switches between Off and Collect All, without a prompt', async () => {
    const app = await startFocusApp();
    const request = jest.spyOn(app.runtime.services.permissions, 'request');
    await app.post({ text: 'Hello' });
    await app.simulator.pressTile();
    expect(app.getTile()).toEqual({ isActive: true, subtitle: 'On' });
    expect(app.getTexts()).toEqual(['Hello']);
    await app.simulator.pressTile();
    expect(app.getTile()).toEqual({ isActive: false, subtitle: 'Off' });
    expect(request).not.toHaveBeenCalled();
  });

  it.each([
    ['start', '08:00', '09:05', { isActive: true, subtitle: 'Until 12:00' }],
    ['end', '11:00', '12:05', { isActive: false, subtitle: 'Off' }],
  ])(
    'switches from what it displayed after a missed %s',
    async (name, startTime, pressTime, expectedTile) => {
      const app = await startFocusApp(startTime, ['work']);
      await app.simulator.setFault('alarm', true);
      await app.advanceTo(pressTime);
      await app.simulator.pressTile();
      expect(app.getTile()).toEqual(expectedTile);
    },
  );

  it('makes Home report a missing notification permission', async () => {
    const app = await startFocusApp();
    await app.simulator.setPermission('notifications', 'denied');
    await app.simulator.pressTile();
    await app.simulator.setForeground(true);
    expect(selectNeedsPermissionNotice(app.getState())).toBe(true);
  });

  it('names Hide All, and switches it off', async () => {
    const app = await startInMode('hide_all');
    expect(app.getTile().subtitle).toBe('Hide All is on');
    await app.simulator.pressTile();
    expect(app.getFocus().mode).toBe('off');
  });

  it('ends a running schedule', async () => {
    const app = await startFocusApp('10:00', ['work']);
    await app.simulator.pressTile();
    expect(await app.readModesAt('10:01')).toEqual(['off']);
  });

  it('stores nothing and sets no alarm behind Onboarding', async () => {
    const app = await startFocusApp('10:00', ['work']);
    await app.dispatch(deleteAllData());
    await app.restart();
    await app.simulator.pressTile();
    expect(await app.readStorage()).toEqual({});
    expect(app.simulator.getOutputs()).toMatchObject({
      alarmAt: null,
      localNotifications: [],
      tile: { isActive: false, subtitle: 'Not set up' },
    });
  });
});

describe('the indicator and the tile', () => {
  const getTexts = app => [app.getIndicator().title, app.getTile().subtitle];
  const ERROR_TEXTS = ['Nothing is being collected', 'Not collecting'];

  it.each([
    [
      'access is off',
      ({ setAccessGranted }, isFailing) => setAccessGranted(!isFailing),
    ],
    [
      'the listener is disconnected',
      ({ setFault }, isFailing) => setFault('listenerDisconnected', isFailing),
    ],
  ])('say that nothing is collected while %s', async (name, setFailing) => {
    const app = await startInMode('collect_all');
    await setFailing(app.simulator, true);
    expect(getTexts(app)).toEqual(ERROR_TEXTS);
    await app.restart();
    expect(getTexts(app)).toEqual(ERROR_TEXTS);
    await setFailing(app.simulator, false);
    expect(getTexts(app)).toEqual(['Collect All is on', 'On']);
    expect(warnings).toEqual([]);
  });

  it('say that nothing is collected while saving fails', async () => {
    const app = await startInMode('collect_all');
    await app.simulator.setFault('storageWrite', true);
    await app.post({ text: 'One' });
    expect(getTexts(app)).toEqual(ERROR_TEXTS);
    await app.simulator.setFault('storageWrite', false);
    await app.post({ text: 'Two' });
    expect(getTexts(app)).toEqual(['Collect All is on', 'On']);
  });

  it("follow the phone's 12-hour setting", async () => {
    const app = await startFocusApp('10:00', ['work']);
    await app.simulator.setForeground(true);
    await app.simulator.set24Hour(false);
    expect(app.getIndicator().body).toContain('until 12:00 PM');
    expect(app.getTile().subtitle).toBe('Until 12:00 PM');
  });
});

it('reads the access status when the app opens, not at a headless start with focus off', async () => {
  const app = await startFocusApp();
  await app.simulator.setAccessGranted(false);
  const restart = app.restart();
  const getAccessStatus = jest.spyOn(
    app.runtime.services.listener,
    'getAccessStatus',
  );
  await restart;
  expect(getAccessStatus).not.toHaveBeenCalled();

  await app.simulator.setForeground(true);
  expect(app.getState().device.accessStatus).toBe('denied');
});
