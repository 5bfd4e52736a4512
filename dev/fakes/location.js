import { SECOND_MS } from '../../src/domain/durations';
import { assertGranted, assertNoFault } from '../simulator/assertions';

const SLOW_FIX_MS = 6 * SECOND_MS;

const waitForSlowFix = phone =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, SLOW_FIX_MS);
    phone.waitForFaultEnd('slowLocation').then(() => {
      clearTimeout(timer);
      resolve();
    });
  });

export const createFakeLocation = phone => ({
  async getCurrentPosition() {
    assertGranted(phone, 'location');
    if (phone.state.faults.slowLocation) {
      await waitForSlowFix(phone);
    }
    assertNoFault(phone.state.faults, 'location');
    return phone.state.location;
  },
});
