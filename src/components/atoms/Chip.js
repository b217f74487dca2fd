import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  useIsLargeText,
} from '../../theme/index.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A checkbox when `selected` is a boolean, otherwise a button. */
const Chip = ({
  label,
  detail,
  icon,
  selected,
  accessibilityLabel,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const getColor = restingColor => (selected ? 'onPrimary' : restingColor);

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      label={accessibilityLabel}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          isLargeText && styles.wrapping,
          selected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={getColor('primaryText')} />}
        <Text
          variant="captionStrong"
          color={getColor('text')}
          style={styles.label}
        >
          {label}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color={getColor('textSecondary')} tabular>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wrapping: { flexWrap: 'wrap', borderRadius: radii.hero },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));

export default Chip;
