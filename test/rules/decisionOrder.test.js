import { setRuleMode } from '../../src/application/rules';
import { startApp } from '../support/startApp';
import { createPeople, MAIL, postAndGetAction } from './support';

const CODE = { text: 'Use 482913 to sign in to your account' };
const APPROVAL = { title: 'Approve sign-in?' };
const REMINDER = { category: 'reminder', text: '1 tablet at 14:00' };
const ADVERT = { text: '20% off today with code SAVE20' };
const REDACTED = { text: 'Sensitive content hidden', isRedacted: true };
const SWITCHES_OFF = { allowsCodes: false, allowsReminders: false };

async function startWithRule(ruleMode, focusMode, allowlist) {
  const app = await startApp({ focusMode, dataset: { allowlist } });
  await app.dispatch(setRuleMode(MAIL, ruleMode));
  return app;
}

describe.each([
  ['allow', 'off', 'allowed'],
  ['allow', 'collect_all', 'allowed'],
  ['allow', 'hide_all', 'allowed'],
  ['collect', 'off', 'collected'],
  ['collect', 'collect_all', 'collected'],
  ['collect', 'hide_all', 'collected'],
  ['follow', 'off', 'allowed'],
  ['follow', 'collect_all', 'collected'],
  ['follow', 'hide_all', 'hidden'],
])('rule %s with focus %s', (ruleMode, focusMode, action) => {
  it(`gives every post the action ${action} with both switches off`, async () => {
    const app = await startWithRule(ruleMode, focusMode, SWITCHES_OFF);
    const posts = [ADVERT, CODE, APPROVAL, REMINDER];
    for (const fields of posts) {
      await app.post({ ...MAIL, ...fields });
    }
    await app.restart();

    expect(app.getActions()).toEqual(posts.map(() => action));
    expect(app.getRecords()).toHaveLength(action === 'collected' ? 4 : 0);
    expect(app.getActiveKeys()).toHaveLength(action === 'allowed' ? 4 : 0);
  });

  it('allows codes by default, and reminders unless the rule is Collect', async () => {
    const app = await startWithRule(ruleMode, focusMode);
    const getAction = fields => postAndGetAction(app, { ...MAIL, ...fields });

    expect(await getAction(ADVERT)).toBe(action);
    expect(await getAction(CODE)).toBe('allowed');
    expect(await getAction(APPROVAL)).toBe('allowed');
    expect(await getAction(REMINDER)).toBe(
      ruleMode === 'collect' ? 'collected' : 'allowed',
    );
  });

  it('allows a listed person and a listed word', async () => {
    const allowlist = { people: createPeople('Noor'), words: ['outage'] };
    const app = await startWithRule(ruleMode, focusMode, allowlist);
    await app.post({ ...MAIL, category: 'email', title: 'Noor', text: 'Hi' });
    await app.post({ ...MAIL, text: 'Outage' });

    expect(app.getEvents().map(event => event.reason)).toEqual([
      'person',
      'word',
    ]);
    expect(app.getActiveKeys()).toHaveLength(2);
  });
});

it.each([
  [{ category: 'event' }, 'allowed'],
  [{ isFromCalendarApp: true }, 'allowed'],
  [{ isFromCalendarApp: true, category: 'email' }, 'collected'],
  [{ isFromCalendarApp: true, category: 'msg' }, 'collected'],
  [{ title: 'Verification code', text: '482913' }, 'allowed'],
  [{ title: '482913 is your login code', category: 'email' }, 'allowed'],
  [
    { title: '224466', text: 'Your PIN is blocked', category: 'msg' },
    'collected',
  ],
  [{ text: 'Hi Dana', bigText: 'Your sign-in code is 482913' }, 'allowed'],
])('with the defaults, %j is %s', async (fields, action) => {
  const app = await startApp();
  expect(await postAndGetAction(app, { text: 'Seminar', ...fields })).toBe(
    action,
  );
});

it.each([
  [{}, 'allowed'],
  [SWITCHES_OFF, 'hidden'],
  [{ ...SWITCHES_OFF, words: ['outage'] }, 'allowed'],
])(
  'under Hide All with %j, a redacted post is %s',
  async (allowlist, action) => {
    const app = await startWithRule('follow', 'hide_all', allowlist);
    expect(await postAndGetAction(app, REDACTED)).toBe(action);
  },
);

it.each([
  ['follow', CODE, 'code'],
  ['allow', REMINDER, 'rule'],
  ['follow', REMINDER, 'reminder'],
  ['follow', ADVERT, 'focus_off'],
])('records why rule %s allows %j', async (ruleMode, fields, reason) => {
  const app = await startWithRule(ruleMode, 'off');
  await app.post({ ...MAIL, ...fields });
  expect(app.getEvents()).toMatchObject([{ reason }]);
});

it('records the kind of a post that it does not allow', async () => {
  const app = await startWithRule('follow', 'collect_all', SWITCHES_OFF);
  for (const fields of [
    CODE,
    REMINDER,
    { category: 'msg', text: 'Hi' },
    ADVERT,
  ]) {
    await app.post(fields);
  }
  expect(app.getEvents().map(event => event.kind)).toEqual([
    'code',
    'reminder',
    'message',
    undefined,
  ]);
});
