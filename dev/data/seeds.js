import { formatCount } from '../../src/domain/formatCount';
import { DEMO_CONTACTS } from './contacts';
import { createDemoHistory } from './demo/createDemoHistory';
import { generateHistory, LARGE_SIZE, TYPICAL_SIZE } from './generateHistory';
import { writeDataset } from './writeDataset';

export const FIRST_VISIT_SEED = 'onboarding';

const defineGeneratedSeed = size => ({
  label: formatCount(size.recordCount, 'item'),
  createDataset: now => generateHistory({ ...size, seed: 1, now }),
  snapshot: { contacts: DEMO_CONTACTS },
});

/** `snapshot` holds the fields of the phone that differ from its defaults. */
export const SEEDS = {
  [FIRST_VISIT_SEED]: {
    label: 'First visit',
    createDataset: now => ({ ...createDemoHistory(now), settings: {} }),
    snapshot: {
      contacts: DEMO_CONTACTS,
      isAccessGranted: false,
      permissions: {
        contacts: 'denied',
        location: 'denied',
        notifications: 'denied',
      },
    },
  },
  demo: {
    label: 'Demo',
    createDataset: createDemoHistory,
    snapshot: { contacts: DEMO_CONTACTS },
  },
  empty: {
    label: 'Empty',
    createDataset: () => ({ settings: { hasCompletedOnboarding: true } }),
    snapshot: {},
  },
  typical: defineGeneratedSeed(TYPICAL_SIZE),
  large: defineGeneratedSeed(LARGE_SIZE),
};

export const SEED_NAMES = Object.keys(SEEDS);

/** Replaces the contents of `storage`, and returns the phone's snapshot. */
export async function applySeed(storage, seedName, now) {
  const { createDataset, snapshot } = SEEDS[seedName];
  await writeDataset(storage, createDataset(now));
  return { ...snapshot, lastDailyJobAt: now };
}
