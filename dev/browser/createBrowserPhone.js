import { isSameMinute } from 'date-fns/isSameMinute';
import { SECOND_MS } from '../../src/domain/durations';
import { createSimulator } from '../simulator/createSimulator';
import { getAppIcon } from './appIcons';
import { writeSnapshot } from './snapshotStorage';

// A burst of changes shares one render and one save per interval.
const PUBLISH_INTERVAL_MS = 120;

/**
 * Creates a simulator that follows real time and survives a reload, and a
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
