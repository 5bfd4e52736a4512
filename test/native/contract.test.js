import { createPayload } from '../../dev/simulator/createPayload';
import { createSimulator } from '../../dev/simulator/createSimulator';
import { installNativeModules } from './support/nativeModules';
import {
  findMatches,
  readKotlinFile,
  readListenerMethods,
  readProjectFile,
} from './support/nativeSources';

const ADAPTER_ONLY_METHODS = [
  'isAccessGranted',
  'onPosted',
  'onRemoved',
  'onStatusChanged',
];

const sortNames = names => [...new Set(names)].sort();
const getMemberNames = value => value && sortNames(Object.keys(value));

function loadDeviceServices(platform = 'android') {
  const nativeModules = installNativeModules(platform);
  const { createServices } = require('../../src/adapters/createServices');
  return { nativeModules, services: createServices() };
}

it.each(['android', 'ios'])(
  'gives each %s adapter the members of its fake',
  platform => {
    const { services } = loadDeviceServices(platform);
    const { storage, ...fakes } = createSimulator({
      platform,
    }).createServices();
    const describeServices = source =>
      Object.keys(fakes).map(name => [name, getMemberNames(source[name])]);
    expect(describeServices(services)).toEqual(describeServices(fakes));
    expect(getMemberNames(services.storage)).toEqual(
      expect.arrayContaining(getMemberNames(storage)),
    );
  },
);

it('gives the listener adapter the methods of the Kotlin module', () => {
  const kotlinNames = readListenerMethods().map(method => method.name);
  expect(getMemberNames(loadDeviceServices().services.listener)).toEqual(
    sortNames([...kotlinNames, ...ADAPTER_ONLY_METHODS]),
  );
});

describe('listener calls', () => {
  let listener;
  let nativeListener;

  beforeAll(() => {
    const { nativeModules, services } = loadDeviceServices();
    listener = services.listener;
    nativeListener = nativeModules.AfterbellListener;
  });

  // React Native throws if the argument count differs from the signature.
  it.each(readListenerMethods())(
    'passes exactly the Kotlin parameters of $name',
    async ({ name, parameters }) => {
      const args = parameters.slice(0, -1).map(parameter => parameter.name);
      nativeListener[name].mockResolvedValueOnce('result');
      expect(parameters.at(-1).type).toBe('Promise');
      expect(await listener[name](...args, 'surplus')).toBe('result');
      expect(nativeListener[name]).toHaveBeenLastCalledWith(...args);
    },
  );

  it.each([
    ['connected', true],
    ['disconnected', false],
    ['denied', false],
    ['unsupported', false],
  ])('maps status %s to isAccessGranted %s', async (status, expected) => {
    nativeListener.getAccessStatus.mockResolvedValueOnce(status);
    expect(readKotlinFile('listener/ListenerAccess')).toContain(`"${status}"`);
    expect(await listener.isAccessGranted()).toBe(expected);
  });
});

it('gives the Kotlin payload and the fake payload the same fields', () => {
  const [payloadFields, messageFields] = readKotlinFile(
    'listener/NotificationPayload',
  )
    .split('fun createMessagePayload')
    .map(source => sortNames(findMatches(source, /"(\w+)" to /g)));
  const fakePayload = createPayload({ messages: [{}] }, 1);
  expect(payloadFields).toEqual(getMemberNames(fakePayload));
  expect(messageFields).toEqual(getMemberNames(fakePayload.messages[0]));
});

it('gives the Kotlin removal and the fake removal the same fields', async () => {
  const { simulator, createServices } = createSimulator();
  const { listener } = createServices();
  await simulator.setAccessGranted(true);
  const removal = new Promise(listener.onRemoved);
  const { key, postedAt } = await simulator.postNotification();
  await listener.cancel(key, postedAt);
  const source = readKotlinFile('listener/CaptureService');
  expect(sortNames(findMatches(source, /"(\w+)" to /g))).toEqual(
    getMemberNames(await removal),
  );
});

it('returns the same results from the Kotlin and the fake', () => {
  const kotlinSource =
    readKotlinFile('listener/NotificationCanceller') +
    readKotlinFile('listener/SourceLauncher');
  const fakeReturns = findMatches(
    readProjectFile('dev/fakes/listener.js'),
    /return (.*'.*);/g,
  ).join();
  expect(sortNames(findMatches(kotlinSource, /return "(\w+)"/g))).toEqual(
    sortNames(findMatches(fakeReturns, /'(\w+)'/g)),
  );
});

it('handles exactly the event types that Kotlin dispatches', () => {
  const { headlessEvents } = require('../../src/adapters/headlessTask');
  const source = readKotlinFile('background/HeadlessEvent');
  expect(getMemberNames(headlessEvents)).toEqual(
    sortNames(findMatches(source, /\("(\w+)"/g)),
  );
});
