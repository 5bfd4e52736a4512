import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import App from '../../src/App';
import { MAX_RECORD_COUNT } from '../../src/domain/limits';
import { onboardingCompleted } from '../../src/store/settingsSlice';
import { flushPromises, startApp } from '../support/startApp';

jest.mock('../../src/domain/limits', () => ({
  ...jest.requireActual('../../src/domain/limits'),
  MAX_RECORD_COUNT: 3,
}));

/** Renders the app with React Native's own components and one collected row. */
async function renderApp({
  initialUrl = null,
  accessStatus = 'connected',
} = {}) {
  const app = await startApp({
    wrapServices: services => ({
      ...services,
      linking: { ...services.linking, getInitialUrl: async () => initialUrl },
      listener: {
        ...services.listener,
        getAccessStatus: async () => accessStatus,
      },
    }),
  });
  await app.dispatch(onboardingCompleted());
  await app.post({ title: 'Lease', text: 'Draft attached' });
  await render(<App runtime={app.runtime} />);
  await act(flushPromises);
  return app;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});
afterEach(() => jest.restoreAllMocks());

it('offers both swipes of a row as accessibility actions', async () => {
  const app = await renderApp({ initialUrl: 'afterbell://inbox' });
  const row = screen.getByRole('button', { name: /Lease/ });
  const performAction = actionName =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });

  await performAction('toggleRead');
  expect(app.getRecords()).toMatchObject([{ isRead: true }]);
  await performAction('deleteRow');
  expect(app.getRecords()).toEqual([]);
});

it("closes a sheet first on Android's Back", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ initialUrl: 'afterbell://inbox' });

  await fireEvent.press(screen.getByLabelText('Actions for Test App'));
  expect(screen.getByText('Clear app')).toBeOnTheScreen();
  expect(screen.queryByText('Lease')).toBeNull();

  // Android calls the newest handler first, and stops if it returns true.
  const [, handleBack] = addEventListener.mock.lastCall;
  await act(() => expect(handleBack()).toBe(true));
  expect(screen.queryByText('Clear app')).toBeNull();
  expect(screen.getByText('Lease')).toBeOnTheScreen();
});

it('offers no grant on a phone without notification access', async () => {
  await renderApp({ accessStatus: 'unsupported' });
  expect(screen.getByTestId('regrant-card')).toHaveTextContent(
    /cannot collect/,
  );
  expect(screen.queryByText('Grant access')).toBeNull();
});

it('says on Home when the inbox is full', async () => {
  const app = await renderApp();
  for (let count = 1; count < MAX_RECORD_COUNT; count += 1) {
    expect(screen.queryByText('Your inbox is full')).toBeNull();
    await act(() => app.post({ text: `Text ${count}` }));
  }
  expect(screen.getByText('Your inbox is full')).toBeOnTheScreen();
});
