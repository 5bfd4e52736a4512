import cyrb53 from 'cyrb53';

/** Returns a base-36, 53-bit hash of `values`. Stored ids depend on it. */
export const hashValues = values => cyrb53(values.join('\0')).toString(36);
