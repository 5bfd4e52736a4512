import { isNumber, isOptionalNumber, isString } from './validators';

// These two run for every stored item at start, so their checks are inline.
export const recordSchema = {
  isValid: record =>
    typeof record?.id === 'string' &&
    typeof record.key === 'string' &&
    typeof record.packageName === 'string' &&
    typeof record.appLabel === 'string' &&
    typeof record.title === 'string' &&
    typeof record.text === 'string' &&
    typeof record.postedAt === 'number' &&
    typeof record.capturedAt === 'number' &&
    (record.subText === undefined || typeof record.subText === 'string') &&
    (record.senderName === null || typeof record.senderName === 'string') &&
    (record.senderNumber === null || typeof record.senderNumber === 'string'),
};

export const eventSchema = {
  isValid: event =>
    typeof event?.id === 'string' &&
    typeof event.packageName === 'string' &&
    typeof event.postedAt === 'number' &&
    (event.action === 'collected' ||
      event.action === 'allowed' ||
      event.action === 'hidden'),
};

export const metadataSchema = {
  isValid: metadata =>
    isNumber(metadata?.lastVersion1Time) &&
    isNumber(metadata.maxRecordCutoff) &&
    [metadata.startedAt, metadata.retentionRanAt, metadata.clockJumpedAt].every(
      isOptionalNumber,
    ),
};

export const quarantineSchema = {
  isValid: item => isString(item?.id) && isNumber(item.quarantinedAt),
};
