import { useEffect, useState } from 'react';
import { logFailure } from '../application/logFailure';
import useServices from './useServices';

const requestsByPackage = new Map();
const urisByPackage = new Map();

async function fetchIconUri(listener, packageName) {
  try {
    urisByPackage.set(packageName, await listener.getAppIcon(packageName));
  } catch (error) {
    logFailure('listener.getAppIcon', error);
  }
}

/** Forgets the URIs, which `listener.clearCaches` invalidates. */
export function clearAppIconUris() {
  requestsByPackage.clear();
  urisByPackage.clear();
}

/** Returns the URI of an app's icon, or `null` while there is none. */
export default function useAppIconUri(packageName) {
  const { listener } = useServices();
  const [, setLoadedPackage] = useState(null);
  const uri = urisByPackage.get(packageName);

  useEffect(() => {
    if (uri !== undefined) {
      return;
    }
    if (!requestsByPackage.has(packageName)) {
      requestsByPackage.set(packageName, fetchIconUri(listener, packageName));
    }
    requestsByPackage
      .get(packageName)
      .then(() => setLoadedPackage(packageName));
  }, [listener, packageName, uri]);

  return uri ?? null;
}
