import { assertGranted } from '../simulator/assertions';

export const createFakeContacts = phone => ({
  async getContacts() {
    assertGranted(phone, 'contacts');
    return phone.state.contacts;
  },
});
