import HapticFeedback from 'react-native-haptic-feedback';

export const haptics = {
  triggerImpact: () => HapticFeedback.trigger('impactMedium'),
};
