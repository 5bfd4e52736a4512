import { createSlice, original } from '@reduxjs/toolkit';
import { INITIAL_ALLOWLIST } from '../domain/rules/allowlist';
import {
  mergePerson,
  resolveContactNames,
} from '../domain/rules/allowlistPeople';
import { contactsLoaded } from './sharedActions';

const slice = createSlice({
  name: 'allowlist',
  initialState: INITIAL_ALLOWLIST,
  reducers: {
    /** `name` is `allowsCodes` or `allowsReminders`. */
    allowlistSwitchChanged(allowlist, { payload: { name, isEnabled } }) {
      allowlist[name] = isEnabled;
    },
    personAdded(allowlist, { payload: person }) {
      allowlist.people = mergePerson(original(allowlist).people, person);
    },
    personRemoved(allowlist, { payload: displayName }) {
      allowlist.people = allowlist.people.filter(
        person => person.displayName !== displayName,
      );
    },
    wordsAdded(allowlist, { payload: words }) {
      allowlist.words = Array.from(new Set([...allowlist.words, ...words]));
    },
    wordRemoved(allowlist, { payload: removedWord }) {
      allowlist.words = allowlist.words.filter(word => word !== removedWord);
    },
  },
  extraReducers: builder =>
    builder.addCase(contactsLoaded, (allowlist, { payload: contacts }) => {
      original(allowlist).people.forEach((person, index) => {
        allowlist.people[index] = resolveContactNames(person, contacts);
      });
    }),
});

export const {
  allowlistSwitchChanged,
  personAdded,
  personRemoved,
  wordsAdded,
  wordRemoved,
} = slice.actions;
export default slice.reducer;
