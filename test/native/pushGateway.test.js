import { pushGateway } from '../../src/adapters/pushGateway';
import { createFakePushGateway } from '../fakes/pushGateway';

afterEach(() => jest.useRealTimers());

it.each([
  ['adapter', pushGateway],
  ['fake', createFakePushGateway()],
])('the %s registers without a token and never emits', async (_, gateway) => {
  jest.useFakeTimers();
  const handleMessage = jest.fn();

  const unsubscribe = gateway.onMessage(handleMessage);
  const token = await gateway.register();
  await jest.runAllTimersAsync();

  expect(token).toBeNull();
  expect(handleMessage).not.toHaveBeenCalled();
  expect(unsubscribe).not.toThrow();
});
