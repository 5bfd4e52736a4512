/** Calls `onChange(state)` after each action that changes a selector's result. */
export function observeStore(store, selectors, onChange) {
  const values = selectors.map(select => select(store.getState()));
  store.subscribe(() => {
    const state = store.getState();
    let isChanged = false;
    for (let index = 0; index < selectors.length; index += 1) {
      const value = selectors[index](state);
      isChanged ||= value !== values[index];
      values[index] = value;
    }
    if (isChanged) {
      onChange(state);
    }
  });
}
