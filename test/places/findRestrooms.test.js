import { findRestrooms } from '../../src/application/places/findRestrooms';
import landmarks from '../../src/assets/landmarks.json';
import restrooms from '../../src/assets/restrooms.json';
import { MINUTE_MS } from '../../src/domain/durations';
import { getRestroomView } from '../../src/domain/places/getRestroomView';
import { isCacheReusable } from '../../src/domain/places/restroomCache';
import { recordWarnings } from '../support/recordWarnings';
import {
  AREA,
  CENTER,
  createRestroom,
  movePoint,
  startPlacesApp,
} from './support';

const FAR_POINT = movePoint(2900);

let app;
let source;
const getCache = () => app.getState().restroomCache;
const getCachedIds = () => getCache().items.map(item => item.placeId);
const getView = lookup =>
  getRestroomView(getCache(), AREA, {
    place: null,
    isLoading: false,
    ...lookup,
  });

recordWarnings();
beforeEach(async () => {
  app = await startPlacesApp({
    restrooms: [
      createRestroom('near', movePoint(300)),
      createRestroom('far', FAR_POINT),
    ],
    landmarks: [{ name: 'Town Hall', ...movePoint(200) }],
  });
  source = app.runtime.services.restroomSource;
});
afterEach(() => jest.useRealTimers());

it('caches the restrooms around the user, with distance and landmark', async () => {
  expect(await app.dispatch(findRestrooms())).toEqual({ point: CENTER });
  expect(getCache()).toMatchObject({
    centerLat: CENTER.lat,
    centerLon: CENTER.lon,
    items: [{ placeId: 'near', distanceM: 300, landmarkName: 'Town Hall' }],
  });
});

it.each([
  [10 * MINUTE_MS - 1, 200, true],
  [10 * MINUTE_MS, 0, false],
  [0, 201, false],
  [-1, 0, false],
])(
  'a cache of age %i ms, %i m away, is reusable: %s',
  (ageMs, distanceM, expected) => {
    const cache = {
      centerLat: CENTER.lat,
      centerLon: CENTER.lon,
      fetchedAt: 0,
      reuseRadiusM: 200,
    };
    expect(isCacheReusable(cache, movePoint(distanceM), ageMs)).toBe(expected);
  },
);

it('reuses the cache after a short walk, with distances from the new position', async () => {
  await app.dispatch(findRestrooms());
  await app.simulator.setLocation(movePoint(150));
  const { point } = await app.dispatch(findRestrooms());
  expect(source.find).toHaveBeenCalledTimes(1);
  expect(getView({ point }).results.items[0].distanceM).toBe(150);
});

it('queries again on a refresh and after 10 minutes', async () => {
  await app.dispatch(findRestrooms());
  await app.dispatch(findRestrooms({ ignoresCache: true }));
  await app.simulator.advanceTime(10 * MINUTE_MS);
  await app.dispatch(findRestrooms());
  expect(source.find).toHaveBeenCalledTimes(3);
});

it.each([
  ['no_fix', () => app.simulator.setFault('location', true)],
  ['denied', () => app.simulator.setPermission('location', 'denied')],
  ['blocked', () => app.simulator.setPermission('location', 'blocked')],
  ['source_failed', () => Object.assign(source.behavior, { shouldFail: true })],
])('reports %s and keeps the cache', async (failure, injectFailure) => {
  await app.dispatch(findRestrooms({ place: FAR_POINT }));
  await injectFailure();
  const lookupResult = await app.dispatch(
    findRestrooms({ shouldPrompt: true }),
  );
  expect(lookupResult.failure).toBe(failure);
  expect(getCachedIds()).toEqual(['far']);
});

it.each([
  [7999, { point: CENTER }, expect.any(Object)],
  [8001, { point: CENTER, failure: 'timeout' }, null],
])(
  'resolves a query that takes %i ms to %j',
  async (delayMs, lookupResult, cache) => {
    jest.useFakeTimers();
    source.behavior.delayMs = delayMs;
    const lookup = app.dispatch(findRestrooms());
    await jest.advanceTimersByTimeAsync(9000);
    expect(await lookup).toEqual(lookupResult);
    expect(getCache()).toEqual(cache);
  },
);

it.each([
  [0, 'ready', 1],
  [1500, 'none_in_range', 0],
  [3500, 'outside_area', 1],
  [20000, 'outside_area', 0],
])(
  'at %i m from the centre has the status %s and %i rows',
  async (distanceM, status, rowCount) => {
    await app.simulator.setLocation(movePoint(distanceM));
    const view = getView(await app.dispatch(findRestrooms()));
    expect(view).toMatchObject({ status, searchOrigin: movePoint(distanceM) });
    expect(view.results?.items ?? []).toHaveLength(rowCount);
  },
);

describe('with cached results', () => {
  const STALE = { isStale: true, center: CENTER };
  const CURRENT = { isStale: false, center: CENTER };
  beforeEach(() => app.dispatch(findRestrooms()));

  it.each([
    ['a pending fix', { point: CENTER, isLoading: true }, STALE, null],
    ['no fix', { failure: 'no_fix' }, STALE, null],
    ['a denied permission', { failure: 'denied' }, null, null],
    ['a failure here', { point: CENTER, failure: 'timeout' }, CURRENT, CENTER],
    [
      'a failure after a move',
      { point: FAR_POINT, failure: 'timeout' },
      STALE,
      FAR_POINT,
    ],
    [
      'another place that is loading',
      { place: FAR_POINT, isLoading: true },
      null,
      FAR_POINT,
    ],
    [
      'another place that failed',
      { place: FAR_POINT, failure: 'source_failed' },
      null,
      FAR_POINT,
    ],
  ])(
    'derives the rows and the maps search for %s',
    (_, lookup, results, searchOrigin) => {
      expect(getView(lookup)).toMatchObject({ results, searchOrigin });
    },
  );

  it('does not reuse a cache that has no reuseRadiusM at another point', () => {
    const cache = { ...getCache(), reuseRadiusM: undefined };
    expect(isCacheReusable(cache, movePoint(50), cache.fetchedAt)).toBe(false);
  });
});

describe('with the bundled data', () => {
  beforeEach(async () => {
    app = await startPlacesApp({ restrooms, landmarks });
  });

  it('lists the same restrooms from a reused cache as from a new query', async () => {
    const listRows = async options =>
      getView(await app.dispatch(findRestrooms(options))).results.items;
    const place = { lat: 60.1783, lon: 24.948 };
    const firstRows = await listRows({ place: { lat: 60.18, lon: 24.948 } });
    const reusedRows = await listRows({ place });
    expect(getCache().centerLat).toBe(60.18);
    expect([firstRows.length, reusedRows.length]).toEqual([5, 9]);
    expect(reusedRows).toEqual(await listRows({ place, ignoresCache: true }));
  });

  it('lists the three doors at the station as one accessible restroom', async () => {
    await app.dispatch(
      findRestrooms({ place: { lat: 60.17134, lon: 24.9407 } }),
    );
    expect(getCache().items.filter(item => item.distanceM < 20)).toMatchObject([
      { wheelchair: 'yes', landmarkName: 'Helsingin päärautatieasema (west)' },
    ]);
  });
});
