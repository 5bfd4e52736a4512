export const isString = value => typeof value === 'string';
export const isNumber = Number.isFinite;
export const isOptionalNumber = value => value === null || isNumber(value);
export const isListOf = (value, isItem) =>
  Array.isArray(value) && value.every(isItem);
