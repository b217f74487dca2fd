import { memo } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/index.js';
import Gradient from './Gradient.js';
import Icon from './Icon.js';

const IconDisc = ({
  icon,
  tone = 'primary',
  size = 40,
  shape = 'circle',
  variant = 'tint',
  style,
}) => {
  const styles = useStyles();
  const { colors, gradients, tones } = useTheme();
  const isGradient = variant === 'gradient';
  const borderRadius = shape === 'circle' ? size / 2 : size * 0.28;
  const iconColor = isGradient ? colors.onPrimary : tones[tone].color;

  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: tones[tone].tint,
        },
        isGradient && styles.glow,
        style,
      ]}
    >
      {isGradient && (
        <Gradient colors={gradients.primary} radius={borderRadius} />
      )}
      <Icon
        name={icon}
        size={Math.round(size / 2)}
        style={{ color: iconColor }}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ shadows }) => ({
  disc: { alignItems: 'center', justifyContent: 'center' },
  glow: { boxShadow: shadows.glow },
}));

export default memo(IconDisc);
