import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import DateTimeField from '../../src/adapters/DateTimeField';
import area from '../../src/assets/area.json';
import restrooms from '../../src/assets/restrooms.json';
import { createFakeRestroomSource } from '../fakes/restroomSource';
import { pressTestId, renderApp, waitForTransition } from './support/renderApp';

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

// Each entry has the test ids that open the screen, and a function that opens the overlay.
const OVERLAYS = [
  ["Home's end time sheet", ['tab-home'], () => pressTestId('focus-until')],
  ["an app's menu", ['tab-inbox'], () => pressButton('Actions for Test App')],
  [
    "a row's menu",
    ['tab-inbox'],
    () => fireEvent(screen.getByText('Lease'), 'longPress'),
  ],
  ["Reports' rule sheet", ['open-reports'], () => pressTestId('report-app')],
  ['the restroom sheet', ['tab-restrooms'], () => pressTestId('restroom-row')],
  [
    'the deletion dialog',
    ['open-settings'],
    () => pressButton('Delete all data'),
  ],
  [
    'the contact picker',
    ['open-rules', 'open-allowlist'],
    () => pressButton('Pick from contacts'),
  ],
];

const getOverlays = () =>
  screen.container.queryAll(({ props }) => props.role === 'dialog');

afterEach(() => jest.restoreAllMocks());

describe.each(OVERLAYS)('%s', (_, screenTestIds, openOverlay) => {
  let app;
  let screenTitle;

  beforeEach(async () => {
    app = await renderApp({
      wrapServices: services => ({
        ...services,
        DateTimeField,
        MapView: () => null,
        restroomSource: createFakeRestroomSource({ area, restrooms }),
      }),
    });
    for (const testId of screenTestIds) {
      await pressTestId(testId);
    }
    [screenTitle] = screen.getAllByRole('heading');
    await openOverlay();
    await waitFor(() => expect(getOverlays()).toHaveLength(1));
  });

  it('closes on Back, which stays on the screen', async () => {
    await app.pressBack();
    await waitFor(() => expect(getOverlays()).toHaveLength(0));
    expect(screen.getAllByRole('heading')[0].children).toEqual(
      screenTitle.children,
    );
  });

  it('closes when a link opens the Inbox', async () => {
    await act(() => app.simulator.openLink('afterbell://inbox'));
    expect(getOverlays()).toHaveLength(0);
    await waitForTransition();
    expect(screen.getByText('Draft attached')).toBeOnTheScreen();
  });
});

// actions-sheet adds a Back listener on each layout of its root, and removes
// only the last one, after sliding out. They must all return false.
it('navigates on Back after a sheet unmounted without sliding out', async () => {
  const app = await renderApp();
  await pressTestId('open-reports');
  await pressTestId('report-app');
  BackHandler.addEventListener.mockClear();
  await fireEvent(getOverlays()[0].children[0], 'layout');
  expect(BackHandler.addEventListener).toHaveBeenCalledTimes(1);

  await pressButton('Done');
  await app.pressBack();
  await waitFor(() => expect(screen.queryByTestId('report-app')).toBeNull());
  expect(screen.getByTestId('focus-card')).toBeOnTheScreen();
});
