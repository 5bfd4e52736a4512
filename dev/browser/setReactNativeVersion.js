import { Platform } from 'react-native';

// react-native-web reports 0.0.0, and gifted-charts throws at import below 0.87.
Platform.constants.reactNativeVersion.minor = 89;
