/** A gateway that records its calls and never emits. */
export const createFakePushGateway = () => ({
  register: jest.fn(async () => null),
  onMessage: jest.fn(() => () => {}),
});
