import Contacts from 'react-native-contacts';
import { permissions } from './permissions';

async function getContacts() {
  // Without the permission the library crashes the process; it does not reject.
  const status = await permissions.getStatus('contacts');
  if (status !== 'granted') {
    throw new Error(`contacts permission must be granted, received ${status}`);
  }
  const entries = await Contacts.getAllWithoutPhotos();
  return entries.map(({ displayName, phoneNumbers }) => ({
    displayName: displayName ?? '',
    phoneNumbers: phoneNumbers.map(({ number }) => number),
  }));
}

export const contacts = { getContacts };
