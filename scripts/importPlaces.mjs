import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { describeArea } from './places/describeArea.mjs';
import { extractLandmarks } from './places/extractLandmarks.mjs';
import { extractRestrooms } from './places/extractRestrooms.mjs';
import { normalizeLine, readFeatures } from './places/readFeatures.mjs';
import { runCommand } from './places/runCommand.mjs';

const USAGE = `Usage: npm run import:places -- FILE... [--area-name NAME] [--output-directory DIR]
FILE is an OpenStreetMap export: .osm.pbf, Overpass .json or .geojson.
NAME completes "Afterbell lists restrooms in …", and defaults to the data's city.
DIR defaults to src/assets.`;

const OPTIONS = {
  'area-name': { type: 'string' },
  'output-directory': {
    type: 'string',
    default: join(import.meta.dirname, '../src/assets'),
  },
  help: { type: 'boolean', short: 'h' },
};

/** Returns each object once, although several files can hold it. */
function deduplicateFeatures(features) {
  const featuresById = new Map();
  for (const feature of features) {
    if (feature.positions.length > 0 || !featuresById.has(feature.id)) {
      featuresById.set(feature.id, feature);
    }
  }
  return [...featuresById.values()];
}

// One record per line keeps the diff of a data update readable.
const serializeRecords = records =>
  `[${records.map(record => `\n${JSON.stringify(record)}`).join(',')}\n]\n`;

await runCommand(async () => {
  const { values, positionals: paths } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (paths.length === 0) {
    throw new Error(USAGE);
  }
  const areaName = values['area-name'] && normalizeLine(values['area-name']);
  if (areaName === '') {
    throw new Error('--area-name must not be empty');
  }

  const featureLists = await Promise.all(paths.map(readFeatures));
  const features = deduplicateFeatures(featureLists.flat());
  const { restrooms, skipCounts } = extractRestrooms(features);
  const landmarks = extractLandmarks(features);
  console.log(`Tagged objects read: ${features.length}`);
  console.log(`Restrooms kept: ${restrooms.length}`);
  for (const [reason, count] of skipCounts) {
    console.log(`Restrooms skipped (${reason}): ${count}`);
  }
  console.log(`Landmarks kept: ${landmarks.length}`);
  if (restrooms.length === 0) {
    throw new Error(
      `No public restroom with coordinates in ${paths.join(', ')}`,
    );
  }
  const area = describeArea({ areaName, featureLists, restrooms, landmarks });
  console.log(`Area name: ${area.name}`);
  if (!areaName) {
    console.log('The app shows this name. To change it, add --area-name NAME.');
  }

  const outputs = {
    'restrooms.json': serializeRecords(restrooms),
    'landmarks.json': serializeRecords(landmarks),
    'area.json': `${JSON.stringify(area, null, 2)}\n`,
  };
  const outputDirectory = values['output-directory'];
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(outputs)) {
    await writeFile(join(outputDirectory, fileName), content);
  }
  console.log(`Wrote ${Object.keys(outputs).join(', ')} to ${outputDirectory}`);
});
