import { writeFileSync } from 'node:fs';
import { setUpImporter } from './importerSupport';

const TOILETS = { amenity: 'toilets' };
const LIBRARY = { amenity: 'library', name: 'City Library', toilets: 'yes' };
const PUBLIC_LIBRARY = { ...LIBRARY, 'toilets:access': 'yes' };

const { getPath, runImporter, readOutput } = setUpImporter();

/** Writes an Overpass file with one node at `lat` for each of `tagSets`. */
function writeExport(tagSets, lat = 10) {
  const path = getPath(`${lat}.json`);
  const elements = tagSets.map((tags, index) => ({
    type: 'node',
    id: 100 * lat + index,
    lat,
    lon: 20,
    tags,
  }));
  writeFileSync(path, JSON.stringify({ elements }));
  return path;
}

function importRestrooms(tagSets) {
  runImporter(writeExport(tagSets));
  return readOutput('restrooms.json');
}

it('omits restrooms that are not open to the public', () => {
  const restrooms = importRestrooms([
    { ...TOILETS, name: 'Kept' },
    { ...TOILETS, 'toilets:access': 'private' },
    { ...TOILETS, access: 'yes', 'toilets:access': 'Customers' },
    { ...TOILETS, access: 'employees; students' },
    LIBRARY,
    { ...LIBRARY, access: 'yes' },
    { ...LIBRARY, 'toilets:access': 'customers' },
    { ...PUBLIC_LIBRARY, toilets: 'no' },
    { ...PUBLIC_LIBRARY, toilets: 'separate' },
  ]);
  expect(restrooms).toMatchObject([{ name: 'Kept' }]);
});

it('lists a venue’s public restroom, without the venue’s own fee and access', () => {
  const venueTags = { fee: 'yes', wheelchair: 'yes', opening_hours: '24/7' };
  const restrooms = importRestrooms([
    { ...PUBLIC_LIBRARY, ...venueTags },
    { ...PUBLIC_LIBRARY, 'toilets:fee': 'No', 'toilets:wheelchair': 'yes' },
  ]);
  const common = { name: 'City Library', lat: 10, lon: 20 };
  expect(restrooms).toEqual([
    { ...common, placeId: 'node/1000', openingHours: '24/7' },
    { ...common, placeId: 'node/1001', fee: 'no', wheelchair: 'yes' },
  ]);
});

it('marks a restroom that is only for men or only for women', () => {
  const cases = [
    [{ female: 'no' }, 'male'],
    [{ male: 'yes' }, 'male'],
    [{ male: 'no' }, 'female'],
    [{ male: 'no', female: 'Yes' }, 'female'],
    [{ male: 'yes', female: 'yes' }, undefined],
    [{ male: 'yes', unisex: 'yes' }, undefined],
    [{ unisex: 'no' }, undefined],
  ];
  const restrooms = importRestrooms(
    cases.map(([tags]) => ({ ...TOILETS, ...tags })),
  );
  expect(restrooms.map(({ gender }) => gender)).toEqual(
    cases.map(([, expected]) => expected),
  );
});

it('adds one landmark for each street address', () => {
  const address = { 'addr:street': 'Main Street', 'addr:housenumber': '1' };
  importRestrooms([
    TOILETS,
    address,
    { ...address, 'addr:housenumber': '1 B, 3rd floor' },
    { ...address, 'addr:street': 'Old Hall, Main Street' },
    { ...address, 'addr:housenumber': '13A' },
  ]);
  expect(readOutput('landmarks.json')).toMatchObject([
    { name: 'Main Street 1', kind: 'Address' },
    { name: 'Main Street 13A', kind: 'Address' },
  ]);
});

describe('area.json', () => {
  it('has the given name, a centre, localities and the bounds of each file', () => {
    runImporter(
      writeExport([TOILETS, { ...LIBRARY, 'addr:city': 'Leeds' }]),
      writeExport([TOILETS, { place: 'town', name: 'Otley' }], 11),
      '--area-name',
      ' Leeds  and Otley ',
    );
    expect(readOutput('area.json')).toEqual({
      name: 'Leeds and Otley',
      center: { name: 'City Library', lat: 10, lon: 20 },
      bounds: [
        { south: 9.9991, west: 19.9991, north: 10.0009, east: 20.0009 },
        { south: 10.9991, west: 19.9991, north: 11.0009, east: 20.0009 },
      ],
      localities: ['Leeds', 'Otley'],
    });
  });

  it.each([
    [{ 'addr:city': 'Leeds' }, 'part of Leeds'],
    [{}, 'the mapped area'],
  ])('with the tags %j defaults to the name %j', (tags, name) => {
    importRestrooms([{ ...TOILETS, ...tags }]);
    expect(readOutput('area.json')).toMatchObject({
      name,
      center: { lat: 10, lon: 20 },
    });
  });

  it('defaults to the city of each file, and says how to change that', () => {
    const { stdout } = runImporter(
      writeExport([{ ...TOILETS, 'addr:city': 'Leeds' }]),
      writeExport([{ ...TOILETS, 'addr:city': 'Otley' }], 11),
    );
    expect(stdout).toContain('add --area-name');
    expect(readOutput('area.json')).toMatchObject({
      name: 'part of Leeds and Otley',
      center: { name: 'the middle of the mapped area' },
    });
  });

  it('rejects a blank name', () => {
    expect(
      runImporter(writeExport([TOILETS]), '--area-name', ' '),
    ).toMatchObject({
      status: 1,
      stderr: '--area-name must not be empty\n',
    });
  });
});
