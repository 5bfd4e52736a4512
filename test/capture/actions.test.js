import { setRuleMode } from '../../src/application/rules';
import { startApp } from '../support/startApp';

const MAIL = { packageName: 'example.mail', appLabel: 'Mail' };

it.each([
  ['allow', 'off', 'allowed'],
  ['allow', 'collect_all', 'allowed'],
  ['allow', 'hide_all', 'allowed'],
  ['collect', 'off', 'collected'],
  ['collect', 'collect_all', 'collected'],
  ['collect', 'hide_all', 'collected'],
  ['follow', 'off', 'allowed'],
  ['follow', 'collect_all', 'collected'],
  ['follow', 'hide_all', 'hidden'],
])('rule %s with focus %s gives %s', async (ruleMode, focusMode, action) => {
  const app = await startApp({ focusMode });
  await app.dispatch(setRuleMode(MAIL, ruleMode));
  await app.post({ ...MAIL, key: 'a', text: 'Lease draft' });
  await app.restart();

  expect(app.getActions()).toEqual([action]);
  expect(app.getTexts()).toEqual(action === 'collected' ? ['Lease draft'] : []);
  expect(app.getActiveKeys()).toEqual(action === 'allowed' ? ['a'] : []);
});

it.each([
  { flags: 2 },
  { flags: 4 },
  { flags: 32 },
  { flags: 64 },
  { category: 'call' },
  { category: 'missed_call' },
  { category: 'alarm' },
  { category: 'car_emergency' },
  { category: 'transport' },
  { category: 'navigation' },
  { template: 'android.app.Notification$CallStyle' },
  { template: 'android.app.Notification$MediaStyle' },
  { template: 'android.app.Notification$DecoratedMediaCustomViewStyle' },
  { hasMediaSession: true },
  { hasFullScreenIntent: true },
  { isProgressIndeterminate: true },
  { progress: 0, progressMax: 100 },
  { packageName: 'app.afterbell' },
  { packageName: 'com.google.android.cellbroadcastreceiver' },
])('leaves %j untouched and uncounted under Hide All', async fields => {
  const app = await startApp({ focusMode: 'hide_all' });
  await app.post({ key: 'a', text: 'Text', ...fields });

  expect(app.getActiveKeys()).toEqual(['a']);
  expect(app.getEvents()).toEqual([]);
  expect(app.getState().rules).toEqual([]);
});

it('collects a download only when it has finished', async () => {
  const app = await startApp();
  for (let progress = 1; progress <= 99; progress += 1) {
    await app.post({ key: 'dl-1', text: 'Saving', progress, progressMax: 100 });
  }
  expect(app.getActiveKeys()).toEqual(['dl-1']);

  await app.post({ key: 'dl-1', text: 'Saved' });
  expect(app.getTexts()).toEqual(['Saved']);
  expect(app.getActions()).toEqual(['collected']);
  expect(app.getActiveKeys()).toEqual([]);
});
