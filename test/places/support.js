import { computeDestinationPoint } from 'geolib';
import { createSimulator } from '../../dev/simulator/createSimulator';
import { createRuntime } from '../../src/application/createRuntime';
import { createFakePushGateway } from '../fakes/pushGateway';
import { createFakeRestroomSource } from '../fakes/restroomSource';

export const CENTER = { lat: 52.52, lon: 13.405 };

export function movePoint(distanceM, bearing = 0, origin = CENTER) {
  const point = computeDestinationPoint(origin, distanceM, bearing);
  return { lat: point.latitude, lon: point.longitude };
}

export const createRestroom = (placeId, point) => ({
  placeId,
  name: null,
  ...point,
});

/** Starts the app on a simulated phone at `CENTER`. */
export async function startApp({ platform = 'ios', ...places } = {}) {
  const { simulator, createServices } = createSimulator({
    platform,
    snapshot: { location: CENTER },
  });
  async function startProcess() {
    const { store, services, ready } = createRuntime({
      ...createServices(),
      restroomSource: createFakeRestroomSource(places),
      pushGateway: createFakePushGateway(),
    });
    await ready;
    return { ...store, services, simulator, restartApp: startProcess };
  }
  return startProcess();
}

/** Keeps the failures that a test file injects out of Jest's output. */
export function silenceWarnings() {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());
}
