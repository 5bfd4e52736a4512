import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { OSMTransform } from 'osm-pbf-parser-node';
import osmtogeojson from 'osmtogeojson';

const OSM_ID = /^(node|way|relation)\/-?\d+$/;

/** Returns every `[lon, lat]` position of a GeoJSON geometry. */
function getPositions(geometry) {
  const flattenPositions = value =>
    value.every(Array.isArray) ? value.flatMap(flattenPositions) : [value];
  return (
    geometry?.geometries?.flatMap(getPositions) ??
    flattenPositions(geometry?.coordinates ?? [])
  );
}

const isWithin = (value, limit) =>
  typeof value === 'number' && Math.abs(value) <= limit;

function assertPosition([lon, lat]) {
  if (!isWithin(lon, 180) || !isWithin(lat, 90)) {
    const position = JSON.stringify([lon, lat]);
    throw new Error(
      `a position must be [longitude, latitude] in degrees, received ${position}`,
    );
  }
}

export const normalizeLine = text =>
  text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

function createFeature(osmId, tags, geometry) {
  const positions = getPositions(geometry);
  positions.forEach(assertPosition);
  const tagEntries = Object.entries(tags)
    .map(([key, value]) => [key, normalizeLine(`${value ?? ''}`)])
    .filter(([, value]) => value !== '');
  return {
    id: osmId ?? `at/${positions[0]}`,
    tags: Object.fromEntries(tagEntries),
    geometry,
    positions,
  };
}

// osmtogeojson would read a null coordinate as 0, and ignore an unknown type.
function assertElement(element) {
  const { lat, lon } = element.center ?? element;
  if (lat === undefined) {
    return;
  }
  assertPosition([lon, lat]);
  const osmId = `${element.type}/${element.id}`;
  if (!OSM_ID.test(osmId)) {
    throw new Error(
      `an element must be a node, way or relation with a numeric id, received "${osmId}"`,
    );
  }
}

function convertElements(elements) {
  elements.forEach(assertElement);
  const geometries = new Map(
    osmtogeojson({ elements }).features.map(({ id, geometry }) => [
      id,
      geometry,
    ]),
  );
  return elements
    .filter(element => element.tags)
    .map(({ type, id, tags }) =>
      createFeature(`${type}/${id}`, tags, geometries.get(`${type}/${id}`)),
    );
}

const convertGeoJsonFeature = ({ id, properties, geometry }) =>
  createFeature(
    [id, properties?.['@id'], properties?.id].find(value => OSM_ID.test(value)),
    properties?.tags ?? properties ?? {},
    geometry,
  );

async function parsePbf(bytes) {
  let blocks;
  try {
    blocks = await new OSMTransform().end(bytes).toArray();
  } catch (error) {
    throw new Error(`the PBF data is truncated or corrupt (${error.message})`);
  }
  return convertElements(
    blocks.flat().map(({ refs, ...element }) => ({ ...element, nodes: refs })),
  );
}

function parseJson(bytes) {
  const data = JSON.parse(
    new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  );
  // Overpass reports a timeout in `remark`, beside a partial result.
  if (/error/.test(data?.remark)) {
    throw new Error(`the Overpass result is incomplete (${data.remark})`);
  }
  if (Array.isArray(data?.elements)) {
    return convertElements(data.elements);
  }
  if (Array.isArray(data?.features)) {
    return data.features.map(convertGeoJsonFeature);
  }
  throw new Error(
    'expected an "elements" array (Overpass JSON) or a "features" array (GeoJSON)',
  );
}

const PARSERS = { '.pbf': parsePbf, '.json': parseJson, '.geojson': parseJson };

/** Reads an OpenStreetMap export as `{id, tags, geometry, positions}` objects. */
export async function readFeatures(path) {
  try {
    const bytes = await readFile(path);
    const parseBytes = PARSERS[extname(path).toLowerCase()];
    if (!parseBytes) {
      throw new Error('the extension must be .osm.pbf, .json or .geojson');
    }
    if (bytes.length === 0) {
      throw new Error('the file is empty');
    }
    return await parseBytes(bytes);
  } catch (cause) {
    throw new Error(`Cannot read ${path}: ${normalizeLine(cause.message)}`, {
      cause,
    });
  }
}
