export const DEFAULT_LOCATION = { lat: 60.1716, lon: 24.9443 };

export const LOCATION_PRESETS = {
  'Helsinki, Rautatientori': DEFAULT_LOCATION,
  'Helsinki, Esplanadi': { lat: 60.1675, lon: 24.9477 },
  'Helsinki, Kaisaniemi': { lat: 60.1752, lon: 24.9455 },
  'London, outside the map': { lat: 51.5136, lon: -0.1321 },
  'Berlin, outside the map': { lat: 52.5201, lon: 13.4049 },
};
