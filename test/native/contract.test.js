import { createPayload } from '../../dev/simulator/createPayload';
import { createSimulator } from '../../dev/simulator/createSimulator';
import { installNativeModules } from './support/nativeModules';
import {
  findMatches,
  MODULE_FILES,
  readKotlinConstant,
  readKotlinFile,
  readModuleMethods,
  readProjectFile,
} from './support/nativeSources';

const ADAPTER_ONLY_METHOD = /^(on[A-Z]|isAccessGranted$)/;

const sortNames = names => [...new Set(names)].sort();
const getMemberNames = value => value && sortNames(Object.keys(value));
const readMapKeys = source => sortNames(findMatches(source, /"(\w+)" to /g));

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

describe.each([
  ['adapter', () => loadDeviceServices().services],
  [
    'fake',
    () => {
      const { simulator, createServices } = createSimulator();
      simulator.setForeground(false);
      return createServices();
    },
  ],
])('with the app closed, the %s', (_, loadServices) => {
  const notification = { id: 'focus', title: 'On', body: 'Text', url: 'url' };

  it('runs a job', async () => {
    const { appState, backgroundJob } = loadServices();
    expect(appState.isForeground()).toBe(false);
    expect(await backgroundJob.runJob(async () => 'result')).toBe('result');
  });

  it('rejects a trigger in the past', async () => {
    const { scheduleDaily } = loadServices().localNotifications;
    await expect(scheduleDaily(notification, Date.now() - 1)).rejects.toThrow(
      /timestamp|firesAt/,
    );
  });

  it('rejects a timeout of 0', async () => {
    const { displayOngoing } = loadServices().localNotifications;
    const options = { action: { id: 'stop', label: 'Stop' }, timeoutMs: 0 };
    await expect(displayOngoing(notification, options)).rejects.toThrow(
      /timeout/,
    );
  });
});

describe.each(Object.entries(MODULE_FILES))(
  'the %s adapter',
  (serviceName, fileName) => {
    const methods = readModuleMethods(fileName);
    let adapter;
    let nativeModule;

    beforeAll(() => {
      const { nativeModules, services } = loadDeviceServices();
      adapter = services[serviceName];
      nativeModule = nativeModules[readKotlinConstant(fileName, 'NAME')];
    });

    it('has a Kotlin module that the package creates and describes', () => {
      const [, className] = fileName.split('/');
      const source = readKotlinFile('AfterbellPackage');
      expect(source).toContain(
        `${className}.NAME -> ${className}(reactContext)`,
      );
      expect(source).toContain(`(${className}.NAME, ${className}::class.java)`);
    });

    it('has the methods of the Kotlin module', () => {
      expect(
        getMemberNames(adapter).filter(name => !ADAPTER_ONLY_METHOD.test(name)),
      ).toEqual(sortNames(methods.map(method => method.name)));
    });

    // React Native throws if the argument count differs from the signature.
    it.each(methods)(
      'passes exactly the Kotlin parameters of $name',
      async ({ name, parameters }) => {
        const names = parameters.slice(0, -1).map(parameter => parameter.name);
        const args =
          name === 'setState'
            ? [Object.fromEntries(names.map(key => [key, key]))]
            : names;
        nativeModule[name].mockResolvedValueOnce('result');
        expect(parameters.at(-1).type).toBe('Promise');
        expect(await adapter[name](...args, 'surplus')).toBe('result');
        expect(nativeModule[name]).toHaveBeenLastCalledWith(...names);
      },
    );
  },
);

it.each([
  ['connected', true],
  ['disconnected', false],
  ['denied', false],
  ['unsupported', false],
])('maps status %s to isAccessGranted %s', async (status, expected) => {
  const { nativeModules, services } = loadDeviceServices();
  nativeModules.AfterbellListener.getAccessStatus.mockResolvedValue(status);
  expect(readKotlinFile('listener/ListenerAccess')).toContain(`"${status}"`);
  expect(await services.listener.isAccessGranted()).toBe(expected);
});

it('gives the Kotlin app and the fake app the same fields', async () => {
  const { listener } = createSimulator().createServices();
  const [installedApp] = await listener.getInstalledApps();
  const fields = readMapKeys(readKotlinFile('listener/InstalledApps'));
  expect(getMemberNames(installedApp)).toEqual(fields);
  expect(getMemberNames(await listener.getDefaultSmsApp())).toEqual(fields);
});

it('gives the Kotlin payload and the fake payload the same fields', () => {
  const [payloadFields, messageFields] = readKotlinFile(
    'listener/NotificationPayload',
  )
    .split('fun createMessagePayload')
    .map(readMapKeys);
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
  expect(readMapKeys(source)).toEqual(getMemberNames(await removal));
});

it('gives the Kotlin tile press and the fake tile press the same fields', async () => {
  const { simulator, createServices } = createSimulator();
  const { tile } = createServices();
  await tile.setState({ isActive: true, subtitle: 'On' });
  const press = new Promise(tile.onPress);
  await simulator.pressTile();
  expect(await press).toEqual({ isActive: true });
  expect(readMapKeys(readKotlinFile('tile/FocusTileService'))).toEqual([
    'isActive',
  ]);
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

it.each([
  ['alarm/AlarmReceiver', ['ALARM']],
  ['background/DailyJobService', ['DAILY_JOB']],
  ['listener/CaptureService', ['ALARM', 'POSTED', 'REMOVED', 'STATUS_CHANGED']],
  ['tile/FocusTileService', ['ALARM', 'TILE_PRESSED']],
])('dispatches from %s the events %j', (fileName, expectedEvents) => {
  const pattern = /dispatchEvent\(HeadlessEvent\.(\w+)/g;
  expect(sortNames(findMatches(readKotlinFile(fileName), pattern))).toEqual(
    expectedEvents,
  );
});

it('drops from a full queue only the events that a backfill replaces', () => {
  const source = readKotlinFile('background/HeadlessEvent');
  expect(findMatches(source, /"(\w+)", isDroppable = true/g)).toEqual([
    'posted',
    'removed',
  ]);
});
