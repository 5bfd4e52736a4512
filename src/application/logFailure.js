/**
 * Logs that `operation` failed. The error's message is omitted, because it can
 * quote a notification's content, as `JSON.parse` errors do.
 */
export function logFailure(operation, error) {
  console.warn(`${operation} failed with ${error?.code ?? error?.name}`);
}

/** Dispatches `thunk` and logs its failure instead of rejecting. */
export async function dispatchAndLogFailure(dispatch, operation, thunk) {
  try {
    await dispatch(thunk);
  } catch (error) {
    logFailure(operation, error);
  }
}
