import { setFocusMode } from '../../src/application/focus';
import { setRuleMode } from '../../src/application/rules';
import { selectInstalledRules } from '../../src/store/selectors/rules';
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

describe('group summaries', () => {
  const summary = { key: 'summary', groupKey: 'g', flags: 512, text: '1 new' };
  const child = { key: 'child', groupKey: 'g', text: 'Hello' };

  it.each([
    ['first', [summary, child]],
    ['last', [child, summary]],
  ])('cancels an uncounted summary that is posted %s', async (_, payloads) => {
    const app = await startApp();
    for (const payload of payloads) {
      await app.post(payload);
    }
    expect(app.getTexts()).toEqual(['Hello']);
    expect(app.getActions()).toEqual(['collected']);
    expect(app.getActiveKeys()).toEqual([]);
  });

  it('leaves a summary that has no children', async () => {
    const app = await startApp();
    await app.post(summary);
    expect(app.getActiveKeys()).toEqual(['summary']);
  });

  it('leaves a summary that arrives alone long after a collected child', async () => {
    const app = await startApp();
    await app.post(child);
    await app.advanceTime(61_000);
    await app.post(summary);
    expect(app.getActiveKeys()).toEqual(['summary']);
  });

  it('leaves a summary while a child that was not stored is active', async () => {
    const app = await startApp();
    await app.post(summary);
    await app.post({ ...child, key: 'code', isRedacted: true });
    await app.post(child);
    expect(app.getActiveKeys()).toEqual(['summary', 'code']);
  });

  it('leaves the summary of an earlier collected group once focus is off', async () => {
    const app = await startApp();
    await app.post(child);
    await app.dispatch(setFocusMode('off'));
    await app.post(summary);
    expect(app.getActiveKeys()).toEqual(['summary']);
  });
});

describe('rules', () => {
  const getLabels = app =>
    selectInstalledRules(app.getState()).map(rule => rule.appLabel);

  it('creates a follow rule at the first post and keeps its label readable', async () => {
    const app = await startApp();
    await app.post({ ...MAIL, text: 'One' });
    await app.post({ ...MAIL, appLabel: 'Mail Pro', text: 'Two' });
    await app.post({ ...MAIL, appLabel: null, text: 'Three' });
    expect(app.getState().rules).toMatchObject([
      { packageName: MAIL.packageName, appLabel: 'Mail Pro', mode: 'follow' },
    ]);
  });

  it('lists an uninstalled app again when it posts again', async () => {
    const app = await startApp();
    await app.post({ ...MAIL, text: 'One' });
    await app.simulator.uninstallApp(MAIL.packageName);
    expect(getLabels(app)).toEqual([]);
    await app.post({ ...MAIL, text: 'Two' });
    expect(getLabels(app)).toEqual(['Mail']);
  });

  it('keeps listing a work app whose package is not visible', async () => {
    const app = await startApp();
    await app.post({ ...MAIL, text: 'One', isWorkProfile: true });
    await app.simulator.uninstallApp(MAIL.packageName);
    expect(getLabels(app)).toEqual(['Mail']);
  });
});
