import { findActiveNotification } from './findActiveNotification';

/** Returns `postMail(fields)`, which gives each mail the lowest free id. */
export const createMailApp = (simulator, app) => fields => {
  const getKey = id => `0|${app.packageName}|mail-${id}`;
  let id = 1;
  while (findActiveNotification(simulator, getKey(id))) {
    id += 1;
  }
  return simulator.postNotification({
    ...app,
    key: getKey(id),
    category: 'email',
    ...fields,
  });
};
