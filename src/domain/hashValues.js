import MurmurHash3 from 'imurmurhash';

/** Returns a base-36, 32-bit hash of `values`. Stored ids depend on it. */
export const hashValues = values =>
  MurmurHash3(values.join('\0')).result().toString(36);
