import { formatAppLabel, getAppId } from '../apps';
import { buildSearchableText, parseQuery } from '../textSearch';

/**
 * Sorts `apps` by the count of their package in `reportApps`, highest first.
 * The sort is stable, so the two profiles of a package stay adjacent.
 */
export function sortAppsByCount(apps, reportApps) {
  const counts = new Map();
  const getCount = app => counts.get(app.packageName) ?? 0;
  reportApps.forEach(app =>
    counts.set(app.packageName, getCount(app) + app.count),
  );
  return [...apps].sort((a, b) => getCount(b) - getCount(a));
}

/**
 * Returns the `apps` whose label has every word of `query`, sorted by label.
 * Of several matches with one app id, the last is kept.
 */
export function searchApps(apps, query) {
  const words = parseQuery(query);
  const matchesById = new Map();
  for (const app of apps) {
    const label = buildSearchableText(formatAppLabel(app));
    if (words.every(word => label.includes(word))) {
      matchesById.set(getAppId(app), { app, label });
    }
  }
  return Array.from(matchesById.values())
    .sort((a, b) => (a.label < b.label ? -1 : Number(a.label > b.label)))
    .map(({ app }) => app);
}
