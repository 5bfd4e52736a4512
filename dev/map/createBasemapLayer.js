import L from 'leaflet';
import { memoizeByReference } from '../../src/domain/memoizeByReference';
import basemap from './basemap.json';

export const MAP_COLORS = {
  dark: {
    ground: '#131c31',
    parks: '#15392f',
    water: '#12305a',
    buildings: '#222f4a',
    railways: '#34425e',
    streets: '#3a4966',
    mainStreets: '#465777',
  },
  light: {
    ground: '#e9eef5',
    parks: '#c5e6cf',
    water: '#b7d7f5',
    buildings: '#d3dce8',
    railways: '#b4c0d0',
    streets: '#ffffff',
    mainStreets: '#ffffff',
  },
};

const LINE_WIDTHS = { railways: 1, streets: 3, mainStreets: 4 };

/** Decodes the integer deltas that scripts/generateBasemap.mjs writes. */
function decodePath(deltas) {
  const points = [];
  let [lat, lon] = basemap.origin;
  for (let index = 0; index < deltas.length; index += 2) {
    lat += deltas[index];
    lon += deltas[index + 1];
    points.push([lat / basemap.unitsPerDegree, lon / basemap.unitsPerDegree]);
  }
  return points;
}

function createShape(paths, color, weight = 0) {
  const options = { color, weight, interactive: false, smoothFactor: 0.5 };
  return weight
    ? L.polyline(paths, options)
    : L.polygon(paths, { ...options, fillOpacity: 1 });
}

const computeBounds = memoizeByReference(layers =>
  L.latLngBounds(Object.values(layers).flat(2).flatMap(decodePath)),
);

export const getBasemapBounds = () => computeBounds(basemap.layers);

export const createBasemapLayer = colors =>
  L.layerGroup([
    L.rectangle(getBasemapBounds(), {
      color: colors.ground,
      fillOpacity: 1,
      interactive: false,
    }),
    ...Object.entries(basemap.layers).flatMap(([name, shapes]) =>
      shapes.map(paths =>
        createShape(paths.map(decodePath), colors[name], LINE_WIDTHS[name]),
      ),
    ),
  ]);
