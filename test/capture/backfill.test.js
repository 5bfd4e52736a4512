import { backfillNotifications } from '../../src/application/capture/backfillNotifications';
import { setFocusMode } from '../../src/application/focus';
import { setRuleMode } from '../../src/application/rules';
import { MINUTE_MS } from '../../src/domain/durations';
import { createMessage } from '../support/createItems';
import { createPausableStorage } from '../support/createPausableStorage';
import { recordWarnings } from '../support/recordWarnings';
import { flushPromises, startApp } from '../support/startApp';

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
  expect(app.getTexts()).toEqual(['5 min', '4 min']);
  expect(app.getEvents()).toHaveLength(2);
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

it.each([
  [{ text: 'Hello' }, 1],
  [{ text: 'Hello', occurredAt: 1_700_000_000_000 }, 12],
  [{ text: 'Hello', category: 'msg' }, 1],
  [{ messages: [createMessage('Hello')] }, 2],
  [{ messages: ['One', 'Two'].map(text => ({ text, sentAt: null })) }, 1],
])(
  'keeps %j deleted after %i posts whose cancel failed',
  async (fields, postCount) => {
    const app = await startApp();
    await app.simulator.setFault('cancel', true);
    for (let index = 0; index < postCount; index += 1) {
      await app.postAfterDelay(5 * MINUTE_MS, { key: 'a', ...fields });
    }
    await app.deleteRecords();
    await app.dispatch(setFocusMode('off'));
    await app.simulator.setFault('cancel', false);
    await app.advanceTime(300 * MINUTE_MS);
    await app.restart();
    await app.dispatch(setFocusMode('collect_all'));
    expect(app.getTexts()).toEqual([]);
    expect(app.getActiveKeys()).toEqual([]);
  },
);

it.each([1, 3])(
  'hides the %i posts that start the process under Hide All',
  async postCount => {
    const app = await startApp({ focusMode: 'hide_all' });
    await app.simulator.setForeground(false);
    await Promise.all([
      app.restart(),
      ...Array.from({ length: postCount }, () => app.post({ text: 'Secret' })),
    ]);
    expect(app.getActions()).toEqual(Array(postCount).fill('hidden'));
    expect(JSON.stringify(await app.readStorage())).not.toContain('Secret');
    expect(app.getActiveKeys()).toEqual([]);
  },
);

it('does not store a hidden post that is waiting for its commit', async () => {
  const storage = createPausableStorage();
  const app = await startApp({ storage, focusMode: 'hide_all' });
  const resumeWrites = storage.pauseWrites();
  const posted = app.post({ text: 'Secret' });
  await flushPromises();
  const backfilled = app.dispatch(backfillNotifications());
  await flushPromises();
  resumeWrites();
  await Promise.all([posted, backfilled]);
  expect(app.getActions()).toEqual(['hidden']);
  expect(app.getActiveKeys()).toEqual([]);
});
