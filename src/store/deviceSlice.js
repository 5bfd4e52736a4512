import { createSlice, original } from '@reduxjs/toolkit';
import { contactsLoaded, postCaptured } from './sharedActions';

/** The latest results of device queries; null before the first. Never stored. */
const slice = createSlice({
  name: 'device',
  initialState: {
    accessStatus: null,
    permissions: { contacts: null, location: null, notifications: null },
    contacts: [],
    defaultSmsApp: null,
    installedApps: [],
    uninstalledPackages: [],
  },
  reducers: {
    accessStatusChanged(device, { payload: accessStatus }) {
      device.accessStatus = accessStatus;
    },
    permissionChanged(device, { payload: { name, status } }) {
      device.permissions[name] = status;
    },
    /** `{defaultSmsApp, installedApps, uninstalledPackages}` */
    installedAppsLoaded(device, { payload }) {
      Object.assign(device, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(contactsLoaded, (device, { payload: contacts }) => {
        // Immer does not traverse a frozen array.
        device.contacts = Object.freeze(contacts);
      })
      .addCase(postCaptured, (device, { payload: { post } }) => {
        const index = original(device).uninstalledPackages.indexOf(
          post.packageName,
        );
        if (index !== -1) {
          device.uninstalledPackages.splice(index, 1);
        }
      }),
});

export const { accessStatusChanged, permissionChanged, installedAppsLoaded } =
  slice.actions;
export default slice.reducer;
