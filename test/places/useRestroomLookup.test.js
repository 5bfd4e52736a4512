import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/hooks/useServices';
import useRestroomLookup from '../../src/screens/restrooms/useRestroomLookup';
import { recordWarnings } from '../support/recordWarnings';
import { CENTER, movePoint, startPlacesApp } from './support';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: effect => require('react').useEffect(effect, [effect]),
}));

recordWarnings();
afterEach(() => jest.useRealTimers());

async function renderLookup(behavior) {
  const app = await startPlacesApp();
  const setBehavior = changes =>
    Object.assign(app.runtime.services.restroomSource.behavior, changes);
  jest.useFakeTimers();
  setBehavior(behavior);
  const hook = await renderHook(useRestroomLookup, {
    initialProps: CENTER,
    wrapper: ({ children }) => (
      <Provider store={app.runtime.store}>
        <ServicesContext value={app.runtime.services}>
          {children}
        </ServicesContext>
      </Provider>
    ),
  });
  setBehavior({ delayMs: 0, shouldFail: false });
  return { app, ...hook };
}

it.each([
  ['result', { delayMs: 5000 }],
  ['failure', { delayMs: 5000, shouldFail: true }],
  ['timeout', { delayMs: 9000 }],
])('an earlier %s never replaces a later result', async (_, behavior) => {
  const { app, result, rerender } = await renderLookup(behavior);
  const laterPlace = movePoint(5000);
  await rerender(laterPlace);
  await act(() => jest.advanceTimersByTimeAsync(10000));

  expect(result.current).toMatchObject({ point: laterPlace, isLoading: false });
  expect(app.getState().restroomCache.centerLat).toBe(laterPlace.lat);
});

it('recovers from a timeout on retry', async () => {
  const { result } = await renderLookup({ delayMs: 60000 });
  await act(() => jest.advanceTimersByTimeAsync(8000));
  expect(result.current.failure).toBe('timeout');

  await act(() => result.current.startLookup());
  expect(result.current.failure).toBeUndefined();
  expect(result.current.point).toEqual(CENTER);
});
