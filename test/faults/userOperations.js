import { deleteAllData } from '../../src/application/deleteAllData';
import { setDigestEnabled } from '../../src/application/digest';
import { setFocusDuration, setFocusMode } from '../../src/application/focus';
import { deleteRecords } from '../../src/application/inbox';
import {
  deleteMeetUp,
  saveMeetUp,
} from '../../src/application/meetUp/changeMeetUps';
import {
  addPeople,
  removePerson,
  setRuleMode,
} from '../../src/application/rules';
import { undoDeletions } from '../../src/application/undo';
import { getAppId } from '../../src/domain/apps';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { getRowId } from '../../src/domain/getRowId';
import { getItems } from '../../src/store/chunkedList';
import { recordsMarked } from '../../src/store/notificationsSlice';
import { restroomsCached } from '../../src/store/restroomCacheSlice';
import {
  onboardingCompleted,
  retentionChanged,
} from '../../src/store/settingsSlice';
import { getSourceApp, pickItem } from './postOperations';

const PERSON = { displayName: 'Sender 0', phoneNumbers: [] };
const MEET_UP = {
  startsAt: 0,
  placeName: 'Park',
  lat: 60,
  lon: 25,
  friends: [],
  note: '',
};
// The extra 500 ms keep a post after the change from repeating a `postedAt`.
const CLOCK_CHANGES_MS = [2 * MINUTE_MS, HOUR_MS, 3 * DAY_MS, -HOUR_MS - 500];

/** Turns capture on at the first start, and again after Delete all data. */
export function completeSetup({ dispatch, getState }) {
  if (!getState().settings.hasCompletedOnboarding) {
    dispatch(onboardingCompleted());
    return dispatch(setFocusMode('collect_all'));
  }
}

/** Returns the records that share their `getGroupId` with the one at `index`. */
function pickRecords({ getState }, index, getGroupId) {
  const records = getItems(getState().notifications);
  return records.filter(
    record => getGroupId(record) === getGroupId(pickItem(records, index)),
  );
}

const subtractTexts = (texts, otherTexts) =>
  texts.filter(text => !otherTexts.includes(text));

const createDeletion = getGroupId => (scenario, index) => {
  const records = pickRecords(scenario, index, getGroupId);
  scenario.model.recordDeletion(scenario.getItemTexts(records));
  return records.length > 0 && scenario.dispatch(deleteRecords(records));
};

/** Each operation is `(scenario, index)`; the random `index` selects its input. */
export const USER_OPERATIONS = {
  setFocus: ({ dispatch }, index) =>
    dispatch(setFocusMode(pickItem(['collect_all', 'off', 'hide_all'], index))),
  setDuration: ({ dispatch }, index) =>
    dispatch(setFocusDuration(pickItem([null, 25], index))),
  pressTile: ({ simulator }) => simulator.pressTile(),
  setRule: ({ dispatch }, index) =>
    dispatch(
      setRuleMode(
        getSourceApp(index),
        pickItem(['collect', 'allow', 'follow'], index),
      ),
    ),
  changeAllowlist: ({ dispatch }, index) =>
    dispatch(pickItem([addPeople([PERSON]), removePerson(PERSON)], index)),
  setContacts: ({ simulator }, index) =>
    simulator.setContacts(pickItem([[], [PERSON]], index)),
  setDigest: ({ dispatch }, index) =>
    dispatch(setDigestEnabled(index % 2 === 0)),
  setRetention: ({ dispatch }, index) =>
    dispatch(retentionChanged(pickItem([2, 30], index))),
  advanceTime: ({ simulator }, index) =>
    simulator.advanceTime(pickItem(CLOCK_CHANGES_MS, index)),
  setListenerFault: ({ simulator }, index) =>
    simulator.setFault(
      pickItem(['cancel', 'listenerDisconnected'], index),
      index % 3 === 0,
    ),
  restartProcess: scenario => scenario.crashProcess(),
  markRecords(scenario, index) {
    const getGroupId = pickItem([getRowId, getAppId], index);
    const ids = pickRecords(scenario, index, getGroupId).map(({ id }) => id);
    return scenario.dispatch(recordsMarked({ ids, isRead: index % 3 > 0 }));
  },
  deleteRow: createDeletion(getRowId),
  clearApp: createDeletion(getAppId),
  saveMeetUp: ({ dispatch, createText }) =>
    dispatch(saveMeetUp({ ...MEET_UP, title: createText() })),
  async deleteMeetUp({ dispatch, getState, model }, index) {
    const meetUp = pickItem(getItems(getState().meetUps), index);
    if (meetUp) {
      // A failed save reverts the deletion.
      model.allowRemoval([meetUp.title]);
      await dispatch(deleteMeetUp(meetUp));
    }
  },
  cacheRestrooms: ({ dispatch }, index) =>
    dispatch(
      restroomsCached({
        centerLat: 60,
        centerLon: 25,
        fetchedAt: index,
        items: [],
      }),
    ),
  undoDeletions({ dispatch, getStateTexts, model }) {
    const previousTexts = getStateTexts();
    const result = dispatch(undoDeletions());
    model.recordUndo(subtractTexts(getStateTexts(), previousTexts));
    return result;
  },
  async deleteAllData({ dispatch, model, getCreatedTexts }) {
    model.recordClear(getCreatedTexts());
    await dispatch(deleteAllData());
  },
};
