import { START_TIME } from './startApp';

export const createRecord = (index, fields) => ({
  id: `id-${index}`,
  key: `key-${index}`,
  packageName: 'example.mail',
  appLabel: 'Mail',
  title: 'Title',
  text: `Text ${index}`,
  postedAt: START_TIME - 1_000_000 + index,
  capturedAt: START_TIME,
  category: null,
  isRead: false,
  isMessage: false,
  senderName: null,
  senderNumber: null,
  senderKind: 'none',
  isWorkProfile: false,
  contentIntentAvailable: true,
  ...fields,
});

export const createEvent = (index, fields) => ({
  id: `id-${index}`,
  packageName: 'example.mail',
  postedAt: START_TIME - 1_000_000 + index,
  action: 'collected',
  ...fields,
});

export const createRule = (index, fields) => ({
  packageName: `example.app${index}`,
  appLabel: `App ${index}`,
  mode: 'follow',
  updatedAt: START_TIME,
  hasWorkProfile: false,
  ...fields,
});

export const createArray = (count, createItem) =>
  Array.from({ length: count }, (_, index) => createItem(index));

export const createMessage = (text, offsetMs = 0, fields) => ({
  text,
  senderName: 'Mira',
  sentAt: START_TIME + offsetMs,
  ...fields,
});
