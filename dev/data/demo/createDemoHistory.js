import { APPS, DAILY_APPS } from '../apps';
import { createDataset, createRecord } from '../datasetItems';
import { createDemoEvents } from './createDemoEvents';
import { createDemoMeetUps } from './createDemoMeetUps';
import { READ_CHAT_SCRIPT } from './readChatScript';
import { READ_NOTIFICATION_SCRIPT } from './readNotificationScript';
import { UNREAD_SCRIPT } from './unreadScript';

const RULE_MODES = new Map([
  [APPS.parcel, 'collect'],
  [APPS.calendar, 'allow'],
  [APPS.transit, 'allow'],
]);

/** Creates the month up to `now` of an invented student in Helsinki. */
export function createDemoHistory(now) {
  const createRecords = (script, isRead) =>
    script
      .flatMap(createFields => createFields(now))
      .map(fields => createRecord({ ...fields, isRead }));

  return {
    ...createDataset({
      apps: DAILY_APPS,
      ruleModes: RULE_MODES,
      records: [
        ...createRecords(
          [...READ_CHAT_SCRIPT, ...READ_NOTIFICATION_SCRIPT],
          true,
        ),
        ...createRecords(UNREAD_SCRIPT, false),
      ],
      events: createDemoEvents(RULE_MODES, now),
      now,
    }),
    meetUps: createDemoMeetUps(now),
  };
}
