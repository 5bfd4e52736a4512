const defineApp = appLabel => ({
  packageName: `com.example.${appLabel.toLowerCase().replaceAll(' ', '')}`,
  appLabel,
});

/** The invented apps that post in the demo history and from the panel. */
export const APPS = {
  chatter: defineApp('Chatter'),
  teamroom: defineApp('Teamroom'),
  postbox: defineApp('Postbox'),
  headlines: defineApp('Headlines'),
  messages: defineApp('Messages'),
  parcel: defineApp('Parcel'),
  calendar: defineApp('Calendar'),
  bank: defineApp('Harbour Bank'),
  transit: defineApp('Tramline'),
  weather: defineApp('Skycast'),
  files: defineApp('Files'),
  phone: defineApp('Phone'),
  music: defineApp('Turntable'),
  authenticator: defineApp('Authenticator'),
  test: defineApp('Test App'),
};

export const AFTERBELL = {
  packageName: 'app.afterbell',
  appLabel: 'Afterbell',
};

export const DEFAULT_SMS_APP = APPS.messages;

/** The apps of the demo history, most active first. */
export const DAILY_APPS = [
  APPS.chatter,
  APPS.teamroom,
  APPS.postbox,
  APPS.headlines,
  APPS.messages,
  APPS.calendar,
  APPS.transit,
  APPS.parcel,
  APPS.bank,
  APPS.weather,
];

/** Further invented apps, which only the generated histories use. */
export const MINOR_APPS = [
  'Snapshot',
  'Stride',
  'Phrasebook',
  'Marketplace',
  'Pantry',
  'Cab Stand',
  'Podium',
  'Bookshelf',
  'Matchday',
  'Hearth',
  'Cloud Locker',
  'Tasklist',
  'Boarding Pass',
  'Café Card',
  'Reel',
  'Neighbours',
  'Campus',
  'City Bike',
  'Word Grid',
  'Ticket Booth',
  'Sleep Log',
  'Pharmacy',
  'Wattmeter',
  'Job Board',
  'Flat Finder',
  'Parking',
  'Recipe Box',
  'Tab Split',
  'Plant Care',
  'Laundry Room',
].map(defineApp);

export const APPS_BY_PACKAGE = new Map(
  [...Object.values(APPS), ...MINOR_APPS].map(app => [app.packageName, app]),
);

export const getAppLabel = packageName =>
  APPS_BY_PACKAGE.get(packageName)?.appLabel ?? packageName;
