import { createMemoryStorage } from '../../dev/fakes/memoryStorage';

/** Memory storage whose `setMany` is a mock; `pauseWrites` returns `resumeWrites`. */
export function createPausableStorage() {
  const storage = createMemoryStorage();
  let resumed = null;
  return {
    ...storage,
    setMany: jest.fn(async entries => {
      await resumed;
      await storage.setMany(entries);
    }),
    pauseWrites() {
      let resumeWrites;
      resumed = new Promise(resolve => {
        resumeWrites = resolve;
      });
      return resumeWrites;
    },
  };
}
