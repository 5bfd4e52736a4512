import { formatCount } from '../formatCount';

/** Returns the singular noun that the screens use for `records`. */
export const getRecordNoun = records =>
  records.every(record => record.isMessage) ? 'message' : 'notification';

/** Returns "2 messages" or "1 notification". */
export const formatRecordCount = records =>
  formatCount(records.length, getRecordNoun(records));
