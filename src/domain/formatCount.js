/** Formats a non-negative integer with thousands separators. */
export const formatNumber = value =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

/** `formatCount(2, 'word')` is "2 words". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;
