import { combineReducers } from '@reduxjs/toolkit';
import allowlist from './allowlistSlice';
import deferredRecords from './deferredRecordsSlice';
import device from './deviceSlice';
import events from './eventsSlice';
import focus from './focusSlice';
import meetUps from './meetUpsSlice';
import metadata from './metadataSlice';
import notifications from './notificationsSlice';
import quarantine from './quarantineSlice';
import restroomCache from './restroomCacheSlice';
import rules from './rulesSlice';
import settings from './settingsSlice';
import { allDataDeleted } from './sharedActions';
import snackbar from './snackbarSlice';
import storageStatus from './storageStatusSlice';

const reduceSlices = combineReducers({
  allowlist,
  deferredRecords,
  device,
  events,
  focus,
  meetUps,
  metadata,
  notifications,
  quarantine,
  restroomCache,
  rules,
  settings,
  snackbar,
  storageStatus,
});

export default function rootReducer(state, action) {
  const keptState =
    action.type === allDataDeleted.type
      ? { device: state.device, storageStatus: state.storageStatus }
      : state;
  return reduceSlices(keptState, action);
}
