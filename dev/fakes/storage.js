import { assertNoFault, createServiceError } from '../simulator/assertions';

export const MAX_VALUE_BYTES = 2 * 1024 * 1024;

const encoder = new TextEncoder();
const valueBuffer = new Uint8Array(MAX_VALUE_BYTES);

function measureEntry([key, value]) {
  const { read, written } = encoder.encodeInto(value, valueBuffer);
  if (read < value.length) {
    throw createServiceError(
      'VALUE_TOO_LARGE',
      `value of key ${key} exceeds ${MAX_VALUE_BYTES} bytes`,
    );
  }
  return written;
}

/** Adds the storage faults, Android's size limit and statistics to `storage`. */
export function createFakeStorage(phone, storage) {
  const stats = { bytesWritten: 0, maxValueBytes: 0 };

  const addFault = (name, operation) => async argument => {
    assertNoFault(phone.state.faults, name);
    return operation(argument);
  };

  const addWriteFaults = operation => {
    const write = addFault('storageWrite', operation);
    return argument =>
      phone.state.faults.storageStall
        ? phone.waitForFaultEnd('storageStall').then(() => write(argument))
        : write(argument);
  };

  async function writeEntries(entries) {
    const byteCounts = Object.entries(entries).map(measureEntry);
    await storage.setMany(entries);
    for (const byteCount of byteCounts) {
      stats.bytesWritten += byteCount;
      stats.maxValueBytes = Math.max(stats.maxValueBytes, byteCount);
    }
  }

  return {
    fakeStorage: {
      getAllKeys: addFault('storageRead', () => storage.getAllKeys()),
      getMany: addFault('storageRead', keys => storage.getMany(keys)),
      setMany: addWriteFaults(writeEntries),
      removeMany: addWriteFaults(keys => storage.removeMany(keys)),
      clear: addWriteFaults(() => storage.clear()),
    },
    getStorageStats: () => ({ ...stats }),
  };
}
