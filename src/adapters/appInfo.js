import { Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';

export const appInfo = {
  version: DeviceInfo.getVersion(),
  packageName: DeviceInfo.getBundleId(),
  platform: Platform.OS,
};
