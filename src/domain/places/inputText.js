import { foldQuery } from '../textSearch';

/** Whether `text` has only whitespace and invisible characters. */
export const isBlank = text => foldQuery(text) === '';

export const normalizeLine = text =>
  text.normalize().replace(/\s+/g, ' ').trim();
