const path = require('node:path');

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'scripts', 'test'];
const MAX_ANDROID_BYTECODE_BYTES = 5_500_000;

/** Returns one message per reason why a release bundle must not ship. */
function findBundleErrors({ platform, projectRoot, sources, bytecodeBytes }) {
  const errors = sources
    .map(source =>
      path.relative(projectRoot, path.resolve(projectRoot, source)),
    )
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    )
    .map(source => `${platform} bundle contains development file ${source}`);
  if (platform === 'android' && bytecodeBytes > MAX_ANDROID_BYTECODE_BYTES) {
    errors.push(
      `android bytecode must be at most ${MAX_ANDROID_BYTECODE_BYTES} bytes, received ${bytecodeBytes}`,
    );
  }
  return errors;
}

module.exports = { findBundleErrors };
