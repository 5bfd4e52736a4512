import { backgroundJob } from './backgroundJob';
import { contacts } from './contacts';
import { listener } from './listener';
import { createLocalNotifications } from './localNotifications';

export const createAndroidServices = () => ({
  listener,
  contacts,
  backgroundJob,
  localNotifications: createLocalNotifications(),
});
