import { setFocusMode } from '../../src/application/focus';
import { setRuleMode } from '../../src/application/rules';
import { createMessage } from '../support/createItems';
import { recordWarnings } from '../support/recordWarnings';
import { startApp } from '../support/startApp';

recordWarnings();

it.each([
  ['Collect All goes on', () => setFocusMode('collect_all')],
  ['Hide All goes on', () => setFocusMode('hide_all')],
  ['its rule becomes Collect', rule => setRuleMode(rule, 'collect')],
])('collects an allowed notification when %s', async (_, createAction) => {
  const app = await startApp({ focusMode: 'off' });
  await app.post({ text: 'Waiting' });
  await app.dispatch(createAction(app.getState().rules[0]));
  expect(app.getTexts()).toEqual(['Waiting']);
  expect(app.getActions()).toEqual(['collected']);
  expect(app.getActiveKeys()).toEqual([]);
});

it('catches up without duplicates when the listener reconnects', async () => {
  const app = await startApp();
  await app.simulator.setFault('cancel', true);
  await app.post({ key: 'a', text: 'A' });
  await app.simulator.setFault('cancel', false);
  await app.simulator.setFault('listenerDisconnected', true);
  await app.post({ key: 'b', text: 'B' });
  expect(app.getState().device.accessStatus).toBe('disconnected');

  await app.simulator.setFault('listenerDisconnected', false);
  expect(app.getState().device.accessStatus).toBe('connected');
  expect(app.getTexts()).toEqual(['A', 'B']);
  expect(app.getActiveKeys()).toEqual([]);
});

it('does not duplicate an updated notification that is active at start', async () => {
  const app = await startApp();
  await app.simulator.setFault('cancel', true);
  await app.post({ key: 'a', text: '5 min' });
  await app.advanceTime(20_000);
  await app.post({ key: 'a', text: '4 min' });
  await app.simulator.setFault('cancel', false);
  await app.restart();
  expect(app.getTexts()).toEqual(['4 min']);
  expect(app.getEvents()).toHaveLength(1);
  expect(app.getActiveKeys()).toEqual([]);
});

it('logs nothing for what it allows', async () => {
  const app = await startApp({ focusMode: 'off' });
  await app.simulator.setAccessGranted(false);
  await app.post({ key: 'a', text: 'A' });
  await app.simulator.setAccessGranted(true);
  expect(app.getEvents()).toEqual([]);
  expect(app.getActiveKeys()).toEqual(['a']);
});

it.each([{ text: 'Hello' }, { messages: [createMessage('Hello')] }])(
  'stores %j if Hide All failed to cancel it',
  async fields => {
    const app = await startApp({ focusMode: 'hide_all' });
    await app.simulator.setFault('cancel', true);
    await app.post(fields);
    await app.simulator.setFault('cancel', false);
    await app.restart();
    expect(app.getTexts()).toEqual(['Hello']);
    expect(app.getActions()).toEqual(['collected']);
  },
);

it('reads the access status when the app opens, not at a headless start', async () => {
  const app = await startApp();
  await app.simulator.setForeground(false);
  await app.simulator.setAccessGranted(false);
  await app.restart();
  expect(app.getState().device.accessStatus).toBeNull();

  await app.simulator.setForeground(true);
  expect(app.getState().device.accessStatus).toBe('denied');
});
