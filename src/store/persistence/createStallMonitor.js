import { SECOND_MS } from '../../domain/durations';

const STALL_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Returns `monitorWrite(write)`, which calls `onStall` if `write()` is pending
 * for `STALL_TIMEOUT_MS` in the foreground. Calls must not overlap.
 */
export function createStallMonitor(appState, onStall) {
  let isPending = false;
  let timeoutId = null;

  function startTimeout() {
    if (isPending && appState.isForeground()) {
      timeoutId ??= setTimeout(onStall, STALL_TIMEOUT_MS);
    }
  }
  appState.onForeground(startTimeout);

  return async write => {
    isPending = true;
    startTimeout();
    try {
      return await write();
    } finally {
      clearTimeout(timeoutId);
      timeoutId = null;
      isPending = false;
    }
  };
}
