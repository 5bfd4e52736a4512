const SNAPSHOT_KEY = 'afterbell-simulator';

/** Returns the simulated phone's saved state, or `null` on the first visit. */
export const readSnapshot = () =>
  JSON.parse(localStorage.getItem(SNAPSHOT_KEY));

export const writeSnapshot = snapshot =>
  localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
