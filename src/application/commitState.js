/** Resolves to whether the current state is stored. Also retries a failed save. */
export const commitState =
  () =>
  (dispatch, getState, { persistence }) =>
    persistence.commit();
