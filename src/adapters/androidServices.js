import { alarm } from './alarm';
import { backgroundJob } from './backgroundJob';
import { contacts } from './contacts';
import { listener } from './listener';
import { createLocalNotifications } from './localNotifications';
import { tile } from './tile';

export const createAndroidServices = () => ({
  listener,
  contacts,
  backgroundJob,
  alarm,
  tile,
  localNotifications: createLocalNotifications(),
});
