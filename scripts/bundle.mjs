// Builds the release bundle of each platform and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import bundleChecks from './lib/bundleChecks.js';

const PROJECT_ROOT = path.dirname(import.meta.dirname);
const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const resolvePackageFile = (importer, packageName, relativePath) =>
  path.join(
    path.dirname(
      createRequire(importer).resolve(`${packageName}/package.json`),
    ),
    relativePath,
  );

const cliPath = resolvePackageFile(import.meta.url, 'react-native', 'cli.js');
const hermescPath = resolvePackageFile(
  cliPath,
  'hermes-compiler',
  `hermesc/${HERMESC_BINARIES[process.platform]}`,
);

const runProgram = (executablePath, args) =>
  execFileSync(executablePath, args, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function buildBundle(platform) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', 'bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // Both commands take the options of React Native's own release build.
  runProgram(process.execPath, [
    cliPath,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runProgram(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    platform,
    projectRoot: PROJECT_ROOT,
    sources: sections.flatMap(section => section.map.sources),
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);
  const sizeMb = (bundle.bytecodeBytes / 1e6).toFixed(2);
  console.log(
    `${platform}: ${bundle.sources.length} modules, ${sizeMb} MB of bytecode`,
  );
  for (const message of bundleChecks.findBundleErrors(bundle)) {
    console.error(message);
    process.exitCode = 1;
  }
}
