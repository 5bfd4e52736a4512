import { createAction } from '@reduxjs/toolkit';

/** The result of `planCapture`, plus `rule`, `isRuleChanged`, `observedAt` and `now`. */
export const postCaptured = createAction('postCaptured');

/** `{recordCutoff, eventCutoff, now}` */
export const retentionApplied = createAction('retentionApplied');

/** `[{displayName, phoneNumbers}]` */
export const contactsLoaded = createAction('contactsLoaded');

export const allDataDeleted = createAction('allDataDeleted');
