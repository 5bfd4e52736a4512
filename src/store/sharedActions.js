import { createAction } from '@reduxjs/toolkit';

/** `CaptureChanges`, plus `post`, `isBackfill`, `observedAt` and `now`. */
export const postCaptured = createAction('postCaptured');

/** `{recordCutoff, eventCutoff, now}` */
export const retentionApplied = createAction('retentionApplied');

/** `{clockJumpedAt, maxRecordCutoff, now}` */
export const retentionSkipped = createAction('retentionSkipped');

/** `[{displayName, phoneNumbers}]` */
export const contactsLoaded = createAction('contactsLoaded');

export const allDataDeleted = createAction('allDataDeleted');
