import { getPostOutcome } from '../../dev/browser/getPostOutcome';
import { createScriptedPosts } from '../../dev/data/scriptedPosts';
import { DAY_MS } from '../../src/domain/durations';
import { startApp } from '../support/startApp';

async function startPanel(options) {
  const app = await startApp(options);
  const scripts = createScriptedPosts(app.simulator);
  const payloads = [];
  app.runtime.services.listener.onPosted(payload => payloads.push(payload));

  async function pressButtons(...labels) {
    for (const label of labels) {
      await scripts.find(script => script.label === label).runScript();
    }
    return getPostOutcome(app.runtime, payloads.at(-1));
  }
  return { app, payloads, pressButtons };
}

test.each([
  ['Email', 'collect_all', 'collected', undefined],
  ['Email', 'hide_all', 'hidden', undefined],
  ['Email', 'off', 'allowed', 'focus was off'],
  ['Sign-in code', 'hide_all', 'allowed', expect.stringContaining('code')],
  ['Approval', 'collect_all', 'allowed', expect.stringContaining('approval')],
  ['Reminder', 'collect_all', 'allowed', 'it is a reminder'],
  ['Phone call', 'hide_all', 'untouched', 'this kind is never collected'],
])(
  '%s under %s is reported as %s',
  async (label, focusMode, action, reason) => {
    const { pressButtons } = await startPanel({ focusMode });

    expect(await pressButtons(label)).toMatchObject({ action, reason });
  },
);

test('three collected mails reuse one key and give three rows', async () => {
  const { app, payloads, pressButtons } = await startPanel();

  await pressButtons('Email', 'Email', 'Email');

  expect(new Set(payloads.map(({ key }) => key)).size).toBe(1);
  expect(app.getRows()).toHaveLength(3);
});

test.each([
  ['Chat', 2],
  ['Friend’s SMS', 1],
])('after a cancel, %s posts a list of %i', async (label, expectedCount) => {
  const { app, payloads, pressButtons } = await startPanel();

  await pressButtons(label, label);

  expect(payloads[1].messages).toHaveLength(expectedCount);
  expect(app.getRecords()).toHaveLength(2);
});

test('the repeating alert is reposted for an hour and stored once', async () => {
  const { app, payloads, pressButtons } = await startPanel();

  await pressButtons('Repeating alert');
  await app.advanceTime(DAY_MS);

  expect(payloads).toHaveLength(13);
  expect(app.getRecords()).toHaveLength(1);
  expect(getPostOutcome(app.runtime, payloads.at(-1)).isRepost).toBe(true);
});
