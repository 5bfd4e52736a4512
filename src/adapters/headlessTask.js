import { createEmitter } from './createEmitter';

// HeadlessTaskDispatcher.kt starts this task once per event.
export const HEADLESS_TASK_NAME = 'AfterbellEvent';

export const headlessEvents = Object.fromEntries(
  ['posted', 'removed', 'statusChanged', 'dailyJob'].map(type => [
    type,
    createEmitter(type),
  ]),
);

export const runHeadlessTask = ({ type, payload }) =>
  headlessEvents[type].emit(payload);
