const ANY = /./;

// [tag, values, prominence, kind]. The first match applies, and `kind` defaults
// to the tag's value. A higher `prominence` ranks first in search, and names
// points at a greater distance.
const RULES = [
  ['building', /^train_station$/, 8],
  ['railway', /^(station|halt)$/, 4, 'station'],
  ['amenity', /^(bus_station|ferry_terminal|marketplace)$/, 4],
  ['place', /^square$/, 5],
  ['leisure', /^(park|stadium)$/, 6],
  ['shop', /^(mall|department_store)$/, 5],
  ['tourism', /^(museum|attraction|zoo|theme_park)$/, 4],
  ['amenity', /^(theatre|cinema|library|place_of_worship)$/, 3],
  ['amenity', /^(university|college|hospital|arts_centre)$/, 3],
  ['amenity', /^townhall$/, 3, 'town hall'],
  ['natural', /^(beach|peak)$/, 3],
  ['place', /^(city|town|village|suburb|quarter|neighbourhood)$/, 0.1],
  ['tourism', /^(hotel|hostel|viewpoint)$/, 2],
  ['railway', /^(tram_stop|subway_entrance)$/, 1],
  ['highway', /^bus_stop$/, 1],
  ['amenity', /^toilets$/, 0.1, 'restroom'],
  ['amenity', /^(?!atm$|bicycle_rental$|vending_machine$|recycling$)/, 1],
  ['tourism', ANY, 1],
  ['historic', ANY, 1, 'historic site'],
  ['leisure', ANY, 1],
  ['shop', ANY, 1, 'shop'],
  ['building', ANY, 1, 'building'],
  ['highway', ANY, 0.1, 'street'],
];

/** Returns the `{kind, prominence}` of a named place, or null to omit it. */
export function classifyLandmark(tags) {
  const rule = RULES.find(([tag, values]) => tags[tag]?.match(values));
  if (!rule) {
    return null;
  }
  const [tag, , prominence, kind = tags[tag].split(';')[0]] = rule;
  return {
    kind: kind.charAt(0).toUpperCase() + kind.slice(1).replaceAll('_', ' '),
    prominence,
  };
}
