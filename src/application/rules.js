import {
  isSamePerson,
  resolveContactNames,
} from '../domain/rules/allowlistPeople';
import {
  allowlistSwitchChanged,
  personAdded,
  personRemoved,
  wordRemoved,
  wordsAdded,
} from '../store/allowlistSlice';
import { ruleChanged } from '../store/rulesSlice';
import { backfillNotifications } from './capture/backfillNotifications';
import { commitState } from './commitState';
import { requestPermission } from './permissions';

/**
 * Dispatches and stores `actions`. With `canCollectMore`, also applies them to
 * the notifications in the status bar. Never rejects.
 */
const applyChanges =
  (actions, { canCollectMore }) =>
  async dispatch => {
    actions.forEach(action => dispatch(action));
    await dispatch(commitState());
    if (canCollectMore) {
      await dispatch(backfillNotifications());
    }
  };

export const setRuleMode =
  ({ packageName, appLabel, isWorkProfile }, mode) =>
  (dispatch, getState, { clock }) => {
    const app = { packageName, appLabel, isWorkProfile };
    const action = ruleChanged({ app, mode, now: clock.getTime() });
    return dispatch(
      applyChanges([action], { canCollectMore: mode !== 'allow' }),
    );
  };

/** `name` is `allowsCodes` or `allowsReminders`. */
export const setAllowlistSwitch = (name, isEnabled) =>
  applyChanges([allowlistSwitchChanged({ name, isEnabled })], {
    canCollectMore: !isEnabled,
  });

/** @param {import('../domain/rules/allowlistPeople').Person[]} people */
export const addPeople = people => (dispatch, getState) => {
  const { contacts } = getState().device;
  const actions = people.map(person =>
    personAdded(resolveContactNames(person, contacts)),
  );
  return dispatch(applyChanges(actions, { canCollectMore: false }));
};

/** `person` is an allowlist entry, a contact or a result of `getRecordPerson`. */
export const removePerson = person => (dispatch, getState) => {
  const actions = getState()
    .allowlist.people.filter(listed => isSamePerson(listed, person))
    .map(listed => personRemoved(listed.displayName));
  return dispatch(applyChanges(actions, { canCollectMore: true }));
};

export const requestContactsIfDenied = () => async (dispatch, getState) => {
  if (getState().device.permissions.contacts === 'denied') {
    await dispatch(requestPermission('contacts'));
  }
};

export const addWords = words =>
  applyChanges([wordsAdded(words)], { canCollectMore: false });

export const removeWord = word =>
  applyChanges([wordRemoved(word)], { canCollectMore: true });
