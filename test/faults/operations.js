import fc from 'fast-check';
import { POST_OPERATIONS } from './postOperations';
import { USER_OPERATIONS } from './userOperations';

export const OPERATIONS = { ...POST_OPERATIONS, ...USER_OPERATIONS };

const operationArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(POST_OPERATIONS)),
    fc.constantFrom(...Object.keys(USER_OPERATIONS)),
  ),
  index: fc.nat(11),
  microtaskCount: fc.nat(25),
});

/** A list of steps. The operations of one step overlap. */
export const createStepsArbitrary = stepCount =>
  fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 3 }), {
    maxLength: stepCount,
    size: 'max',
  });
