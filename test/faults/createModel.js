const addAll = (set, values) => values.forEach(value => set.add(value));
const deleteAll = (set, values) => values.forEach(value => set.delete(value));

/**
 * The oracle. Every generated text is unique, so it identifies its item.
 * `readStoredTexts()` returns those in storage, once per copy.
 */
export function createModel(readStoredTexts) {
  const required = new Set();
  const removable = new Set();
  const deleted = new Set();
  const forbidden = new Set();
  const uncommittedUndos = new Set();
  const violations = [];
  let isClearing = false;

  // Only the user and retention add to these sets.
  const mayBeAbsent = text =>
    [removable, deleted, uncommittedUndos].some(set => set.has(text));

  return {
    violations,

    /** Retention, or a deletion that can fail, may remove `texts`. */
    allowRemoval: texts => addAll(removable, texts),

    recordDeletion: texts => addAll(isClearing ? removable : deleted, texts),

    /** Delete all data can fail, and erases the events that identify reposts. */
    recordClear(texts) {
      isClearing = true;
      addAll(removable, texts);
      [deleted, forbidden].forEach(set => set.clear());
    },

    /** `texts` are in the store again, and required after the next commit. */
    recordUndo(texts) {
      [deleted, forbidden].forEach(set => deleteAll(set, texts));
      addAll(uncommittedUndos, texts);
    },

    /** A deletion or an Undo that was not committed may not have been stored. */
    recordRestart() {
      [deleted, uncommittedUndos].forEach(set => {
        addAll(removable, set);
        set.clear();
      });
    },

    /** A post with `texts` left the status bar outside Hide All. */
    recordCancel(texts) {
      const stored = readStoredTexts();
      for (const text of texts) {
        if (stored.includes(text)) {
          required.add(text);
        } else if (!mayBeAbsent(text)) {
          violations.push(`${text} was cancelled without being stored`);
        }
      }
    },

    /** `stateTexts` were in the store when a commit succeeded. */
    recordCommit(stateTexts) {
      const stored = readStoredTexts().sort();
      if (stored.join() !== [...stateTexts].sort().join()) {
        violations.push(`storage has ${stored}, state has ${stateTexts}`);
      }
      stored
        .filter((text, index) => text === stored[index + 1])
        .forEach(text => violations.push(`${text} is stored twice`));
      addAll(required, stateTexts);
      addAll(forbidden, deleted);
      uncommittedUndos.clear();
    },

    /** Call when every operation of a step has ended. */
    checkStorage() {
      isClearing = false;
      const stored = new Set(readStoredTexts());
      for (const text of required) {
        if (!stored.has(text) && !mayBeAbsent(text)) {
          violations.push(`${text} was lost`);
        }
      }
      for (const text of forbidden) {
        if (stored.has(text)) {
          violations.push(`${text} is stored again after its deletion`);
        }
      }
    },
  };
}
