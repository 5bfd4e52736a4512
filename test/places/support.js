import { computeDestinationPoint } from 'geolib';
import { createFakeRestroomSource } from '../fakes/restroomSource';
import { startApp } from '../support/startApp';

export const CENTER = { lat: 52.52, lon: 13.405 };

/** About 3 km in each direction from `CENTER`. */
export const AREA = {
  name: 'central Berlin',
  center: { name: 'Town Hall', ...CENTER },
  bounds: [{ south: 52.493, west: 13.36, north: 52.547, east: 13.45 }],
  localities: ['Berlin'],
};

export function movePoint(distanceM, bearing = 0, origin = CENTER) {
  const point = computeDestinationPoint(origin, distanceM, bearing);
  return { lat: point.latitude, lon: point.longitude };
}

export const createRestroom = (placeId, point) => ({
  placeId,
  name: null,
  ...point,
});

/** Starts the app at `CENTER`, with `{restrooms, landmarks}` as its data. */
export async function startPlacesApp(places = {}) {
  const app = await startApp({
    focusMode: null,
    wrapServices: services => ({
      ...services,
      restroomSource: createFakeRestroomSource({ area: AREA, ...places }),
    }),
  });
  await app.simulator.setLocation(CENTER);
  return app;
}
