import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** A diagonal gradient that fills its parent; render it as the first child. */
const Gradient = ({ colors, radius = 0 }) => {
  const gradientId = useId();

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: radius }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});

export default memo(Gradient);
