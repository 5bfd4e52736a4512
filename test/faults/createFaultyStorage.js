import { waitForMicrotasks } from '../support/waitForMicrotasks';

export const waitForever = () => new Promise(() => {});

/**
 * Storage that takes a few microtasks per call, so that operations overlap it.
 * `faults` maps a call index to `{kind, isApplied}`: the call rejects (`error`)
 * or ends the process (`crash`), before or after it takes effect.
 */
export function createFaultyStorage(faults) {
  const values = new Map();
  const operations = {
    getAllKeys: () => [...values.keys()],
    getMany: keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key)])),
    setMany: entries =>
      Object.entries(entries).forEach(([key, json]) => values.set(key, json)),
    removeMany: keys => keys.forEach(key => values.delete(key)),
    clear: () => values.clear(),
  };
  let callCount = 0;

  /** Returns one process's `storage`; `crashed` resolves when that process ends. */
  function openConnection() {
    const connection = { storage: {}, hasCrashed: false };
    connection.crashed = new Promise(resolve => {
      connection.crashProcess = () => {
        connection.hasCrashed = true;
        resolve();
        return waitForever();
      };
    });
    for (const [name, operation] of Object.entries(operations)) {
      connection.storage[name] = async argument => {
        await waitForMicrotasks(5);
        if (connection.hasCrashed) {
          return waitForever();
        }
        const fault = faults.get(callCount++);
        const result = !fault || fault.isApplied ? operation(argument) : null;
        if (fault?.kind === 'error') {
          throw new Error(`injected failure of ${name}`);
        }
        return fault ? connection.crashProcess() : result;
      };
    }
    return connection;
  }

  return {
    openConnection,
    getCallCount: () => callCount,
    /** Parses the stored chunks of a list without the app's loader. */
    readItems: listName =>
      [...values]
        .filter(([key]) => key.startsWith(`${listName}:`))
        .flatMap(([, json]) => JSON.parse(json)),
  };
}
