export const waitForSimulator = page =>
  page.waitForFunction(() => window.simulator !== undefined);

export function createSimulatorProxy(page) {
  const createMethod =
    name =>
    (...args) =>
      page.evaluate(call => window.simulator[call.name](...call.args), {
        name,
        args,
      });

  // A `then` method would make `await` treat the proxy as a promise.
  return new Proxy(
    {},
    { get: (_, name) => (name === 'then' ? undefined : createMethod(name)) },
  );
}
