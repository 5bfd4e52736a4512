import { assertNoFault } from '../simulator/assertions';

/** Makes `restroomSource.find` reject while its fault is enabled. */
export const addRestroomFault = (restroomSource, simulator) => ({
  ...restroomSource,
  async find(lat, lon) {
    assertNoFault(simulator.getSnapshot().faults, 'restroomSource');
    return restroomSource.find(lat, lon);
  },
});
