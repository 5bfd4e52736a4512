import { APPS } from '../../dev/data/apps';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import {
  removePerson,
  removeWord,
  setAllowlistSwitch,
  setRuleMode,
} from '../../src/application/rules';
import { getAppId } from '../../src/domain/apps';
import { searchApps } from '../../src/domain/rules/appList';
import {
  selectAppsWithRules,
  selectCustomRuleCount,
} from '../../src/store/selectors/rules';
import version1 from '../fixtures/storage/version1.json';
import { createRule } from '../support/createItems';
import { startApp } from '../support/startApp';
import { createPeople, MAIL, postAndGetAction } from './support';

const WORK_MAIL = { ...MAIL, isWorkProfile: true };

async function getMailActions(app) {
  return [
    await postAndGetAction(app, { ...MAIL, text: 'Personal' }),
    await postAndGetAction(app, { ...WORK_MAIL, text: 'Work' }),
  ];
}

it('applies the personal rule to the work profile until that has its own', async () => {
  const app = await startApp();
  await app.dispatch(setRuleMode(MAIL, 'allow'));
  expect(await getMailActions(app)).toEqual(['allowed', 'allowed']);
  expect(selectCustomRuleCount(app.getState())).toBe(1);

  await app.dispatch(setRuleMode(WORK_MAIL, 'follow'));
  await app.restart();
  expect(await getMailActions(app)).toEqual(['allowed', 'collected']);
  expect(selectCustomRuleCount(app.getState())).toBe(1);
});

it('leaves the personal rule as it is when the work rule is set', async () => {
  const app = await startApp();
  await app.dispatch(setRuleMode(WORK_MAIL, 'allow'));
  expect(await getMailActions(app)).toEqual(['collected', 'allowed']);
});

it('stops listing an uninstalled app until it posts again', async () => {
  const app = await startApp();
  const getAppIds = () => selectAppsWithRules(app.getState()).map(getAppId);
  await app.post({ ...MAIL, text: 'Hi' });
  await app.simulator.uninstallApp(MAIL.packageName);
  expect(getAppIds()).toEqual([]);
  await getMailActions(app);
  expect(getAppIds()).toEqual(['example.mail', 'example.mail:work']);
});

it('finds and allows an installed app that has never posted', async () => {
  const app = await startApp();
  const matches = searchApps(app.getState().device.installedApps, ' AUTHENT');
  expect(matches.map(getAppId)).toEqual([APPS.authenticator.packageName]);
  await app.dispatch(setRuleMode(matches[0], 'allow'));
  expect(await postAndGetAction(app, { ...matches[0], text: 'Open' })).toBe(
    'allowed',
  );
});

it.each([
  ['a rule changes to Follow focus', MAIL, setRuleMode(MAIL, 'follow')],
  ['a rule changes to Collect', WORK_MAIL, setRuleMode(WORK_MAIL, 'collect')],
  ['a word is removed', { text: 'Outage' }, removeWord('outage')],
  [
    'a person is removed',
    { title: 'Noor' },
    removePerson(createPeople('Noor')[0]),
  ],
  [
    'codes are switched off',
    { text: 'Your code is 4821' },
    setAllowlistSwitch('allowsCodes', false),
  ],
  [
    'reminders are switched off',
    { category: 'event' },
    setAllowlistSwitch('allowsReminders', false),
  ],
])('collects from the status bar when %s', async (_, fields, thunk) => {
  const app = await startApp({
    dataset: {
      rules: [createRule(0, { ...MAIL, mode: 'allow' })],
      allowlist: { people: createPeople('Noor'), words: ['outage'] },
    },
  });
  expect(await postAndGetAction(app, { text: 'Hi', ...fields })).toBe(
    'allowed',
  );
  await app.dispatch(thunk);

  expect(app.getActiveKeys()).toEqual([]);
  expect(app.getRecords()).toHaveLength(1);
});

it('switches codes and reminders on for format version 1, and keeps its lists', async () => {
  const storage = createMemoryStorage();
  await storage.setMany({
    version: '1',
    allowlist: JSON.stringify(version1.allowlist),
    rules: JSON.stringify(version1.rules),
  });
  const app = await startApp({ storage, focusMode: null });
  await app.restart();

  expect(app.getState().rules).toEqual(version1.rules);
  expect(app.getState().allowlist).toEqual({
    ...version1.allowlist,
    allowsCodes: true,
    allowsReminders: true,
  });
});
