import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';
import Gradient from './Gradient.js';

const BILL_PATH =
  'M34 21H66a6 6 0 0 1 6 6V79l-7.33-5-7.34 5L50 74l-7.33 5-7.34-5L28 79V27a6 6 0 0 1 6-6Z';
const TICK_PATH = 'M36 49h5l7 8 16-20';

const Logo = ({ size = 72, style }) => {
  const { colors, gradients, shadows } = useTheme();
  const borderRadius = size * 0.28;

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
            strokeWidth={5.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
};

export default Logo;
