import { NativeModules, Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';

export const appInfo = {
  version: DeviceInfo.getVersion(),
  packageName: DeviceInfo.getBundleId(),
  platform: Platform.OS,
  // Apple Maps needs no key.
  hasMaps:
    Platform.OS === 'ios' ||
    NativeModules.AfterbellBuildConfig.getConstants().hasMapsKey,
};
