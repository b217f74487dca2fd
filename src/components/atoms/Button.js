import { memo } from 'react';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../theme/index.js';
import Gradient from './Gradient.js';
import Icon from './Icon.js';
import Spinner from './Spinner.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  tinted: 'primaryText',
  outline: 'text',
  ghost: 'primaryText',
  danger: 'danger',
};

const Button = ({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const { gradients } = useTheme();
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        loading && styles.loading,
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'primary' && (
        <Gradient colors={gradients.primary} radius={radii.pill} />
      )}
      {loading && <Spinner aria-hidden color={color} />}
      {!loading && icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={size === 'large' ? 'subheading' : 'label'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, shadows, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  large: { minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.xl },
  small: { paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.glow },
  secondary: {
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tinted: { backgroundColor: tones.primary.tint },
  outline: { borderWidth: 1, borderColor: colors.outline },
  ghost: { paddingHorizontal: spacing.md },
  danger: {
    backgroundColor: tones.danger.tint,
    borderWidth: 1,
    borderColor: tones.danger.border,
  },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
}));

export default memo(Button);
