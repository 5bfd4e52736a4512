import { createContext, useContext } from 'react';

export const PhoneContext = createContext(null);

/**
 * Returns `simulator`, `runtime`, `scriptedPosts` and the fields of
 * `simulator.getPhoneState()`.
 */
export default function usePhone() {
  return useContext(PhoneContext);
}
