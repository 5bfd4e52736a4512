import { setDigestEnabled } from '../../src/application/digest';
import { getNextDigestTime } from '../../src/domain/digest';
import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import {
  digestTimeChanged,
  retentionChanged,
} from '../../src/store/settingsSlice';
import { START_TIME, startApp } from '../support/startApp';

// START_TIME is 14:00, and the default digest time is 18:00.
const DIGEST_DELAY_MS = 4 * HOUR_MS;

let app;

beforeEach(async () => {
  app = await startApp();
  await app.dispatch(setDigestEnabled(true));
});

const getOutput = name =>
  app.simulator.getOutputs()[name].filter(({ id }) => id === 'digest');
const getCounts = name => getOutput(name).map(({ body }) => parseInt(body, 10));
const getDisplayedCounts = () => getCounts('localNotifications');
const getAlertCounts = () => getCounts('alerts');

async function postRows(rowCount) {
  for (let index = 0; index < rowCount; index += 1) {
    await app.post({ text: `Text ${index}` });
  }
}

it('fires with the unread count and no content, with the app closed', async () => {
  await app.simulator.setForeground(false);
  await postRows(2);
  await app.advanceTime(DIGEST_DELAY_MS);
  expect(getOutput('localNotifications')).toEqual([
    {
      id: 'digest',
      title: 'Your daily digest',
      body: '2 unread notifications in your inbox',
      url: 'afterbell://inbox',
    },
  ]);
});

it.each([
  ['everything is read', () => app.markRecordsRead()],
  ['it is switched off', () => app.dispatch(setDigestEnabled(false))],
])('does not fire when %s', async (_, applyChange) => {
  await postRows(1);
  await applyChange();
  await app.advanceTime(DIGEST_DELAY_MS);
  expect(getAlertCounts()).toEqual([]);
});

it('fires once the blocked permission is granted, also after a restart', async () => {
  await app.dispatch(setDigestEnabled(false));
  await app.simulator.setPermission('notifications', 'blocked');
  await app.dispatch(setDigestEnabled(true));
  await postRows(1);
  await app.restart();
  await app.simulator.setPermission('notifications', 'granted');
  await app.advanceTime(DIGEST_DELAY_MS);
  expect(getAlertCounts()).toEqual([1]);
});

it('fires once at the next post if its alarm is late', async () => {
  await app.simulator.setForeground(false);
  await app.simulator.setFault('alarm', true);
  await postRows(1);
  await app.advanceTime(DIGEST_DELAY_MS + HOUR_MS);
  await postRows(2);
  await app.simulator.setFault('alarm', false);
  await app.advanceTime(HOUR_MS);
  expect(getAlertCounts()).toEqual([2]);
  expect(getDisplayedCounts()).toEqual([3]);
  expect(getOutput('scheduledNotifications')).toMatchObject([
    { firesAt: START_TIME + DIGEST_DELAY_MS + DAY_MS },
  ]);
});

describe('with a retention of 1 day', () => {
  beforeEach(async () => {
    await app.dispatch(retentionChanged(1));
    await postRows(2);
    await app.post({ key: 'chat', text: 'First' });
    await app.simulator.setForeground(false);
    await app.advanceTime(DIGEST_DELAY_MS);
  });

  it('does not announce rows that expire before it', async () => {
    await app.advanceTime(DAY_MS);
    expect(getAlertCounts()).toEqual([3]);
    expect(getDisplayedCounts()).toEqual([]);
  });

  it('announces an expiring row that has a newer unread record', async () => {
    await app.postAfterDelay(HOUR_MS, { key: 'chat', text: 'Second' });
    await app.advanceTime(DAY_MS);
    expect(getAlertCounts()).toEqual([3, 1]);
  });

  it('announces the rows again when retention is extended', async () => {
    await app.simulator.setForeground(true);
    expect(getCounts('scheduledNotifications')).toEqual([]);
    await app.dispatch(retentionChanged(2));
    expect(getCounts('scheduledNotifications')).toEqual([3]);
  });
});

it('fires on the same day at a later time if nothing was unread at the old one', async () => {
  await app.advanceTime(DIGEST_DELAY_MS + HOUR_MS);
  await postRows(1);
  await app.dispatch(digestTimeChanged('20:00'));
  await app.advanceTime(HOUR_MS);
  expect(getAlertCounts()).toEqual([1]);
});

describe('after it has fired', () => {
  beforeEach(async () => {
    await postRows(3);
    await app.simulator.setForeground(false);
    await app.advanceTime(DIGEST_DELAY_MS);
  });

  it.each([
    ['at once', () => app.simulator.setForeground(true)],
    ['after a restart', () => app.restart()],
    ['after everything was read', () => app.markRecordsRead()],
    [
      'after it was switched off and on',
      async () => {
        await app.dispatch(setDigestEnabled(false));
        await app.restart();
        await app.dispatch(setDigestEnabled(true));
      },
    ],
  ])(
    'waits for the next day if it is moved later %s',
    async (_, applyChange) => {
      await applyChange();
      await postRows(1);
      await app.dispatch(digestTimeChanged('20:00'));
      await app.advanceTime(DAY_MS + 2 * HOUR_MS);
      expect(getOutput('alerts').map(({ alertedAt }) => alertedAt)).toEqual([
        Date.parse('2027-01-07T18:00:00+01:00'),
        Date.parse('2027-01-08T20:00:00+01:00'),
      ]);
    },
  );

  it('follows the unread count silently, and is removed at 0', async () => {
    await app.markRecordsRead(app.getRecords().slice(0, 1));
    expect(getDisplayedCounts()).toEqual([2]);
    await postRows(2);
    expect(getDisplayedCounts()).toEqual([4]);
    await app.deleteRecords();
    expect(getDisplayedCounts()).toEqual([]);
    expect(getAlertCounts()).toEqual([3]);
  });

  it('stays dismissed when the count changes', async () => {
    await app.simulator.dismissLocalNotification('digest');
    await postRows(1);
    expect(getDisplayedCounts()).toEqual([]);
  });
});

it.each([
  ['2027-01-07T13:00:00Z', '08:30', '2027-01-08T07:30:00Z'],
  ['2027-10-30T10:00:00Z', '18:00', '2027-10-30T16:00:00Z'],
  ['2027-10-30T16:00:00Z', '18:00', '2027-10-31T17:00:00Z'],
  ['2027-03-27T12:00:00Z', '02:30', '2027-03-28T01:00:00Z'],
  ['2027-03-28T12:00:00Z', '02:30', '2027-03-29T00:30:00Z'],
])('after %s, %s in Berlin is %s', (now, digestTime, expected) => {
  expect(getNextDigestTime(digestTime, null, Date.parse(now))).toBe(
    Date.parse(expected),
  );
});

it('schedules the next day if its time passes during an update', async () => {
  const { clock, localNotifications } = app.runtime.services;
  jest.spyOn(localNotifications, 'isDisplayed').mockImplementationOnce(() => {
    jest.spyOn(clock, 'getTime').mockReturnValue(START_TIME + DIGEST_DELAY_MS);
    return Promise.resolve(false);
  });
  await postRows(1);
  expect(getOutput('scheduledNotifications')).toMatchObject([
    { firesAt: START_TIME + DIGEST_DELAY_MS + DAY_MS },
  ]);
});
