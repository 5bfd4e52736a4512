import fc from 'fast-check';
import { getDistance } from 'geolib';
import { addLandmarkNames } from '../../src/domain/places/addLandmarkNames';
import {
  findNearbyLandmark,
  findNearbyRestrooms,
  findRestroomCandidates,
} from '../../src/domain/places/findNearby';
import { mergeRestrooms } from '../../src/domain/places/mergeRestrooms';
import { projectPoint } from '../../src/domain/places/projectPoint';
import { CENTER, createRestroom, movePoint } from './support';

const findDistances = (points, center = CENTER) =>
  findNearbyRestrooms(
    points.map((point, index) => createRestroom(`r-${index}`, point)),
    center,
  ).map(restroom => restroom.distanceM);

describe('findNearbyRestrooms', () => {
  it('sorts by distance and includes 1,000 m but not 1,001 m', () => {
    const points = [1001, 1000, 20, 500].map(distanceM => movePoint(distanceM));
    expect(findDistances(points)).toEqual([20, 500, 1000]);
  });

  it('keeps the nearest 20', () => {
    const points = Array.from({ length: 30 }, (_, index) =>
      movePoint(300 - 10 * index),
    );
    const distances = findDistances(points);
    expect(distances).toHaveLength(20);
    expect(distances.at(-1)).toBe(200);
  });

  it.each([
    ['the 180th meridian eastwards', [0, 179.999], [0, -179.999]],
    ['the 180th meridian westwards', [0, -179.999], [0, 179.999]],
    ['the pole', [89.999, 0], [89.999, 180]],
  ])('measures across %s', (_, [lat, lon], target) => {
    expect(
      findDistances([{ lat: target[0], lon: target[1] }], { lat, lon }),
    ).toEqual([223]);
  });

  it('agrees with measuring every place, anywhere on Earth', () => {
    const createDegrees = max => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
      fc.property(
        fc.record({ lat: createDegrees(89.999), lon: createDegrees(180) }),
        fc.array(fc.tuple(fc.nat(1500), fc.nat(359)), { maxLength: 20 }),
        (center, offsets) => {
          const points = offsets.map(offset => movePoint(...offset, center));
          expect(findDistances(points, center)).toEqual(
            points
              .map(point => getDistance(center, point))
              .filter(distanceM => distanceM <= 1000)
              .sort((first, second) => first - second),
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('findRestroomCandidates', () => {
  it('holds the result for every point within 200 m', () => {
    const createOffset = maxM => fc.tuple(fc.nat(maxM), fc.nat(359));
    fc.assert(
      fc.property(
        fc.array(createOffset(1500), { maxLength: 80, size: 'max' }),
        createOffset(200),
        (offsets, userOffset) => {
          const restrooms = offsets.map((offset, index) =>
            createRestroom(`r-${index}`, movePoint(...offset)),
          );
          const point = movePoint(...userOffset);
          expect(
            findDistances(findRestroomCandidates(restrooms, CENTER), point),
          ).toEqual(findDistances(mergeRestrooms(restrooms), point));
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('mergeRestrooms', () => {
  it('joins a chain of restrooms that are up to 10 m apart, in any order', () => {
    const restrooms = [0, 20, 31, 10].map(distanceM =>
      createRestroom(`r-${distanceM}`, movePoint(distanceM)),
    );
    expect(mergeRestrooms(restrooms)).toEqual([restrooms[0], restrooms[2]]);
  });

  it.each([
    ['name', null, 'Station WC', 'Station WC'],
    ['name', 'Men', 'Women', 'Men / Women'],
    ['wheelchair', 'no', 'yes', 'yes'],
    ['wheelchair', 'no', undefined, undefined],
    ['wheelchair', 'no', 'no', 'no'],
    ['gender', 'male', 'female', undefined],
    ['gender', 'male', undefined, undefined],
    ['gender', 'male', 'male', 'male'],
    ['fee', undefined, '1 EUR', '1 EUR'],
    ['fee', '2 EUR', '1 EUR', 'yes'],
    ['fee', 'no', 'yes', 'mixed'],
    ['openingHours', undefined, '24/7', '24/7'],
    ['openingHours', 'Mo 09:00-12:00', '24/7', 'Mo 09:00-12:00 || 24/7'],
  ])(
    'combines the %s values %j and %j as %j',
    (key, first, second, expected) => {
      const merged = mergeRestrooms([
        { ...createRestroom('r-1', CENTER), [key]: first },
        { ...createRestroom('r-2', movePoint(3)), [key]: second },
      ]);
      expect(merged.map(restroom => restroom[key])).toEqual([expected]);
    },
  );
});

describe('findNearbyLandmark', () => {
  const kiosk = { name: 'Kiosk', prominence: 1, ...movePoint(5) };

  it.each([
    [60, 'Station'],
    [300, 'Kiosk'],
  ])('with a station %i m away chooses %s', (distanceM, expected) => {
    const station = { name: 'Station', prominence: 8, ...movePoint(distanceM) };
    expect(findNearbyLandmark([kiosk, station], CENTER).name).toBe(expected);
  });

  it('returns null when none is near', () => {
    expect(findNearbyLandmark([kiosk], movePoint(400))).toBeNull();
  });
});

describe('addLandmarkNames', () => {
  it.each([
    [[0], ['Park']],
    [
      [120, 300],
      ['Park (east)', 'Park (west)'],
    ],
    [
      [0, 120, 240],
      ['Park (north)', 'Park (southeast)', 'Park (southwest)'],
    ],
  ])('names restrooms at the bearings %j as %j', (bearings, expected) => {
    const restrooms = addLandmarkNames(
      bearings.map(bearing =>
        createRestroom(`r-${bearing}`, movePoint(50, bearing)),
      ),
      [{ name: 'Park', ...CENTER }],
    );
    expect(restrooms.map(restroom => restroom.landmarkName)).toEqual(expected);
  });
});

describe('plot projection', () => {
  it.each([
    [0, { x: 0, y: -50 }, CENTER],
    [270, { x: -50, y: 0 }, CENTER],
    [90, { x: 50, y: 0 }, { lat: 0, lon: 179.9999 }],
  ])('maps bearing %i to %j', (bearing, offset, center) => {
    const point = movePoint(100, bearing, center);
    expect(projectPoint(point, center, 0.5)).toEqual({
      x: expect.closeTo(offset.x),
      y: expect.closeTo(offset.y),
    });
  });
});
