import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { BackHandler, Platform } from 'react-native';
import App from '../../../src/App';
import { flushPromises, startApp } from '../../support/startApp';

const TRANSITION_MS = 250;

// Jest resolves `.ios.js` files, in which the Android picker is unimplemented.
jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(() => null, { Item: () => null }),
}));

/** Returns `pressBack()`, which calls the handlers newest first, as Android does. */
function mockBackHandler() {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  return () => act(() => [...handlers].reverse().some(handler => handler()));
}

/**
 * Renders the Android app with React Native's own components and one collected
 * row. `options` go to `startApp`; `app.onRender` is called for every commit.
 */
export async function renderApp(options) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const app = await startApp(options);
  app.pressBack = mockBackHandler();
  app.onRender = jest.fn();
  await app.post({ title: 'Lease', text: 'Draft attached' });
  await render(
    <Profiler id="app" onRender={app.onRender}>
      <App runtime={app.runtime} />
    </Profiler>,
  );
  await act(flushPromises);
  return app;
}

export const waitForTransition = () =>
  act(() => new Promise(resolve => setTimeout(resolve, TRANSITION_MS)));

/** Presses the first match, and waits for the navigator's transition timers. */
export async function pressTestId(testId) {
  await fireEvent.press((await screen.findAllByTestId(testId))[0]);
  await waitForTransition();
}
