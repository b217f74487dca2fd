import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../theme/index.js';
import Touchable from '../atoms/Touchable.js';

const Card = ({
  onPress,
  label,
  padded = true,
  tone,
  style,
  ...containerProps
}) => {
  const styles = useStyles();
  const { tones } = useTheme();
  const cardStyle = [
    styles.card,
    padded && styles.padded,
    tone && {
      backgroundColor: tones[tone].tint,
      borderColor: tones[tone].border,
    },
    style,
  ];

  return onPress ? (
    <Touchable
      label={label}
      onPress={onPress}
      style={cardStyle}
      {...containerProps}
    />
  ) : (
    <View
      role={label ? 'group' : undefined}
      aria-label={label}
      style={cardStyle}
      {...containerProps}
    />
  );
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
}));

export default Card;
