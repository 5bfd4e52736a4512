import { setDigestEnabled } from '../../src/application/digest';
import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import { getNextDigestTime } from '../../src/domain/ownNotifications';
import { allRowsRead } from '../../src/store/notificationsSlice';
import { digestTimeChanged } from '../../src/store/settingsSlice';
import { START_TIME, startApp } from '../support/startApp';

let app;

beforeEach(async () => {
  app = await startApp();
  await app.dispatch(setDigestEnabled(true));
});

const getDigests = () =>
  app.simulator
    .getOutputs()
    .localNotifications.filter(({ id }) => id === 'digest');
const getTriggers = () => app.simulator.getOutputs().scheduledNotifications;

it('fires with the unread count and no content, with the app closed', async () => {
  await app.simulator.setForeground(false);
  await app.post({ text: 'One' });
  await app.post({ text: 'Two' });
  await app.advanceTime(4 * HOUR_MS);
  expect(getDigests()).toEqual([
    {
      id: 'digest',
      title: 'Your daily digest',
      body: '2 unread notifications in your inbox',
      url: 'afterbell://inbox',
    },
  ]);
});

it.each([
  ['everything is read', allRowsRead()],
  ['it is switched off', setDigestEnabled(false)],
])('does not fire when %s', async (_, action) => {
  await app.post({ text: 'One' });
  await app.dispatch(action);
  await app.advanceTime(4 * HOUR_MS);
  expect(getDigests()).toEqual([]);
});

it('moves to a new time', async () => {
  await app.post({ text: 'One' });
  await app.dispatch(digestTimeChanged('08:30'));
  expect(getTriggers()).toMatchObject([
    { firesAt: Date.parse('2027-01-08T08:30:00+01:00') },
  ]);
});

it('displays a late trigger before replacing it', async () => {
  await app.post({ text: 'One' });
  jest
    .spyOn(app.runtime.services.clock, 'getTime')
    .mockReturnValue(START_TIME + 5 * HOUR_MS);
  await app.post({ text: 'Two' });
  expect(getDigests()).toHaveLength(1);
  expect(getTriggers()).toMatchObject([
    { firesAt: START_TIME + 4 * HOUR_MS + DAY_MS },
  ]);
});

it('stays off when the permission is refused', async () => {
  await app.simulator.setPermission('notifications', 'denied');
  expect(await app.dispatch(setDigestEnabled(true))).toBe(false);
  expect(app.getState().settings.digestEnabled).toBe(false);
});

it.each([
  ['2027-10-30T10:00:00Z', '18:00', '2027-10-30T16:00:00Z'],
  ['2027-10-30T16:00:00Z', '18:00', '2027-10-31T17:00:00Z'],
  ['2027-03-27T12:00:00Z', '02:30', '2027-03-28T01:30:00Z'],
  ['2027-03-28T12:00:00Z', '02:30', '2027-03-29T00:30:00Z'],
])('after %s, %s in Berlin is %s', (now, digestTime, expected) => {
  expect(getNextDigestTime(digestTime, Date.parse(now))).toBe(
    Date.parse(expected),
  );
});
