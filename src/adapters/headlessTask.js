import { createEmitter } from './createEmitter';

// HeadlessTaskDispatcher.kt starts this task once per event.
export const HEADLESS_TASK_NAME = 'AfterbellEvent';

const EVENT_TYPES = [
  'posted',
  'removed',
  'statusChanged',
  'dailyJob',
  'alarm',
  'tilePressed',
];

export const headlessEvents = Object.fromEntries(
  EVENT_TYPES.map(type => [type, createEmitter(type)]),
);

export const runHeadlessTask = ({ type, payload }) =>
  headlessEvents[type].emit(payload);
