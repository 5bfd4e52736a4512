import { permissionChanged } from '../store/deviceSlice';
import { contactsLoaded } from '../store/sharedActions';
import { logFailure } from './logFailure';

const MIN_PROMPT_DURATION_MS = 800;

const selectPermission = (state, name) => state.device.permissions[name];

/** Updates each record's `senderKind`. A failed read changes no record. */
const loadContacts =
  () =>
  async (dispatch, getState, { contacts, contactReads }) => {
    const readId = ++contactReads.latestId;
    try {
      const isGranted = selectPermission(getState(), 'contacts') === 'granted';
      const addressBook = isGranted ? await contacts.getContacts() : [];
      if (readId === contactReads.latestId) {
        dispatch(contactsLoaded(addressBook));
      }
    } catch (error) {
      logFailure('getContacts', error);
    }
  };

const applyPermission = (name, status) => async dispatch => {
  dispatch(permissionChanged({ name, status }));
  if (name === 'contacts') {
    await dispatch(loadContacts());
  }
  return status;
};

/** Resolves to the permission's status, without a prompt. */
export const refreshPermission =
  name =>
  async (dispatch, getState, { permissions }) => {
    const status = await permissions.getStatus(name);
    // Android reports a blocked permission as denied, except from a request.
    const isStillBlocked =
      status === 'denied' && selectPermission(getState(), name) === 'blocked';
    return dispatch(applyPermission(name, isStillBlocked ? 'blocked' : status));
  };

/** Requests the permission `name`, and resolves to its status. */
export const requestPermission =
  name =>
  async (dispatch, getState, { permissions }) =>
    dispatch(applyPermission(name, await permissions.request(name)));

/**
 * Requests the permission `name`, and opens system settings if no prompt was
 * shown. Android reports both a suppressed prompt and a second refusal as
 * `blocked`, so the request's duration distinguishes them.
 */
export const requestPermissionOrOpenSettings =
  name =>
  async (dispatch, getState, { clock, permissions }) => {
    const wasBlocked = selectPermission(getState(), name) === 'blocked';
    const requestedAt = clock.getTime();
    const status = await permissions.request(name);
    const wasPrompted =
      !wasBlocked && clock.getTime() - requestedAt >= MIN_PROMPT_DURATION_MS;
    if (status === 'blocked' && !wasPrompted) {
      await permissions.openSettings();
    }
    return dispatch(applyPermission(name, status));
  };
