import { createRestroomSource } from '../application/places/createRestroomSource';
import area from '../assets/area.json';

// Dynamic imports keep the two lists out of start-up and the headless task.
export const restroomSource = createRestroomSource({
  area,
  loadRestrooms: async () => (await import('../assets/restrooms.json')).default,
  loadLandmarks: async () => (await import('../assets/landmarks.json')).default,
});
