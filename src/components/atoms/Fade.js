import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../theme/index.js';

/** Fades in on mount. Reanimated skips the animation under reduced motion. */
const Fade = ({ visible = true, style, ...viewProps }) => {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withTiming(visible ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
    );
  }, [opacity, visible]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
};

export default Fade;
