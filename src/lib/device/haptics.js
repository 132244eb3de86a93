import { selectionAsync } from 'expo-haptics';

export const haptics = {
  // Feedback is optional: a phone without a vibrator must still take the answer.
  playTick: () => selectionAsync().catch(() => {}),
};
