import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setUpImporter } from './importerSupport';

const FIXTURE_NAMES = ['overpass.json', 'turbo.geojson', 'extract.osm.pbf'];
const getFixturePath = name => join(__dirname, '../fixtures/places', name);

const EXPECTED_RESTROOMS = [
  {
    placeId: 'node/1',
    name: 'Töri WC',
    lat: 10.001,
    lon: 20.001,
    fee: '1 EUR',
    wheelchair: 'yes',
    openingHours: '24/7',
  },
  { placeId: 'way/2', name: null, lat: 10.0001, lon: 20.0002 },
  { placeId: 'way/3', name: null, lat: 10.003, lon: 20.003 },
];

const { getPath, runImporter, readOutput } = setUpImporter();

it.each([...FIXTURE_NAMES.map(name => [[name]]), [FIXTURE_NAMES]])(
  'imports each restroom once from %j',
  names => {
    expect(runImporter(...names.map(getFixturePath))).toMatchObject({
      status: 0,
      stderr: '',
    });
    expect(readOutput('restrooms.json')).toEqual(EXPECTED_RESTROOMS);
  },
);

it('prints what it kept and skipped', () => {
  expect(runImporter(getFixturePath('overpass.json')).stdout)
    .toContain(`Restrooms kept: 3
Restrooms skipped (no coordinates): 1
Restrooms skipped (access=private): 1
Restrooms skipped (access=no): 1
Restrooms skipped (access=permit): 1
Restrooms skipped (access=customers): 1
Landmarks kept: 2`);
});

it('merges nearby landmarks of one name into the most prominent', () => {
  runImporter(getFixturePath('overpass.json'));
  expect(readOutput('landmarks.json')).toMatchObject([
    { name: 'Museo', kind: 'Museum', aliases: ['The Museum'], lat: 10.0021 },
    { name: 'Töri WC', kind: 'Restroom' },
  ]);
});

it.each([
  ['missing.json', /no such file/, null],
  ['empty.json', /is empty/, ''],
  ['map.osm', /extension must be/, '<osm/>'],
  ['cut.json', /JSON/, '{"elements": ['],
  ['null.json', /in degrees/, '{"elements": [{"lat": null, "lon": 20}]}'],
  [
    'type.json',
    /node, way or relation/,
    '{"elements": [{"type": "Node", "id": 1, "lat": 1, "lon": 2}]}',
  ],
  ['other.json', /expected an "elements" array/, 'null'],
  ['latin1.json', /utf-8/, Buffer.from('{"name": "Töri"}', 'latin1')],
  [
    'partial.json',
    /incomplete/,
    '{"elements": [], "remark": "runtime error: Query timed out"}',
  ],
  [
    'projected.geojson',
    /in degrees/,
    '{"features": [{"geometry": {"coordinates": [385000, 6672000]}}]}',
  ],
  [
    'cut.osm.pbf',
    /truncated or corrupt/,
    readFileSync(getFixturePath('extract.osm.pbf')).subarray(0, -10),
  ],
])('names the cause for %s and writes nothing', (name, cause, content) => {
  const path = getPath(name);
  if (content !== null) {
    writeFileSync(path, content);
  }
  const { status, stderr } = runImporter(getFixturePath('overpass.json'), path);
  expect(status).toBe(1);
  expect(stderr).toContain(name);
  expect(stderr).toMatch(cause);
  expect(existsSync(getPath('output'))).toBe(false);
});

it('keeps the earlier output when an export has no restroom', () => {
  const path = getPath('none.json');
  writeFileSync(path, '{"elements": []}');
  runImporter(getFixturePath('overpass.json'));
  expect(runImporter(path).stderr).toContain('No public restroom');
  expect(readOutput('restrooms.json')).toEqual(EXPECTED_RESTROOMS);
});
