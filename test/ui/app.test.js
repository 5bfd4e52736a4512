import { act, fireEvent, screen } from '@testing-library/react-native';
import { MAX_RECORD_COUNT } from '../../src/domain/limits';
import { pressTestId, renderApp } from './support/renderApp';

jest.mock('../../src/domain/limits', () => ({
  ...jest.requireActual('../../src/domain/limits'),
  MAX_RECORD_COUNT: 3,
}));

afterEach(() => jest.restoreAllMocks());

it('offers both swipes of a row as accessibility actions', async () => {
  const app = await renderApp();
  await pressTestId('tab-inbox');
  const row = screen.getByHintText('Opens Test App');
  const performAction = actionName =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });

  await performAction('toggleRead');
  expect(app.getRecords()).toMatchObject([{ isRead: true }]);
  await performAction('deleteRow');
  expect(app.getRecords()).toEqual([]);
});

it('offers no grant on a phone without notification access', async () => {
  await renderApp({
    wrapServices: services => ({
      ...services,
      listener: {
        ...services.listener,
        getAccessStatus: async () => 'unsupported',
      },
    }),
  });
  expect(screen.getByTestId('regrant-card')).toHaveTextContent(
    /cannot collect/,
  );
  expect(screen.queryByText('Grant access')).toBeNull();
  await pressTestId('open-settings');
  expect(screen.getByTestId('permission-access')).toHaveTextContent(
    /Not available on this phone$/,
  );
});

it('says on Home when the inbox is full', async () => {
  const app = await renderApp();
  for (let count = 1; count < MAX_RECORD_COUNT; count += 1) {
    expect(screen.queryByText('Your inbox is full')).toBeNull();
    await act(() => app.post({ text: `Text ${count}` }));
  }
  expect(screen.getByText('Your inbox is full')).toBeOnTheScreen();
});

it.each([
  ['tab-home', '2 today'],
  ['tab-inbox', 'Second'],
  ['open-reports', '2 collected'],
])(
  'renders nothing in the background after %s, and updates on return',
  async (testId, expectedText) => {
    const app = await renderApp();
    await pressTestId(testId);
    await act(() => app.simulator.setForeground(false));
    app.onRender.mockClear();

    await act(() => app.post({ text: 'Second' }));
    expect(app.onRender).not.toHaveBeenCalled();
    await act(() => app.simulator.setForeground(true));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('keeps collecting after a render error, and recovers on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getVersion = jest.fn(() => {
    throw new Error('version is unavailable');
  });
  const app = await renderApp();
  Object.defineProperty(app.runtime.services.appInfo, 'version', {
    get: getVersion,
  });
  await pressTestId('open-settings');
  expect(screen.getByTestId('render-error')).toBeOnTheScreen();

  await act(() => app.post({ text: 'Second' }));
  expect(app.getTexts()).toEqual(['Draft attached', 'Second']);
  getVersion.mockReturnValue('3.2.1');
  await fireEvent.press(screen.getByText('Retry'));
  expect(screen.getByText(/Afterbell 3\.2\.1/)).toBeOnTheScreen();
});

it("shows hours in the phone's 12-hour format", async () => {
  const app = await renderApp();
  await act(() => app.simulator.set24Hour(false));
  await pressTestId('open-reports');
  expect(screen.getByTestId('report-hour')).toHaveTextContent(
    '2:00 PM to 3:00 PM · 1',
  );
});
