import area from '../../src/assets/area.json';
import landmarks from '../../src/assets/landmarks.json';
import { parseCoordinates } from '../../src/domain/places/coordinates';
import {
  buildPlaceIndex,
  searchPlaces,
} from '../../src/domain/places/placeSearch';

const findNames = (places, query) =>
  searchPlaces(buildPlaceIndex(places), query).map(place => place.name);
const createPlaces = names => names.map(name => ({ name }));

describe('searchPlaces', () => {
  const places = [
    { name: 'Päärautatieasema', aliases: ['Central Railway Station'] },
    { name: 'Molly’s', kind: 'Fast food', address: 'Kaivokatu 1' },
    ...createPlaces(['R-kioski', 'St. Anne (old)', 'مقهى النور', '東京駅']),
  ];

  it.each([
    ['  PAARAUTATIE ', 'Päärautatieasema'],
    ['pa\u0308a\u0308', 'Päärautatieasema'],
    ['station central', 'Päärautatieasema'],
    ['mollys', 'Molly’s'],
    ["Molly's, Kaivokatu 1", 'Molly’s'],
    ['fast food', 'Molly’s'],
    ['r kioski', 'R-kioski'],
    ['st anne (old)', 'St. Anne (old)'],
    ['النور', 'مقهى النور'],
    ['京', '東京駅'],
  ])('finds %j', (query, expected) => {
    expect(findNames(places, query)).toEqual([expected]);
  });

  it.each(['', ' ', '.', '.*', 'central mollys'])(
    'finds nothing for %j',
    query => {
      expect(findNames(places, query)).toEqual([]);
    },
  );

  it('ranks a whole name, a prefix, a word and then any part', () => {
    const names = ['Skatepark', 'City Park', 'Parkside', 'Park'];
    expect(findNames(createPlaces(names), 'park')).toEqual(
      [...names].reverse(),
    );
  });

  it('returns six results, led by an exact match at the end of the list', () => {
    const names = Array.from({ length: 50000 }, (_, index) => `Cafe ${index}`);
    expect(findNames(createPlaces([...names, 'Café']), 'cafe')).toEqual([
      'Café',
      ...names.slice(0, 5),
    ]);
  });
});

describe('a search of the bundled places', () => {
  const placeIndex = buildPlaceIndex(landmarks, area.localities);

  it.each([
    ['Mannerheimintie 1', 'Mannerheimintie 1'],
    ['1 Mannerheimintie', 'Mannerheimintie 1'],
    ['Mannerheimintie 13 a', 'Musiikkitalo'],
    ['Mannerheimintie', 'Mannerheimintie'],
    ['Kaivokatu 2, 00100 Helsinki, Finland', 'Kaivokatu 2'],
    ['Ateneum, Kaivokatu 2, 00100 Helsinki', 'Ateneum'],
    ['Ateneum, Helsinki', 'Ateneum'],
    ['Ateneum, H', 'Ateneum'],
    ['Ateneum Helsinki Finland', 'Ateneum'],
    ['Stockmann Helsinki', 'Stockmann'],
    ['stockmann hel', 'Stockmann'],
    ['Helsinki Stockmann', 'Stockmann'],
    ['Helsinki Central Railway Station', 'Helsingin päärautatieasema'],
    ['Helsinki', 'Helsinki'],
  ])('for %j starts with %j', (query, expected) => {
    expect(searchPlaces(placeIndex, query)[0].name).toBe(expected);
  });

  it.each([
    'Ateneum, Leeds',
    'Stockmann Tallinn',
    'Alexanderplatz',
    'Pub City',
  ])('for %j is empty', query => {
    expect(searchPlaces(placeIndex, query)).toEqual([]);
  });
});

describe('parseCoordinates', () => {
  it.each([
    ['60.17, 24.94', 60.17, 24.94],
    ['60.17,24.94', 60.17, 24.94],
    [' (60.17,\u00a024.94)\n', 60.17, 24.94],
    ['60,17 24,94', 60.17, 24.94],
    ['60,17, 24,94', 60.17, 24.94],
    ['−33.9; -70.6', -33.9, -70.6],
    ['33.9° S, 70.6° w', -33.9, -70.6],
    ['60°30\'00.0"N 24°15\'00.0"E', 60.5, 24.25],
    ['N 60.17 E 24.94', 60.17, 24.94],
    ["S33° 30', W70° 15'", -33.5, -70.25],
    ['５１．５，－０.１２', 51.5, -0.12],
    ['91, 181', 91, 181],
  ])('reads %j', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({ lat, lon });
  });

  it.each(['60.17', '60,17', '7 11', 'Pier 39, 40', '1, 2, 3', ''])(
    'returns null for %j',
    text => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});
