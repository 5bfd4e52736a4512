import { installNativeModules } from './support/nativeModules';

let nativeModules;
let services;

function loadServices(platform) {
  nativeModules = installNativeModules(platform);
  services = require('../../src/adapters/createServices').createServices();
}

beforeEach(() => loadServices('android'));

describe('permissions', () => {
  it.each([
    ['granted', 'granted', 'granted'],
    ['blocked', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
    ['unavailable', 'unavailable', 'blocked'],
  ])(
    'combines fine location %s and coarse location %s to %s',
    async (fineStatus, coarseStatus, expected) => {
      nativeModules.RNPermissions.request.mockImplementation(async name =>
        name.endsWith('ACCESS_FINE_LOCATION') ? fineStatus : coarseStatus,
      );
      expect(await services.permissions.request('location')).toBe(expected);
    },
  );

  it('checks location while in use on iOS, with no prompt', async () => {
    loadServices('ios');
    const { check, request } = nativeModules.RNPermissions;
    await services.permissions.getStatus('location');
    expect(check.mock.calls).toEqual([['ios.permission.LOCATION_WHEN_IN_USE']]);
    expect(request).not.toHaveBeenCalled();
  });

  it('checks and requests the notification permission', async () => {
    const { RNPermissions } = nativeModules;
    RNPermissions.checkNotifications.mockResolvedValue({ status: 'denied' });
    RNPermissions.requestNotifications.mockResolvedValue({ status: 'blocked' });
    expect(await services.permissions.getStatus('notifications')).toBe(
      'denied',
    );
    expect(await services.permissions.request('notifications')).toBe('blocked');
  });
});

describe('contacts', () => {
  it('keeps only names and numbers', async () => {
    nativeModules.RCTContacts.getAllWithoutPhotos.mockResolvedValue([
      { displayName: 'Noor Haddad', phoneNumbers: [], company: 'Teamroom' },
      { displayName: null, phoneNumbers: [{ label: 'home', number: '0401' }] },
    ]);
    expect(await services.contacts.getContacts()).toEqual([
      { displayName: 'Noor Haddad', phoneNumbers: [] },
      { displayName: '', phoneNumbers: ['0401'] },
    ]);
  });

  it('rejects without a native read when the permission is denied', async () => {
    nativeModules.RNPermissions.check.mockResolvedValue('denied');
    await expect(services.contacts.getContacts()).rejects.toThrow('denied');
    expect(
      nativeModules.RCTContacts.getAllWithoutPhotos,
    ).not.toHaveBeenCalled();
  });
});

describe('location', () => {
  it('resolves to the coordinates of a request with a timeout', async () => {
    const position = services.location.getCurrentPosition();
    const [options, reportPosition] =
      nativeModules.RNFusedLocation.getCurrentPosition.mock.lastCall;
    reportPosition({ coords: { latitude: 60.17, longitude: 24.94 } });
    expect(await position).toEqual({ lat: 60.17, lon: 24.94 });
    expect(options).toMatchObject({
      accuracy: { ios: 'hundredMeters' },
      timeout: 20000,
      maximumAge: 30000,
    });
  });

  it('requests the position without the location settings dialog', () => {
    services.location.getCurrentPosition();
    const [options] =
      nativeModules.RNFusedLocation.getCurrentPosition.mock.lastCall;
    expect(options).toMatchObject({
      showLocationDialog: false,
      forceRequestLocation: true,
    });
  });

  it('rejects without a fix', async () => {
    nativeModules.RNFusedLocation.getCurrentPosition.mockImplementation(
      (options, reportPosition, reportError) =>
        reportError({ code: 3, message: 'Timed out' }),
    );
    await expect(services.location.getCurrentPosition()).rejects.toThrow(
      'code 3',
    );
  });
});

it('resolves shareText when the user dismisses the sheet', async () => {
  const content = { title: 'Picnic', message: 'Saturday at 12:00' };
  nativeModules.RNShare.open.mockResolvedValue({ success: false });
  await expect(services.share.shareText(content)).resolves.toBeUndefined();
  expect(nativeModules.RNShare.open.mock.lastCall[0]).toMatchObject(content);
});

it('copies text to the clipboard', () => {
  services.clipboard.copyText('Picnic');
  expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith('Picnic');
});

it('triggers haptic feedback', () => {
  services.haptics.triggerImpact();
  const [feedbackType] = nativeModules.RNHapticFeedback.trigger.mock.lastCall;
  expect(feedbackType).toBe('impactMedium');
});

it('reports only the transition to the foreground', () => {
  const { AppState } = require('react-native');
  const handleForeground = jest.fn();
  services.appState.onForeground(handleForeground);
  const [, reportState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(reportState);
  expect(handleForeground).toHaveBeenCalledTimes(1);
});

it('reports the URL of a link', () => {
  const { Linking } = require('react-native');
  const handleUrl = jest.fn();
  services.linking.onUrl(handleUrl);
  const [, reportLink] = Linking.addEventListener.mock.lastCall;
  reportLink({ url: 'afterbell://inbox' });
  expect(handleUrl).toHaveBeenCalledWith('afterbell://inbox');
});

it.each([
  ['android', false, false],
  ['android', true, true],
  ['ios', false, true],
])(
  'on %s with hasMapsKey %s, hasMaps is %s',
  (platform, hasMapsKey, expected) => {
    const { AfterbellBuildConfig } = installNativeModules(platform);
    AfterbellBuildConfig?.getConstants.mockReturnValue({ hasMapsKey });
    const { appInfo } = require('../../src/adapters/appInfo');
    expect(appInfo.hasMaps).toBe(expected);
  },
);

it('reads the 24-hour setting again at each call', () => {
  nativeModules.RNLocalize.uses24HourClock.mockReturnValueOnce(false);
  expect(services.clock.is24Hour()).toBe(false);
  expect(services.clock.is24Hour()).toBe(true);
});

it('opens App info as the settings page', async () => {
  await services.permissions.openSettings();
  expect(nativeModules.RNPermissions.openSettings).toHaveBeenCalledWith(
    'application',
  );
});
