import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { startApp } from '../support/startApp';

export const encodeValues = values =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );

export async function createStorageWith(values) {
  const storage = createMemoryStorage();
  await storage.setMany(encodeValues(values));
  return storage;
}

export const startWithValues = async values =>
  startApp({ storage: await createStorageWith(values), focusMode: null });
