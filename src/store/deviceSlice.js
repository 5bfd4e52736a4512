import { createAction } from '@reduxjs/toolkit';
import { createPlainReducer } from './createPlainReducer';
import { contactsLoaded, postCaptured } from './sharedActions';

// What the phone last reported; null until it answers. Never stored.
const INITIAL_DEVICE = {
  accessStatus: null,
  permissions: { contacts: null, location: null, notifications: null },
  contacts: [],
  defaultSmsApp: null,
  uninstalledPackages: [],
};

export const accessStatusChanged = createAction('device/accessStatusChanged');
/** `{name, status}` */
export const permissionChanged = createAction('device/permissionChanged');
/** `{defaultSmsApp, uninstalledPackages}` */
export const appsChecked = createAction('device/appsChecked');

export default createPlainReducer(() => INITIAL_DEVICE, {
  [accessStatusChanged.type]: (device, accessStatus) => ({
    ...device,
    accessStatus,
  }),

  [permissionChanged.type]: (device, { name, status }) => ({
    ...device,
    permissions: { ...device.permissions, [name]: status },
  }),

  [appsChecked.type]: (device, apps) => ({ ...device, ...apps }),

  [contactsLoaded.type]: (device, contacts) => ({ ...device, contacts }),

  [postCaptured.type]: (device, { post }) =>
    device.uninstalledPackages.includes(post.packageName)
      ? {
          ...device,
          uninstalledPackages: device.uninstalledPackages.filter(
            packageName => packageName !== post.packageName,
          ),
        }
      : device,
});
