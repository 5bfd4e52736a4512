import { useEffect } from 'react';
import { logFailure } from '../application/logFailure';
import useOpenTab from '../hooks/useOpenTab';
import useServices from '../hooks/useServices';

const TABS_BY_URL = new Map([
  ['afterbell://home', 'Home'],
  ['afterbell://inbox', 'Inbox'],
]);

/**
 * Opens the tab that a link or a tapped notification names, once `isReady`.
 * Links are ignored during onboarding.
 */
export default function useDeepLinks(
  navigationRef,
  isReady,
  hasReadLaunchUrlRef,
) {
  const { linking, listener, localNotifications } = useServices();
  const openTab = useOpenTab(navigationRef);

  useEffect(() => {
    if (!isReady || listener === null) {
      return undefined;
    }
    const openUrl = url => {
      const screen = TABS_BY_URL.get(url);
      if (screen && navigationRef.getRootState().routeNames.includes('Tabs')) {
        openTab(screen);
      }
    };
    if (!hasReadLaunchUrlRef.current) {
      hasReadLaunchUrlRef.current = true;
      for (const source of [linking, localNotifications]) {
        source
          .getInitialUrl()
          .then(openUrl, error => logFailure('getInitialUrl', error));
      }
    }
    const unsubscribers = [
      linking.onUrl(openUrl),
      localNotifications.onOpened(openUrl),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [
    hasReadLaunchUrlRef,
    isReady,
    linking,
    listener,
    localNotifications,
    navigationRef,
    openTab,
  ]);
}
