// The app has no push vendor: there is no token and no message arrives.
export const pushGateway = {
  register: async () => null,
  onMessage: () => () => {},
};
