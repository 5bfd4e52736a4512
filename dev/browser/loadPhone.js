import { applySeed, FIRST_VISIT_SEED, SEED_NAMES } from '../data/seeds';
import { getParameter, removeParameter } from './pageUrl';
import { readSnapshot, writeSnapshot } from './snapshotStorage';

function resolveSeedName() {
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

function readClockOffsetMs() {
  const time = getParameter('time');
  const offsetMs = Date.parse(time) - Date.now();
  if (time !== null && Number.isNaN(offsetMs)) {
    console.warn(`time must be an ISO 8601 date and time, received ${time}`);
  }
  return offsetMs || 0;
}

/** Applies the URL's parameters and returns `{ platform, snapshot }`. */
export async function loadPhone(storage) {
  const seedName = resolveSeedName();
  if (seedName !== null) {
    const clockOffsetMs = readClockOffsetMs();
    const now = Date.now() + clockOffsetMs;
    const snapshot = await applySeed(storage, seedName, now);
    writeSnapshot({ ...snapshot, clockOffsetMs });
  }
  removeParameter('seed');
  removeParameter('time');
  return {
    platform: getParameter('platform') === 'ios' ? 'ios' : 'android',
    snapshot: readSnapshot(),
  };
}
