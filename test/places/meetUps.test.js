import {
  deleteMeetUp,
  saveMeetUp,
} from '../../src/application/meetUp/changeMeetUps';
import { shareMeetUp } from '../../src/application/meetUp/shareMeetUp';
import { findPlaces } from '../../src/application/places/findPlaces';
import { openInMaps } from '../../src/application/places/openMaps';
import { undoDeletions } from '../../src/application/undo';
import { HOUR_MS } from '../../src/domain/durations';
import { findLastPin } from '../../src/domain/meetUp/earlierPlaces';
import { selectMeetUps } from '../../src/store/meetUpsSlice';
import { recordWarnings } from '../support/recordWarnings';
import { CENTER, movePoint, startPlacesApp } from './support';

const FIELDS = {
  title: 'Lunch',
  startsAt: new Date('2027-01-08T12:30').getTime(),
  placeName: 'Cafe',
  ...CENTER,
  friends: ['Mira', 'Omar'],
  note: 'By the window.',
};

let app;
let meetUp;
const getMeetUps = () => selectMeetUps(app.getState());

recordWarnings();
beforeEach(async () => {
  app = await startPlacesApp({
    landmarks: [
      { name: 'Cafe', kind: 'Cafe', ...CENTER },
      { name: 'Bench', ...CENTER },
    ],
  });
  await app.dispatch(saveMeetUp(FIELDS));
  [meetUp] = getMeetUps();
});

it('keeps an edit and its creation time across a restart', async () => {
  await app.simulator.advanceTime(HOUR_MS);
  await app.dispatch(saveMeetUp({ ...FIELDS, title: 'Dinner' }, meetUp.id));
  await app.restart();
  expect(getMeetUps()).toEqual([
    { ...meetUp, title: 'Dinner', updatedAt: expect.any(Number) },
  ]);
  expect(getMeetUps()[0].updatedAt).toBeGreaterThan(meetUp.updatedAt);
});

it('rejects invalid fields by name', async () => {
  await expect(
    app.dispatch(saveMeetUp({ ...FIELDS, title: '', lat: 91 })),
  ).rejects.toThrow('invalid title, place');
});

it.each([
  ['creation', () => saveMeetUp(FIELDS)],
  ['edit', () => saveMeetUp({ ...FIELDS, title: 'Dinner' }, meetUp.id)],
  ['deletion', () => deleteMeetUp(meetUp)],
])('reverts the %s that storage refuses', async (_, createThunk) => {
  await app.simulator.setFault('storageWrite', true);
  await app.dispatch(createThunk());
  expect(getMeetUps()).toEqual([meetUp]);
});

it('restores a deleted Meet Up on Undo', async () => {
  await app.dispatch(deleteMeetUp(meetUp));
  expect(getMeetUps()).toEqual([]);
  await app.dispatch(undoDeletions());
  expect(getMeetUps()).toEqual([meetUp]);
});

it('shares the title, time, place and a map link', async () => {
  await app.dispatch(shareMeetUp(meetUp));
  expect(app.simulator.getOutputs().sharedMessages).toEqual([
    `Lunch
When: Friday 8 January 2027, 12:30
Where: Cafe
Who: Mira, Omar
Note: By the window.
https://www.google.com/maps/search/?api=1&query=52.52%2C13.405`,
  ]);
});

it.each([
  ['share', 'shareText', () => shareMeetUp(meetUp), /share sheet/],
  [
    'linking',
    'openUrl',
    () => openInMaps({ name: 'Cafe', ...CENTER }),
    /maps app/,
  ],
])(
  'tells the user when %s.%s fails',
  async (service, method, createThunk, pattern) => {
    jest
      .spyOn(app.runtime.services[service], method)
      .mockRejectedValue(new Error());
    await app.dispatch(createThunk());
    expect(app.getState().snackbar.notice.message).toMatch(pattern);
  },
);

it('keeps a Meet Up with no pin across a restart', async () => {
  const fields = { ...FIELDS, lat: null, lon: null };
  await app.dispatch(saveMeetUp(fields, meetUp.id));
  await app.restart();
  expect(getMeetUps()).toMatchObject([fields]);
});

describe('earlier places', () => {
  const bench = { name: 'Our bench', ...movePoint(5000) };
  const findMatches = async name =>
    (await app.dispatch(findPlaces(name))).places;

  beforeEach(async () => {
    for (const { name, lat, lon } of [
      { name: 'Dropped pin', ...CENTER },
      bench,
      bench,
      { name: 'Blue Door', lat: null, lon: null },
    ]) {
      await app.dispatch(saveMeetUp({ ...FIELDS, placeName: name, lat, lon }));
    }
  });

  it.each([
    ['our', [{ ...bench, isEarlier: true }]],
    ['blue door, Berlin', [{ name: 'Blue Door', lat: null }]],
    ['cafe', [{ name: 'Cafe', isEarlier: true }]],
    ['bench', [{ name: 'Bench' }, bench]],
    ['dropped', []],
  ])(
    'are listed once, and ranked with the landmarks, for %j',
    async (name, expected) => {
      expect(await findMatches(name)).toMatchObject(expected);
    },
  );

  it('are found when the landmarks fail to load', async () => {
    jest
      .spyOn(app.runtime.services.restroomSource, 'searchPlaces')
      .mockRejectedValue(new Error());
    expect(await app.dispatch(findPlaces('bench'))).toMatchObject({
      places: [bench],
      error: 'Couldn’t load the list of places.',
    });
  });

  it('give the map the most recently saved pin', () => {
    expect(findLastPin(getMeetUps())).toEqual(bench);
  });
});
