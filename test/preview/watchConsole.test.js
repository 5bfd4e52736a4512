import { EventEmitter } from 'node:events';
import { watchConsole } from '../e2e/support/watchConsole';

test('reports unexpected output and expected warnings that never came', () => {
  const page = new EventEmitter();
  const { expectWarning, getViolations } = watchConsole(page);
  const emitMessage = (type, text) =>
    page.emit('console', { type: () => type, text: () => text });

  expectWarning('commit failed');
  expectWarning(/^cancel/);
  emitMessage('log', 'connected');
  emitMessage('warning', 'commit failed with SIMULATED_FAULT');
  emitMessage('warning', 'deprecated prop');
  emitMessage('error', 'commit failed');
  page.emit('pageerror', { message: 'x is undefined' });

  expect(getViolations()).toEqual([
    'unexpected warning: deprecated prop',
    'unexpected error: commit failed',
    'unexpected page error: x is undefined',
    'missing warning: /^cancel/',
  ]);
});
