export { changeFocusMode } from './changeFocus';
export { INITIAL_FOCUS } from './focusState';
