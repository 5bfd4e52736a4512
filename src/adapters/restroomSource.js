import { createRestroomSource } from '../application/places/createRestroomSource';

// Dynamic imports keep the assets out of start-up and the headless task.
export const restroomSource = createRestroomSource({
  loadRestrooms: async () => (await import('../assets/restrooms.json')).default,
  loadLandmarks: async () => (await import('../assets/landmarks.json')).default,
});
