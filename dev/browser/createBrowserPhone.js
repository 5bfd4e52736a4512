import { isSameMinute } from 'date-fns/isSameMinute';
import { SECOND_MS } from '../../src/domain/durations';
import { createSimulator } from '../simulator/createSimulator';
import { getAppIcon } from './appIcons';
import { writeSnapshot } from './snapshotStorage';

// Throttles the panel's render and the snapshot's write.
const PUBLISH_INTERVAL_MS = 120;

/**
 * Creates a simulator on the real clock whose snapshot is persisted, and a
 * `phoneStore` of its state for `useSyncExternalStore`.
 */
export function createBrowserPhone(options) {
  const { simulator, createServices } = createSimulator({
    ...options,
    getAppIcon,
    hasPermissionPrompt: true,
    onChange: schedulePublish,
  });
  const subscribers = new Set();
  let state = simulator.getPhoneState();
  let publishTimer = null;
  let nextPublishTime = 0;

  function publishState() {
    publishTimer = null;
    nextPublishTime = performance.now() + PUBLISH_INTERVAL_MS;
    state = simulator.getPhoneState();
    subscribers.forEach(subscriber => subscriber());
    writeSnapshot(simulator.getSnapshot());
  }

  function schedulePublish() {
    publishTimer ??= setTimeout(
      publishState,
      nextPublishTime - performance.now(),
    );
  }

  window.addEventListener('pagehide', () => {
    if (publishTimer !== null) {
      writeSnapshot(simulator.getSnapshot());
    }
  });

  setInterval(() => {
    simulator.runDueTasks();
    if (!isSameMinute(state.time, simulator.getTime())) {
      schedulePublish();
    }
  }, SECOND_MS);

  const phoneStore = {
    getState: () => state,
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
  };
  return { simulator, createServices, phoneStore };
}
