import { acceptSuggestion } from '../../src/application/acceptSuggestion';
import { setFocusMode } from '../../src/application/focus';
import {
  addWords,
  setAllowlistSwitch,
  setRuleMode,
} from '../../src/application/rules';
import { undoNotice } from '../../src/application/undo';
import { DAY_MS } from '../../src/domain/durations';
import { countRecordedDays } from '../../src/domain/reports/reports';
import {
  findSuggestedApp,
  KIND_WINDOW_DAYS,
} from '../../src/domain/reports/suggestion';
import { selectReport } from '../../src/store/selectors/events';
import { START_TIME, startApp } from '../support/startApp';

const NEWS = { packageName: 'example.news', appLabel: 'News' };
const SHOP = { packageName: 'example.shop', appLabel: 'Shop' };

let app;

beforeEach(async () => {
  app = await startApp({ focusMode: null });
});

async function postNotifications(postCount, fields) {
  for (let index = 0; index < postCount; index += 1) {
    await app.post({ title: 'Title', text: 'Text', ...fields });
  }
}

function getSuggestedAppId(dayCount = 1) {
  const state = app.getState();
  const selectApps = days =>
    selectReport(state, days, app.simulator.getTime()).apps;
  return findSuggestedApp(selectApps(dayCount), {
    dayCount,
    recentApps: selectApps(KIND_WINDOW_DAYS),
    uninstalledPackages: state.device.uninstalledPackages,
  })?.appId;
}

it.each([
  [4, 1, undefined],
  [5, 1, 'example.news'],
  [34, 7, undefined],
  [35, 7, 'example.news'],
])(
  'after %i interruptions in %i days suggests %s',
  async (postCount, dayCount, expected) => {
    await postNotifications(postCount, NEWS);
    expect(getSuggestedAppId(dayCount)).toBe(expected);
  },
);

it('ranks by interruptions, not by all notifications', async () => {
  await app.dispatch(setFocusMode('collect_all'));
  await postNotifications(10, SHOP);
  await app.dispatch(setFocusMode('off'));
  await postNotifications(5, SHOP);
  await postNotifications(6, NEWS);
  expect(getSuggestedAppId()).toBe('example.news');
});

it.each([
  ['messages', { category: 'msg' }],
  ['sign-in codes', { text: 'Your login PIN is 4821' }],
  ['reminders', { category: 'reminder' }],
])(
  'skips an app that mostly sends %s, also with their switch off',
  async (_, fields) => {
    await app.dispatch(setAllowlistSwitch('allowsCodes', false));
    await app.dispatch(setAllowlistSwitch('allowsReminders', false));
    await postNotifications(8, { ...SHOP, ...fields });
    await postNotifications(7, SHOP);
    await postNotifications(5, NEWS);
    expect(getSuggestedAppId()).toBe('example.news');
  },
);

it('skips a messaging app on a day when it sends no messages', async () => {
  await postNotifications(10, { ...SHOP, category: 'msg' });
  await app.advanceTime(2 * DAY_MS);
  await postNotifications(6, SHOP);
  expect(getSuggestedAppId()).toBeUndefined();
});

it.each([
  ['has the rule Allow', () => app.dispatch(setRuleMode(NEWS, 'allow'))],
  ['is uninstalled', () => app.simulator.uninstallApp(NEWS.packageName)],
])('skips an app that %s', async (_, applyChange) => {
  await postNotifications(6, NEWS);
  await applyChange();
  expect(getSuggestedAppId()).toBeUndefined();
});

it('does not count what a listed word allowed', async () => {
  await app.dispatch(addWords(['storm']));
  await postNotifications(6, { ...NEWS, text: 'Storm warning' });
  expect(getSuggestedAppId()).toBeUndefined();
});

it('counts each profile separately', async () => {
  await postNotifications(4, NEWS);
  await postNotifications(5, { ...NEWS, isWorkProfile: true });
  expect(getSuggestedAppId()).toBe('example.news:work');
});

it('collects only the suggested profile, and Undo restores the inherited rule', async () => {
  await postNotifications(1, NEWS);
  const workPost = await app.post({
    ...NEWS,
    isWorkProfile: true,
    text: 'Text',
  });
  const { rules } = app.getState();
  await app.dispatch(acceptSuggestion(NEWS));
  expect(app.getActiveKeys()).toEqual([workPost.key]);
  await app.dispatch(undoNotice());
  await app.restart();
  expect(app.getState().rules).toEqual(rules);
});

it('lets a suggested work profile inherit the personal rule again on Undo', async () => {
  const workApp = { ...NEWS, isWorkProfile: true };
  await postNotifications(1, workApp);
  const { rules } = app.getState();
  await app.dispatch(acceptSuggestion(workApp));
  expect(app.getState().snackbar.notice.message).toBe(
    'Rule changed for News (work)',
  );
  await app.dispatch(undoNotice());
  expect(app.getState().rules).toEqual(rules);
});

it.each([
  [0, 1],
  [2, 3],
  [40, 7],
])(
  '%i days after counting began, a week has %i recorded days',
  (elapsedDays, expected) => {
    expect(
      countRecordedDays(7, START_TIME - elapsedDays * DAY_MS, START_TIME),
    ).toBe(expected);
  },
);
