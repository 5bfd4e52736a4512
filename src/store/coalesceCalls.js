const ignoreError = () => {};

/**
 * Wraps `task` so that one run is in flight and at most one is queued. A call
 * returns the result of a run that starts after the call.
 */
export function coalesceCalls(task) {
  let previousRun = Promise.resolve();
  let queuedRun = null;
  return () => {
    if (queuedRun === null) {
      queuedRun = previousRun.then(() => {
        queuedRun = null;
        return task();
      });
      previousRun = queuedRun.catch(ignoreError);
    }
    return queuedRun;
  };
}
