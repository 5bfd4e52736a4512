/**
 * Builds a reducer from `{[actionType]: (state, payload) => state}`. Unlike
 * `createSlice`, it does not pass the state through Immer, whose proxies and
 * deep freezing cost time in proportion to a list's size. Small slices use
 * `createSlice`.
 */
export const createPlainReducer =
  (createInitialState, handlers) =>
  (state = createInitialState(), { type, payload }) =>
    handlers[type] ? handlers[type](state, payload) : state;
