import { useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../theme/index.js';

/** Returns the options for a whole stack, and for a task screen that slides up. */
export const useStackOptions = () => {
  const isMotionReduced = useReducedMotion();

  return {
    screenOptions: {
      headerShown: false,
      animation: isMotionReduced ? 'none' : 'default',
    },
    // Not presentation: 'modal', which on iOS would cover sheets and dialogs.
    slideUpOptions: {
      animation: isMotionReduced ? 'none' : 'slide_from_bottom',
      animationDuration: ANIMATION_DURATION_MS,
    },
  };
};
