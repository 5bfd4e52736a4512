import { createContext, useContext } from 'react';

export const PortalContext = createContext(null);

/** Returns `{setPortal, removePortal, closePortals}` of the `PortalHost`. */
export default function usePortals() {
  return useContext(PortalContext);
}
