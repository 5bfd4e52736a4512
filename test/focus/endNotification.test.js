import { APPS } from '../../dev/data/apps';
import { deleteAllData } from '../../src/application/deleteAllData';
import { setFocusDuration, setFocusMode } from '../../src/application/focus';
import { recordsMarked } from '../../src/store/notificationsSlice';
import { flushPromises } from '../support/startApp';
import { parseTime, startFocusApp } from './support';

/** Returns an app in the Work schedule, with one unread row per source. */
async function startWithRows(...sources) {
  const app = await startFocusApp('10:00', ['work']);
  for (const source of sources) {
    await app.post({ ...source, title: 'Private', text: 'Private' });
  }
  return app;
}

it('gives the count and the top apps, with no content, and opens the Inbox', async () => {
  const { chatter, files, parcel, postbox } = APPS;
  const workMail = { ...postbox, isWorkProfile: true };
  const app = await startWithRows(
    files,
    ...Array(2).fill(parcel),
    ...Array(4).fill(chatter),
    ...Array(3).fill(workMail),
  );
  await app.advanceTo('12:00');
  expect(app.getEndNotification()).toEqual({
    id: 'focus-ended',
    title: 'Focus ended',
    body: '10 unread from Chatter, Postbox (work), Parcel and 1 more app',
    url: 'afterbell://inbox',
  });
});

it('also counts what Hide All did not save', async () => {
  const app = await startWithRows(APPS.chatter);
  await app.dispatch(setFocusMode('hide_all'));
  await app.post({ text: 'Offer' });
  await app.advanceTo('12:00');
  expect(app.getEndNotification().body).toBe(
    '1 unread from Chatter. 1 hidden and not saved.',
  );
});

it('alerts once per period, across restarts and a swipe', async () => {
  const app = await startWithRows(APPS.chatter);
  await app.advanceTo('13:00');
  await app.restart();
  await app.simulator.dismissLocalNotification('focus-ended');
  await app.restart();
  await app.simulator.setForeground(true);
  expect(app.getEndNotification()).toBeUndefined();
  await app.advanceTo('2027-01-08T13:00');
  expect(app.getAlertTimes()).toEqual(
    ['12:00', '2027-01-08T12:00'].map(parseTime),
  );
});

it.each(['collect_all', 'hide_all'])(
  'alerts when a %s timer ends',
  async mode => {
    const app = await startFocusApp('14:00');
    await app.post({ text: 'Hello' });
    await app.dispatch(setFocusMode(mode));
    await app.dispatch(setFocusDuration(25));
    await app.advanceTo('16:00');
    expect(app.getAlertTimes()).toEqual([parseTime('14:25')]);
  },
);

it.each([
  ['a post', app => app.post({ text: 'Later' })],
  ['a restart', app => app.restart()],
  ['opening the app', app => app.simulator.setForeground(true)],
])(
  'alerts at %s if the alarm is missing, and not again',
  async (name, sendEvent) => {
    const app = await startWithRows(APPS.chatter);
    await app.simulator.setFault('alarm', true);
    await app.advanceTo('12:40');
    await sendEvent(app);
    await flushPromises();
    await app.simulator.setFault('alarm', false);
    await app.advanceTo('14:00');
    expect(app.getAlertTimes()).toEqual([parseTime('12:40')]);
  },
);

it('does not alert after Off', async () => {
  const app = await startWithRows(APPS.chatter);
  await app.dispatch(setFocusMode('off'));
  await app.advanceTo('13:00');
  expect(app.getAlertTimes()).toEqual([]);
});

it('does not alert with no unread row, also when one is unread later', async () => {
  const app = await startWithRows(APPS.chatter);
  await app.markRecordsRead();
  await app.advanceTo('13:00');
  const ids = app.getRecords().map(({ id }) => id);
  await app.dispatch(recordsMarked({ ids, isRead: false }));
  expect(app.getAlertTimes()).toEqual([]);
});

it('follows the unread count silently, and is removed at 0', async () => {
  const app = await startWithRows(APPS.chatter, APPS.parcel);
  await app.advanceTo('12:00');
  await app.markRecordsRead(app.getRecords().slice(0, 1));
  expect(app.getEndNotification().body).toBe('1 unread from Parcel');
  await app.markRecordsRead();
  expect(app.getEndNotification()).toBeUndefined();
  expect(app.getAlertTimes()).toHaveLength(1);
});

it.each([
  ['focus goes on again', setFocusMode('collect_all')],
  ['all data is deleted', deleteAllData()],
])('is removed when %s', async (name, thunk) => {
  const app = await startWithRows(APPS.chatter);
  await app.advanceTo('12:00');
  await app.dispatch(thunk);
  expect(app.getEndNotification()).toBeUndefined();
});
