import { findRestrooms } from '../../src/application/places/findRestrooms';
import landmarks from '../../src/assets/landmarks.json';
import restrooms from '../../src/assets/restrooms.json';
import { MINUTE_MS } from '../../src/domain/durations';
import {
  isCacheReusable,
  readCache,
} from '../../src/domain/places/restroomCache';
import { recordWarnings } from '../support/recordWarnings';
import { CENTER, createRestroom, movePoint, startPlacesApp } from './support';

const FAR_POINT = movePoint(5000);
const PARK_POINT = movePoint(10000);

let app;
let source;
const getCache = () => app.getState().restroomCache;
const getCachedIds = () => getCache().items.map(item => item.placeId);

recordWarnings();
beforeEach(async () => {
  app = await startPlacesApp({
    restrooms: [
      createRestroom('near', movePoint(300)),
      createRestroom('far', FAR_POINT),
    ],
    landmarks: [
      { name: 'Town Hall', ...movePoint(200) },
      { name: 'Park', ...PARK_POINT },
    ],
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
    };
    expect(isCacheReusable(cache, movePoint(distanceM), ageMs)).toBe(expected);
  },
);

it('reuses the cache after a short walk, with distances from the new position', async () => {
  await app.dispatch(findRestrooms());
  await app.simulator.setLocation(movePoint(150));
  const { point } = await app.dispatch(findRestrooms());
  expect(source.find).toHaveBeenCalledTimes(1);
  expect(readCache(getCache(), point).items[0].distanceM).toBe(150);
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
  const outcome = await app.dispatch(findRestrooms({ shouldPrompt: true }));
  expect(outcome).toEqual({ failure });
  expect(getCachedIds()).toEqual(['far']);
});

it.each([
  [7999, { point: CENTER }, expect.any(Object)],
  [8001, { failure: 'timeout' }, null],
])('answers a reply after %i ms with %j', async (delayMs, outcome, cache) => {
  jest.useFakeTimers();
  source.behavior.delayMs = delayMs;
  const lookup = app.dispatch(findRestrooms());
  await jest.advanceTimersByTimeAsync(9000);
  expect(await lookup).toEqual(outcome);
  expect(getCache()).toEqual(cache);
});

it.each([
  ['a landmark', PARK_POINT, 0, true],
  ['a restroom', FAR_POINT, 1, true],
  ['the edge of the data', movePoint(1000), 1, false],
  ['no data', movePoint(20000), 0, false],
])(
  'tells whether a point near %s is in the bundled area',
  async (_, place, count, isInBundledArea) => {
    await app.dispatch(findRestrooms({ place }));
    expect(getCache().items).toHaveLength(count);
    expect(readCache(getCache(), place)).toMatchObject({ isInBundledArea });
  },
);

it('finds a bundled restroom from its own position', async () => {
  app = await startPlacesApp({ restrooms, landmarks });
  await app.dispatch(findRestrooms({ place: restrooms[0] }));
  expect(getCache().items[0]).toMatchObject({ ...restrooms[0], distanceM: 0 });
});
