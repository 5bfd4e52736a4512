import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { STATUS_BAR_ICON } from '../../src/adapters/notificationStyle';
import { darkTheme, lightTheme } from '../../src/theme';
import {
  findMatches,
  readKotlinFile,
  readProjectFile,
} from './support/nativeSources';

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const gradleScript = readProjectFile('android/app/build.gradle');
const readResource = name =>
  readProjectFile(`android/app/src/main/res/${name}.xml`);

describe('Android manifest', () => {
  it('requests only the permissions that the app uses', () => {
    expect(
      findMatches(
        manifest,
        /<uses-permission\s+android:name="\S+\.(\w+)" \/>/g,
      ).sort(),
    ).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    expect(findMatches(manifest, /\.(\w+)"\s+tools:node="remove"/g)).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  it('excludes stored notifications from backup and transfer', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('Rules="@xml/data_extraction_rules"');
    expect(readResource('xml/data_extraction_rules')).toMatch(
      /<device-transfer>.*<exclude domain="database" path="\."/s,
    );
  });

  it.each([
    // Android stores the user's grant under the listener's class name.
    ['listener', 'CaptureService', 'BIND_NOTIFICATION_LISTENER_SERVICE', false],
    ['background', 'DailyJobService', 'BIND_JOB_SERVICE', false],
    ['tile', 'FocusTileService', 'BIND_QUICK_SETTINGS_TILE', true],
  ])(
    'lets only the system bind %s.%s, in the main process',
    (packageName, className, permission, isExported) => {
      const [element] = manifest.match(
        `<service\\s+android:name=".${packageName}.${className}"[^>]+`,
      );
      expect(element).toContain(`android:exported="${isExported}"`);
      expect(element).toContain(`"android.permission.${permission}"`);
      expect(element).not.toContain('android:process');
      expect(readKotlinFile(`${packageName}/${className}`)).toContain(
        `class ${className} :`,
      );
    },
  );

  it('wakes the app after each broadcast that invalidates its alarm', () => {
    const [element] = manifest.match(/<receiver.*?<\/receiver>/s);
    expect(element).toMatch(/"\.alarm\.AlarmReceiver"\s+\S+exported="false"/);
    expect(findMatches(element, /<action \S+\.(\w+)"/g)).toEqual([
      'SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
      'BOOT_COMPLETED',
      'MY_PACKAGE_REPLACED',
      'TIME_SET',
      'TIMEZONE_CHANGED',
    ]);
  });

  it('lets Android refresh the tile whenever it becomes visible', () => {
    expect(manifest).toContain('android.service.quicksettings.action.QS_TILE');
    expect(manifest).not.toContain('ACTIVE_TILE');
  });

  it('keeps the English interface left-to-right', () => {
    expect(manifest).toContain('android:supportsRtl="false"');
  });

  it('references exactly the defined strings', () => {
    expect(new Set(findMatches(manifest, /@string\/(\w+)/g))).toEqual(
      new Set(findMatches(readResource('values/strings'), /name="(\w+)"/g)),
    );
  });

  it('declares the foreground service type that backgroundJob requests', () => {
    expect(manifest).toMatch(
      /RNBackgroundActionsTask"[^>]+foregroundServiceType="shortService"/,
    );
  });
});

describe('Android resources', () => {
  it('has the status bar icon that the adapters name', () => {
    expect(readResource(`drawable/${STATUS_BAR_ICON}`)).toContain('<vector');
  });

  it.each([
    ['values', lightTheme],
    ['values-night', darkTheme],
  ])('matches the theme in %s/colors.xml', (directory, { colors }) => {
    const entries = Array.from(
      readResource(`${directory}/colors`).matchAll(/"app_(\w+)">(#\w+)/g),
      match => match.slice(1),
    );
    expect(entries).not.toHaveLength(0);
    expect(colors).toMatchObject(Object.fromEntries(entries));
  });
});

describe('release', () => {
  it('is signed with the key from the environment or not at all', () => {
    expect(findMatches(gradleScript, /signingConfig\b(.*)/g)).toEqual([
      ' = signingConfigs.findByName("release")',
    ]);
    expect(findMatches(gradleScript, /Password ([\w.]*)/g)).toEqual([
      'System.getenv',
      'System.getenv',
    ]);
  });

  it('keeps keystores out of version control', () => {
    expect(readProjectFile('.gitignore').split('\n')).toEqual(
      expect.arrayContaining(['*.jks', '*.keystore']),
    );
  });

  it('takes the version of both projects from package.json', () => {
    const xcodeProject = readProjectFile(
      'ios/Afterbell.xcodeproj/project.pbxproj',
    );
    // versionCode has three digits per component.
    expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
    expect(findMatches(gradleScript, / version(?:Code|Name) (.*)/g)).toEqual([
      'packageVersionCode',
      'packageVersion',
    ]);
    expect(xcodeProject).toContain('$(SRCROOT)/../package.json');
    expect(xcodeProject).not.toContain('MARKETING_VERSION');
  });
});

it('mounts the registered component in both projects', () => {
  expect(readKotlinFile('MainActivity')).toContain(`= "${appName}"`);
  expect(readProjectFile('ios/Afterbell/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

it('sets up the location permission on iOS', () => {
  expect(readProjectFile('ios/Podfile')).toContain(
    "setup_permissions(['LocationWhenInUse'])",
  );
});

it.each([
  'NSLocationWhenInUseUsageDescription',
  // Linked libraries reference these two APIs, which an App Store upload detects.
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('has the purpose string %s on iOS', key => {
  expect(readProjectFile('ios/Afterbell/Info.plist')).toMatch(
    new RegExp(`<key>${key}</key>\\s+<string>\\w`),
  );
});
