import { applySeed, FIRST_VISIT_SEED, SEED_NAMES } from '../data/seeds';
import { getParameter, removeParameter } from './pageUrl';
import { readSnapshot, writeSnapshot } from './snapshotStorage';

function chooseSeed() {
  const seedName = getParameter('seed');
  if (SEED_NAMES.includes(seedName)) {
    return seedName;
  }
  if (seedName !== null) {
    console.warn(
      `seed must be one of ${SEED_NAMES.join(', ')}, received ${seedName}`,
    );
  }
  return readSnapshot() === null ? FIRST_VISIT_SEED : null;
}

/** Applies the URL's parameters and returns `{ platform, snapshot }`. */
export async function loadPhone(storage) {
  const seedName = chooseSeed();
  if (seedName !== null) {
    writeSnapshot(await applySeed(storage, seedName, Date.now()));
  }
  removeParameter('seed');
  return {
    platform: getParameter('platform') === 'ios' ? 'ios' : 'android',
    snapshot: readSnapshot(),
  };
}
