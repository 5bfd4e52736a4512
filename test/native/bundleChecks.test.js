import path from 'node:path';
import { findBundleErrors } from '../../scripts/lib/bundleChecks';
import { PROJECT_ROOT } from './support/nativeSources';

const checkBundle = (platform, relativePaths, bytecodeBytes) =>
  findBundleErrors({
    platform,
    projectRoot: PROJECT_ROOT,
    sources: relativePaths.map(source => path.join(PROJECT_ROOT, source)),
    bytecodeBytes,
  });

it.each([
  ['index.js', 0],
  ['src/store/deviceSlice.js', 0],
  ['node_modules/library/dev/index.js', 0],
  ['dev/fakes/listener.js', 1],
  ['test/fakes/pushGateway.js', 1],
])('for the source %s reports %i errors', (source, expectedCount) => {
  expect(checkBundle('ios', [source], 1000)).toHaveLength(expectedCount);
});

it('limits the Android bytecode to 5.5 MB', () => {
  expect(checkBundle('android', [], 5500000)).toEqual([]);
  expect(checkBundle('android', [], 5500001)).toEqual([
    'android bytecode must be at most 5500000 bytes, received 5500001',
  ]);
});
