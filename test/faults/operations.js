import fc from 'fast-check';
import { deleteAllData } from '../../src/application/deleteAllData';
import { setDigestEnabled } from '../../src/application/digest';
import { setFocusDuration, setFocusMode } from '../../src/application/focus';
import { clearApp, deleteRow, openRow } from '../../src/application/inbox';
import {
  deleteMeetUp,
  saveMeetUp,
} from '../../src/application/meetUp/changeMeetUps';
import { setRuleMode } from '../../src/application/rules';
import { undoLastAction } from '../../src/application/undoLastAction';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { personAdded, personRemoved } from '../../src/store/allowlistSlice';
import { selectMeetUps } from '../../src/store/meetUpsSlice';
import { allRowsRead } from '../../src/store/notificationsSlice';
import { restroomsCached } from '../../src/store/restroomCacheSlice';
import { selectInboxGroups } from '../../src/store/selectors/inbox';
import { retentionChanged } from '../../src/store/settingsSlice';

const PERSON = { displayName: 'Sender 0', phoneNumbers: [] };
const MEET_UP = {
  startsAt: 0,
  placeName: 'Park',
  lat: 60,
  lon: 25,
  friends: [],
  note: '',
};

const pickItem = (items, index) => items[index % items.length];
const getSource = index => ({
  packageName: `example.app${index % 2}`,
  appLabel: 'App',
});
const getRows = state => selectInboxGroups(state).flatMap(group => group.rows);
const getRowTexts = rows =>
  rows.flatMap(row => row.records).map(({ text }) => text);

/** Each operation is `(scenario, index)`; the random `index` selects its input. */
const CAPTURE_OPERATIONS = {
  postNew: (scenario, index) =>
    scenario.postPayload({
      ...getSource(index),
      groupKey: 'g',
      text: scenario.createText(),
    }),
  postUpdate: (scenario, index) =>
    scenario.postPayload({
      ...getSource(index),
      key: `status-${index % 2}`,
      text: scenario.createText(),
    }),
  postMessage(scenario, index) {
    const key = `chat-${index % 2}`;
    const history =
      scenario.payloads.findLast(payload => payload.key === key)?.messages ??
      [];
    const message = {
      text: scenario.createText(),
      senderName: `Sender ${index % 2}`,
    };
    return scenario.postPayload({
      ...getSource(index),
      key,
      messages: [...history.slice(-2), message],
    });
  },
  postDuplicate(scenario, index) {
    const fields = {
      ...getSource(index),
      key: `sms-${index % 2}`,
      category: 'msg',
      text: scenario.createText(),
    };
    return Promise.all([fields, fields].map(scenario.postPayload));
  },
};

const USER_OPERATIONS = {
  postSummary: ({ simulator }) =>
    simulator.postNotification({ key: 'summary', groupKey: 'g', flags: 512 }),
  setFocus: ({ dispatch }, index) =>
    dispatch(setFocusMode(pickItem(['collect_all', 'off', 'hide_all'], index))),
  setDuration: ({ dispatch }, index) =>
    dispatch(setFocusDuration(pickItem([null, 25], index))),
  setRule: ({ dispatch }, index) =>
    dispatch(
      setRuleMode(
        getSource(index),
        pickItem(['collect', 'allow', 'follow'], index),
      ),
    ),
  changeAllowlist: ({ dispatch }, index) =>
    dispatch(
      pickItem([personAdded(PERSON), personRemoved(PERSON.displayName)], index),
    ),
  setContacts: ({ simulator }, index) =>
    simulator.setContacts(pickItem([[], [PERSON]], index)),
  setDigest: ({ dispatch }, index) =>
    dispatch(setDigestEnabled(index % 2 === 0)),
  setRetention: ({ dispatch }, index) =>
    dispatch(retentionChanged(pickItem([2, 30], index))),
  advanceTime: ({ simulator }, index) =>
    simulator.advanceTime(
      pickItem([2 * MINUTE_MS, HOUR_MS, 3 * DAY_MS, -HOUR_MS], index),
    ),
  setListenerFault: ({ simulator }, index) =>
    simulator.setFault(
      pickItem(['cancel', 'listenerDisconnected'], index),
      index % 3 === 0,
    ),
  restartProcess: scenario => scenario.crashProcess(),
  markAllRead: ({ dispatch }) => dispatch(allRowsRead()),
  openRow({ dispatch, getState }, index) {
    const row = pickItem(getRows(getState()), index);
    return row && dispatch(openRow(row));
  },
  deleteRow(scenario, index) {
    const row = pickItem(getRows(scenario.getState()), index);
    return (
      row && scenario.dispatchDeletion(deleteRow(row.key), getRowTexts([row]))
    );
  },
  clearApp(scenario, index) {
    const group = pickItem(selectInboxGroups(scenario.getState()), index);
    return (
      group &&
      scenario.dispatchDeletion(
        clearApp(group.packageName),
        getRowTexts(group.rows),
      )
    );
  },
  saveMeetUp: ({ dispatch, createText }) =>
    dispatch(saveMeetUp({ ...MEET_UP, title: createText() })),
  async deleteMeetUp({ dispatch, getState, model }, index) {
    const meetUp = pickItem(selectMeetUps(getState()), index);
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
  undoDeletion({ dispatch, getState, model }) {
    const items = [getState().snackbar?.undoAction?.payload ?? []].flat();
    model.recordUndo(items.map(item => item.text ?? item.title));
    return dispatch(undoLastAction());
  },
  deleteAllData({ dispatch, model, getCreatedTexts }) {
    // It can fail, and it erases the events that identify reposted messages.
    model.allowRemoval(getCreatedTexts());
    model.recordUndo(getCreatedTexts());
    return dispatch(deleteAllData());
  },
};

export const OPERATIONS = { ...CAPTURE_OPERATIONS, ...USER_OPERATIONS };

const operationArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(CAPTURE_OPERATIONS)),
    fc.constantFrom(...Object.keys(USER_OPERATIONS)),
  ),
  index: fc.nat(11),
  microtaskCount: fc.nat(25),
});

/** A list of steps. The operations of one step overlap. */
export const createStepsArbitrary = stepCount =>
  fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 3 }), {
    maxLength: stepCount,
    size: 'max',
  });
