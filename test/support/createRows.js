import { createRow } from '../../src/domain/inbox/rows';
import { createArray, createRecord } from './createItems';

export const MESSAGE = { isMessage: true, title: 'Mira', senderName: 'Mira' };

export const createTestRow = (...fieldsList) =>
  createRow(
    'row',
    0,
    fieldsList.map((fields, index) => createRecord(index, fields)),
  );

export const createChatRow = (readCount, unreadCount) =>
  createTestRow(
    ...createArray(readCount + unreadCount, index => ({
      ...MESSAGE,
      isRead: index < readCount,
    })),
  );
