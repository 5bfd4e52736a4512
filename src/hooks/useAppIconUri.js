import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { logFailure } from '../application/logFailure';
import { memoizeByReference } from '../domain/memoizeByReference';
import useServices from './useServices';

// Keyed by `listIdentity`, which changes when `deleteAllData` removes the icon files.
const getIconCache = memoizeByReference(() => new Map());
const selectIconCache = state => getIconCache(state.notifications.listIdentity);

function requestIcon(listener, packageName) {
  const entry = { uri: null };
  entry.request = listener.getAppIcon(packageName).then(
    uri => (entry.uri = uri),
    error => logFailure('getAppIcon', error),
  );
  return entry;
}

/** Returns the URI of an app's icon, or `null` while there is none. */
export default function useAppIconUri(packageName) {
  const { listener } = useServices();
  const cache = useSelector(selectIconCache);
  const [, setLoadedUri] = useState(null);
  const uri = cache.get(packageName)?.uri ?? null;

  useEffect(() => {
    if (!cache.has(packageName)) {
      cache.set(packageName, requestIcon(listener, packageName));
    }
    if (uri === null) {
      cache.get(packageName).request.then(setLoadedUri);
    }
  }, [cache, listener, packageName, uri]);

  return uri;
}
