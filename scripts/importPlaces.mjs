import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { extractLandmarks } from './places/extractLandmarks.mjs';
import { extractRestrooms } from './places/extractRestrooms.mjs';
import { readFeatures } from './places/readFeatures.mjs';
import { runCommand } from './places/runCommand.mjs';

const USAGE = `Usage: npm run import:places -- FILE... [--output-directory DIR]
FILE is an OpenStreetMap export: .osm.pbf, Overpass .json or .geojson.
DIR defaults to src/assets.`;

const OPTIONS = {
  'output-directory': {
    type: 'string',
    default: join(import.meta.dirname, '../src/assets'),
  },
  help: { type: 'boolean', short: 'h' },
};

/** Reads every file. An object that several files hold is returned once. */
async function readUniqueFeatures(paths) {
  const featuresById = new Map();
  for (const path of paths) {
    for (const feature of await readFeatures(path)) {
      if (feature.positions.length > 0 || !featuresById.has(feature.id)) {
        featuresById.set(feature.id, feature);
      }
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

  const features = await readUniqueFeatures(paths);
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
      `No public amenity=toilets object with coordinates in ${paths.join(
        ', ',
      )}`,
    );
  }

  const outputDirectory = values['output-directory'];
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, records] of Object.entries({ restrooms, landmarks })) {
    const outputPath = join(outputDirectory, `${name}.json`);
    await writeFile(outputPath, serializeRecords(records));
  }
  console.log(`Wrote restrooms.json and landmarks.json to ${outputDirectory}`);
});
