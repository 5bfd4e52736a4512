/**
 * Tracks what must be true of storage. Every posted text and Meet Up title is
 * unique, so it identifies its item.
 */
export function createModel(readStoredTexts) {
  const required = new Set();
  const removable = new Set();
  const discarded = new Set();
  const deleted = new Set();
  const forbidden = new Set();
  const violations = [];

  return {
    violations,

    /** An update, retention or a deletion may remove `texts` from storage. */
    allowRemoval: texts => texts.forEach(text => removable.add(text)),
    allowHiding: texts => texts.forEach(text => discarded.add(text)),

    recordDeletion(texts) {
      for (const text of texts) {
        [deleted, discarded].forEach(set => set.add(text));
      }
    },

    recordUndo(texts) {
      for (const text of texts) {
        [deleted, forbidden, required].forEach(set => set.delete(text));
      }
    },

    /** A deletion that was not committed may or may not have been stored. */
    recordRestart() {
      deleted.forEach(text => removable.add(text));
      deleted.clear();
    },

    recordCancel(texts) {
      const stored = readStoredTexts();
      for (const text of texts) {
        if (stored.has(text)) {
          required.add(text);
        } else if (!removable.has(text) && !discarded.has(text)) {
          violations.push(`${text} was cancelled without being stored`);
        }
      }
    },

    /** `stateTexts` were in the store when a commit succeeded. */
    recordCommit(stateTexts) {
      const stored = readStoredTexts();
      if (
        stored.size !== stateTexts.length ||
        !stateTexts.every(text => stored.has(text))
      ) {
        violations.push(`storage has ${[...stored]}, state has ${stateTexts}`);
      }
      stateTexts.forEach(text => required.add(text));
      deleted.forEach(text => forbidden.add(text));
    },

    checkStorage() {
      const stored = readStoredTexts();
      for (const text of required) {
        if (!stored.has(text) && !removable.has(text) && !deleted.has(text)) {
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
