import { getEffectiveFocus } from '../../domain/focus';

export const selectEffectiveFocus = (state, now) =>
  getEffectiveFocus(state.focus, now);
