import { assertGranted, assertNoFault } from '../simulator/assertions';

export const createFakeLocation = phone => ({
  async getCurrentPosition() {
    assertGranted(phone, 'location');
    assertNoFault(phone.state.faults, 'location');
    return phone.state.location;
  },
});
