import HapticFeedback from 'react-native-haptic-feedback';

export const haptics = {
  tick: () => HapticFeedback.trigger('impactLight'),
};
