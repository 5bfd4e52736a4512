import { configureStore } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { createPersistence } from './persistence/createPersistence';
import { createStorageEngine } from './persistence/createStorageEngine';
import { FORMAT_VERSION, STORED_SLICE_NAMES } from './persistence/format';
import rootReducer from './rootReducer';

/** Thunks receive `dependencies`, plus `persistence`, as their third argument. */
export function createStore(dependencies, onStorageFailure) {
  const engine = createStorageEngine(dependencies.storage);
  const extraArgument = { ...dependencies };
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'root',
        version: FORMAT_VERSION,
        storage: engine,
        whitelist: STORED_SLICE_NAMES,
        serialize: false,
        deserialize: false,
        timeout: 0,
      },
      rootReducer,
    ),
    // The development checks traverse the whole history on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  const persistence = createPersistence(
    store,
    engine,
    dependencies.appState,
    onStorageFailure,
  );
  extraArgument.persistence = persistence;
  return { store, persistence };
}
