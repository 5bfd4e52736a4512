import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import useSearchQuery from '../../src/screens/inbox/useSearchQuery';
import { createArray, createRecord } from '../support/createItems';
import { startApp } from '../support/startApp';

async function renderSearchQuery(initialProps) {
  const notifications = createArray(50, createRecord);
  const { runtime } = await startApp({ dataset: { notifications } });
  jest.useFakeTimers();
  // Each record takes 1 ms to index.
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => time++);
  const wrapper = props => <Provider store={runtime.store} {...props} />;
  return renderHook(useSearchQuery, { initialProps, wrapper });
}

const runTimers = () => act(() => jest.runAllTimers());

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('applies the latest text when the warm-up has ended', async () => {
  const { result, rerender } = await renderSearchQuery('Glo');
  await act(() => jest.runOnlyPendingTimers());
  await rerender('Gloves bag');
  expect(result.current.search.words).toEqual([]);

  await runTimers();
  expect(result.current.search.words).toEqual(['gloves', 'bag']);
});

it('applies the first keystroke at once after an earlier warm-up', async () => {
  const { result, rerender } = await renderSearchQuery('');
  await act(() => result.current.startWarmUp());
  await runTimers();

  await rerender('G');
  expect(result.current.search.words).toEqual(['g']);
});
