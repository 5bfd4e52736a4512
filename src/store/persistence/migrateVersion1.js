import { isGroupTitle } from '../../domain/capture/classifyPost';
import {
  FORMAT_VERSION,
  LIST_SCHEMAS,
  parseKey,
  VALUE_SCHEMAS,
  VERSION_KEY,
} from './format';
import { eventSchema, recordSchema } from './schemas/captureSchemas';

const QUARANTINE_KEY = /^quarantine:(.+):\w+$/;

/** Whether format version 2 no longer uses `key`. */
export const isVersion1Key = key =>
  key === 'history' || key === 'isCommitPartial' || QUARANTINE_KEY.test(key);

const isUnmarkedGroupMessage = record =>
  recordSchema.isValid(record) &&
  !record.isGroupConversation &&
  isGroupTitle(record.title, record.senderName);

const migrateRecords = records =>
  records.some(isUnmarkedGroupMessage)
    ? records.map(record =>
        isUnmarkedGroupMessage(record)
          ? { ...record, isGroupConversation: true }
          : record,
      )
    : records;

function migrateValue(value, schema) {
  try {
    return schema.migrateVersion1 ? schema.migrateVersion1(value) : value;
  } catch {
    // `decodeState` quarantines the stored JSON of an undefined value.
    return undefined;
  }
}

/** Version 1 quarantined a whole chunk, including its valid items. */
function migrateQuarantinedValue({ key, json, value }) {
  const sourceKey = key.match(QUARANTINE_KEY)[1];
  const schema = LIST_SCHEMAS.get(parseKey(sourceKey).name);
  return {
    key: sourceKey,
    json:
      schema && Array.isArray(value)
        ? JSON.stringify(value.filter(item => !schema.isValid(item)))
        : json,
  };
}

/**
 * Converts the `{key, json, value}` entries of format version 1, which can be
 * corrupt. Returns the `entries` of version 2, with `isChanged` on those that
 * must be written, and the `{key, json}` of each `quarantined` value.
 */
export function migrateVersion1(storedEntries, defaultMetadata) {
  const entries = [
    { key: VERSION_KEY, value: FORMAT_VERSION, isChanged: true },
  ];
  const quarantined = [];
  let history = { value: defaultMetadata };
  let lastVersion1Time = 0;

  for (const entry of storedEntries) {
    const { key, value } = entry;
    const listName = Array.isArray(value) ? parseKey(key).name : null;
    let migrated = value;
    if (key === 'history') {
      history = entry;
    } else if (QUARANTINE_KEY.test(key)) {
      quarantined.push(migrateQuarantinedValue(entry));
    } else if (VALUE_SCHEMAS.has(key)) {
      migrated = migrateValue(value, VALUE_SCHEMAS.get(key));
    } else if (listName === 'notifications') {
      migrated = migrateRecords(value);
    } else if (listName === 'events') {
      const times = value
        .filter(eventSchema.isValid)
        .map(({ id }) => parseInt(id, 36) || 0);
      lastVersion1Time = Math.max(lastVersion1Time, ...times);
    }
    if (key !== VERSION_KEY && !isVersion1Key(key)) {
      entries.push({
        ...entry,
        value: migrated,
        isChanged: migrated !== value,
      });
    }
  }

  const metadata = {
    ...history.value,
    clockJumpedAt: null,
    maxRecordCutoff: 0,
    lastVersion1Time,
  };
  entries.push({
    ...history,
    key: 'metadata',
    value: metadata,
    isChanged: true,
  });
  return { entries, quarantined };
}
