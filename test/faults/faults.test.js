import fc from 'fast-check';
import { recordWarnings } from '../support/recordWarnings';
import { createStepsArbitrary } from './operations';
import { runScenario } from './runScenario';

// With one key per call, most commits span several storage calls.
jest.mock('../../src/store/persistence/format', () => ({
  ...jest.requireActual('../../src/store/persistence/format'),
  MAX_KEYS_PER_CALL: 1,
}));

const seed = Number(process.env.FAULT_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 8000);
const MAX_STEP_COUNT = 40;
const MEAN_OPERATIONS_PER_RUN = 35;
const TIMEOUT_MS = 3_600_000;

const FAULTS = ['error', 'crash'].flatMap(kind =>
  [false, true].map(isApplied => ({ kind, isApplied })),
);

// Android suspends timers in the background, so none may be needed.
jest.useFakeTimers();

const warnings = recordWarnings();

afterEach(() => {
  const unexpected = warnings.filter(
    warning => !/with (Error|SIMULATED_FAULT)$/.test(warning),
  );
  if (unexpected.length > 0) {
    throw new Error(`unexpected warning: ${unexpected[0]}`);
  }
});

it(
  'loses nothing and restores nothing deleted under random faults',
  async () => {
    let operationCount = 0;
    const faultsArbitrary = fc.array(
      fc.tuple(fc.nat(150), fc.constantFrom(...FAULTS)),
      { maxLength: 30, size: 'max' },
    );
    await fc.assert(
      fc.asyncProperty(
        createStepsArbitrary(MAX_STEP_COUNT),
        faultsArbitrary,
        async (steps, faults) => {
          operationCount += steps.flat().length;
          const { violations } = await runScenario(steps, new Map(faults));
          expect(violations).toEqual([]);
        },
      ),
      { seed, numRuns: Math.ceil(OPERATION_COUNT / MEAN_OPERATIONS_PER_RUN) },
    );
    expect(operationCount).toBeGreaterThanOrEqual(OPERATION_COUNT);
  },
  TIMEOUT_MS,
);

it(
  'survives each kind of fault at every storage call of a scenario',
  async () => {
    await fc.assert(
      fc.asyncProperty(createStepsArbitrary(12), async steps => {
        const { callCount } = await runScenario(steps, new Map());
        for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
          for (const fault of FAULTS) {
            const { violations } = await runScenario(
              steps,
              new Map([[callIndex, fault]]),
            );
            expect({ callIndex, fault, violations }).toEqual({
              callIndex,
              fault,
              violations: [],
            });
          }
        }
      }),
      { seed, numRuns: Math.ceil(OPERATION_COUNT / 1000) },
    );
  },
  TIMEOUT_MS,
);
