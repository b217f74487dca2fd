import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  BILL_PATH,
  CORNER_RADIUS,
  TICK_PATH,
  TICK_WIDTH,
} from '../../assets/logoPaths.js';
import { useTheme } from '../../theme/index.js';
import Gradient from './Gradient.js';

const Logo = ({ size = 72, style }) => {
  const { colors, gradients, shadows } = useTheme();
  const borderRadius = (size * CORNER_RADIUS) / 100;

  return (
    <View
      aria-hidden
      style={[
        { width: size, height: size, borderRadius, boxShadow: shadows.glow },
        style,
      ]}
    >
      <Gradient colors={gradients.primary} radius={borderRadius} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path d={BILL_PATH} fill={colors.onPrimary} />
          <Path
            d={TICK_PATH}
            fill="none"
            stroke={colors.primaryDeep}
            strokeWidth={TICK_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
};

export default Logo;
