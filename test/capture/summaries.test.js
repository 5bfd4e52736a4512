import { backfillNotifications } from '../../src/application/capture/backfillNotifications';
import { setFocusDuration, setFocusMode } from '../../src/application/focus';
import { HOUR_MS } from '../../src/domain/durations';
import { startApp } from '../support/startApp';

const SUMMARY = {
  key: 'summary',
  groupKey: 'g',
  flags: 512,
  text: 'Your parcel is in locker 12',
};
const CHILD = { key: 'child', groupKey: 'g', text: 'Hello' };
const ALLOWED_CHILD = { ...CHILD, key: 'allowed', isRedacted: true };

describe('a summary that describes children', () => {
  it.each([
    ['first', [SUMMARY, CHILD]],
    ['last', [CHILD, SUMMARY]],
    ['twice', [SUMMARY, CHILD, SUMMARY]],
  ])('is cancelled uncounted when it is posted %s', async (_, payloads) => {
    const app = await startApp();
    for (const payload of payloads) {
      await app.postAfterDelay(5000, payload);
    }
    expect(app.getTexts()).toEqual(['Hello']);
    expect(app.getActions()).toEqual(['collected']);
    expect(app.getActiveKeys()).toEqual([]);
  });

  it.each([false, true])(
    'is not stored by a backfill, isRestarted %s',
    async isRestarted => {
      const app = await startApp({ focusMode: 'off' });
      await app.post(SUMMARY);
      await app.post(CHILD);
      await app.advanceTime(HOUR_MS);
      if (isRestarted) {
        await app.restart();
      }
      await app.dispatch(setFocusMode('collect_all'));
      expect(app.getTexts()).toEqual(['Hello']);
      expect(app.getActiveKeys()).toEqual([]);
    },
  );

  it.each([0, HOUR_MS])(
    'stays with an allowed child, %i ms between posts',
    async delayMs => {
      const app = await startApp();
      for (const payload of [ALLOWED_CHILD, SUMMARY, CHILD]) {
        await app.postAfterDelay(delayMs, payload);
      }
      expect(app.getTexts()).toEqual(['Hello']);
      expect(app.getActiveKeys()).toEqual(['allowed', 'summary']);
    },
  );

  it('stays once focus is off', async () => {
    const app = await startApp();
    await app.post(CHILD);
    await app.dispatch(setFocusMode('off'));
    await app.post(SUMMARY);
    expect(app.getActiveKeys()).toEqual(['summary']);
  });
});

describe('a summary that is alone', () => {
  it.each([
    ['collect_all', [SUMMARY.text, 'Hello']],
    ['hide_all', [SUMMARY.text]],
  ])(
    'is stored before a later child under %s',
    async (focusMode, expectedTexts) => {
      const app = await startApp({ focusMode });
      await app.dispatch(setFocusDuration(null));
      await app.post(SUMMARY);
      await app.postAfterDelay(3 * HOUR_MS, CHILD);
      expect(app.getTexts()).toEqual(expectedTexts);
      expect(app.getActiveKeys()).toEqual([]);
    },
  );

  it('is stored when a later child starts the process', async () => {
    const app = await startApp();
    await app.post(SUMMARY);
    await app.advanceTime(3 * HOUR_MS);
    await Promise.all([app.restart(), app.post(CHILD)]);
    expect(app.getTexts().sort()).toEqual(['Hello', SUMMARY.text]);
    expect(app.getActiveKeys()).toEqual([]);
  });

  it('is stored by a backfill after the clock returns to its time', async () => {
    const app = await startApp({ focusMode: 'off' });
    await app.post(SUMMARY);
    await app.postAfterDelay(HOUR_MS, CHILD);
    await app.advanceTime(-HOUR_MS);
    await app.dispatch(setFocusMode('collect_all'));
    expect(app.getTexts()).toEqual([SUMMARY.text, CHILD.text]);
    expect(app.getActiveKeys()).toEqual([]);
  });

  it('is stored before a late child if its first child was dismissed', async () => {
    const app = await startApp();
    await app.post(SUMMARY);
    await app.post(ALLOWED_CHILD);
    app.simulator.dismissNotification(ALLOWED_CHILD.key);
    await app.postAfterDelay(3 * HOUR_MS, CHILD);
    expect(app.getTexts()).toEqual([CHILD.text, SUMMARY.text]);
    expect(app.getActiveKeys()).toEqual([]);
  });

  it('is stored by a backfill only after 5 s', async () => {
    const app = await startApp();
    await app.post(SUMMARY);
    await app.advanceTime(5000);
    await app.dispatch(backfillNotifications());
    expect(app.getActiveKeys()).toEqual(['summary']);

    await app.advanceTime(1);
    await app.dispatch(backfillNotifications());
    expect(app.getTexts()).toEqual([SUMMARY.text]);
    expect(app.getActiveKeys()).toEqual([]);
  });

  it('is stored although an earlier child was dismissed unreported', async () => {
    const app = await startApp();
    await app.post(ALLOWED_CHILD);
    app.simulator.dismissNotification(ALLOWED_CHILD.key);
    await app.postAfterDelay(HOUR_MS, SUMMARY);
    await app.postAfterDelay(HOUR_MS, CHILD);
    expect(app.getTexts()).toEqual([SUMMARY.text, 'Hello']);
  });

  it('is stored when its next version arrives, which stays', async () => {
    const app = await startApp();
    await app.post(SUMMARY);
    await app.postAfterDelay(HOUR_MS, { ...SUMMARY, text: 'Second' });
    expect(app.getTexts()).toEqual([SUMMARY.text]);
    expect(app.getActiveKeys()).toEqual(['summary']);
  });

  it('does not count as a cancelled child of the next summary', async () => {
    const app = await startApp();
    await app.post(SUMMARY);
    await app.advanceTime(HOUR_MS);
    await app.dispatch(backfillNotifications());
    await app.post({ ...SUMMARY, text: 'Second' });
    expect(app.getActiveKeys()).toEqual(['summary']);
  });

  it.each([{ isRedacted: true }, { text: 'x'.repeat(16_001) }])(
    'stays after a later child if it cannot be stored, variant %#',
    async fields => {
      const app = await startApp();
      await app.post({ ...SUMMARY, ...fields });
      await app.postAfterDelay(HOUR_MS, CHILD);
      expect(app.getActiveKeys()).toEqual(['summary']);
    },
  );

  it('is only cancelled if it has no text', async () => {
    const app = await startApp();
    await app.post({ ...SUMMARY, text: null });
    await app.advanceTime(HOUR_MS);
    await app.restart();
    expect(app.getEvents()).toEqual([]);
    expect(app.getActiveKeys()).toEqual([]);
  });
});
