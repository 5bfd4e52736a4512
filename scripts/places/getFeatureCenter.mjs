import { getCenterOfBounds } from 'geolib';

/**
 * Returns the centre of a feature's bounding box. A street uses its middle
 * vertex, since the centre of a bent street's box lies off the street.
 */
export function getFeatureCenter({ tags, geometry, positions }) {
  const isStreet = tags.highway && geometry.type === 'LineString';
  const { latitude, longitude } = getCenterOfBounds(
    isStreet ? [positions[Math.floor(positions.length / 2)]] : positions,
  );
  return { lat: latitude, lon: longitude };
}
