import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'allowlist',
  // A person is `{displayName, phoneNumbers}`.
  initialState: { people: [], words: [] },
  reducers: {
    /** A person with the same name gains the new numbers. */
    personAdded({ people }, { payload: { displayName, phoneNumbers } }) {
      const stored = people.find(person => person.displayName === displayName);
      if (stored) {
        stored.phoneNumbers = Array.from(
          new Set([...stored.phoneNumbers, ...phoneNumbers]),
        );
      } else {
        people.push({ displayName, phoneNumbers });
      }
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
});

export const { personAdded, personRemoved, wordsAdded, wordRemoved } =
  slice.actions;
export default slice.reducer;
