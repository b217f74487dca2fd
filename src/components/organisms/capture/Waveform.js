import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../../theme/index.js';

const HEIGHT = 40;
const BAR_WIDTH = 2.5;
const MAX_HALF_LENGTH = (HEIGHT - BAR_WIDTH) / 2;
const MIN_HALF_LENGTH = 0.5;

/** Draws `barHeights` (0 to 1) across its width, highlighting the first `progress` of them. */
const Waveform = ({ barHeights, progress = 1 }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden testID="waveform" style={styles.waveform}>
      <Svg width="100%" height={HEIGHT}>
        {barHeights.map((barHeight, index) => {
          const position = (index + 0.5) / barHeights.length;
          const x = `${position * 100}%`;
          const halfLength = Math.max(
            MIN_HALF_LENGTH,
            barHeight * MAX_HALF_LENGTH,
          );
          return (
            <Line
              key={index}
              x1={x}
              x2={x}
              y1={HEIGHT / 2 - halfLength}
              y2={HEIGHT / 2 + halfLength}
              stroke={
                position <= progress ? colors.primaryText : colors.outline
              }
              strokeWidth={BAR_WIDTH}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  waveform: { flex: 1, height: HEIGHT },
});

export default Waveform;
