const MIN_INTERRUPTIONS_PER_DAY = 5;

/** What an app mostly sends is measured over this many days, in any period. */
export const KIND_WINDOW_DAYS = 30;

const isMinority = (partCount, totalCount) => 2 * partCount < totalCount;

/**
 * Returns the Follow focus app of a report's `apps` that interrupted most, or
 * undefined. An app that mostly sends messages, sign-in codes or reminders is
 * excluded. `recentApps` are the apps of a report of `KIND_WINDOW_DAYS`.
 */
export function findSuggestedApp(
  apps,
  { dayCount, recentApps, uninstalledPackages },
) {
  const isDeferrable = app => {
    const recentApp = recentApps.find(({ appId }) => appId === app.appId);
    return (
      isMinority(app.timeSensitiveInterruptionCount, app.interruptionCount) &&
      isMinority(recentApp.timeSensitiveCount, recentApp.count)
    );
  };
  return apps
    .filter(
      app =>
        app.mode === 'follow' &&
        app.interruptionCount >= MIN_INTERRUPTIONS_PER_DAY * dayCount &&
        (app.isWorkProfile || !uninstalledPackages.includes(app.packageName)) &&
        isDeferrable(app),
    )
    .sort((a, b) => b.interruptionCount - a.interruptionCount)[0];
}
