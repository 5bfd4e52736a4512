import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SCRIPT_PATH = join(__dirname, '../../scripts/importPlaces.mjs');

/** Gives each test a temporary directory, in which the importer writes `output`. */
export function setUpImporter() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'places-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  const getPath = (...names) => join(directory, ...names);
  return {
    getPath,
    runImporter: (...args) =>
      spawnSync(
        process.execPath,
        [SCRIPT_PATH, ...args, '--output-directory', getPath('output')],
        { encoding: 'utf8' },
      ),
    readOutput: name =>
      JSON.parse(readFileSync(getPath('output', name), 'utf8')),
  };
}
