// The libraries behind src/adapters/androidServices.js are not linked on iOS.
const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    'react-native-background-actions': ANDROID_ONLY,
    'react-native-contacts': ANDROID_ONLY,
    'react-native-notify-kit': ANDROID_ONLY,
  },
};
