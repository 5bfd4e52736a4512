import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readFeatures } from './places/readFeatures.mjs';
import { runCommand } from './places/runCommand.mjs';

const OUTPUT_PATH = join(import.meta.dirname, '../dev/map/basemap.json');
const UNITS_PER_DEGREE = 100000;

// The tags that select each layer. A coastline cut by the edge of the extract
// is filled as if it were closed.
const LAYER_TAGS = {
  parks: { leisure: /^(park|garden)$/ },
  water: { natural: /^(water|coastline)$/ },
  buildings: { building: /./ },
  railways: { railway: /^rail$/ },
  streets: { highway: /^(residential|unclassified|pedestrian|living_street)$/ },
  mainStreets: { highway: /^(motorway|trunk|primary|secondary|tertiary)/ },
};

const isDrawn = ({ tags, geometry }) =>
  geometry &&
  geometry.type !== 'Point' &&
  tags.tunnel !== 'yes' &&
  tags.location !== 'underground' &&
  !(tags.highway && (tags.area === 'yes' || geometry.type !== 'LineString'));

const getPaths = ({ type, coordinates }) =>
  type === 'LineString'
    ? [coordinates]
    : coordinates.flat(type === 'MultiPolygon' ? 1 : 0);

/** Encodes a path as integer latitude and longitude deltas from `origin`. */
function encodePath(path, origin) {
  let previous = origin;
  return path.flatMap(position => {
    const current = quantizePosition(position);
    const deltas = current.map((value, axis) => value - previous[axis]);
    previous = current;
    return deltas;
  });
}

const quantizePosition = ([lon, lat]) =>
  [lat, lon].map(degrees => Math.round(degrees * UNITS_PER_DEGREE));

await runCommand(async () => {
  const [inputPath] = process.argv.slice(2);
  if (!inputPath) {
    throw new Error('Usage: node scripts/generateBasemap.mjs FILE');
  }
  const features = (await readFeatures(inputPath)).filter(isDrawn);
  if (features.length === 0) {
    throw new Error(`No line or area in ${inputPath}`);
  }
  const origin = quantizePosition(features[0].positions[0]);
  const layers = Object.entries(LAYER_TAGS).map(([name, selector]) => {
    const [[tag, values]] = Object.entries(selector);
    const shapes = features
      .filter(({ tags }) => tags[tag]?.match(values))
      .map(({ geometry }) =>
        getPaths(geometry).map(path => encodePath(path, origin)),
      );
    return [name, shapes];
  });
  const basemap = {
    attribution: '© OpenStreetMap contributors, ODbL',
    unitsPerDegree: UNITS_PER_DEGREE,
    origin,
    layers: Object.fromEntries(layers),
  };
  await writeFile(OUTPUT_PATH, `${JSON.stringify(basemap)}\n`);
  console.log(`Wrote ${OUTPUT_PATH}`);
});
