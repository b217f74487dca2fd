import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import Icon from '../atoms/Icon.js';
import Text from '../atoms/Text.js';
import Touchable from '../atoms/Touchable.js';

const SegmentedControl = ({ label, options, value, onChange, style }) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primaryText' : 'textSecondary';

        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text
              variant="label"
              color={color}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  // Segments wrap onto further lines when large text no longer fits.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.hero + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: {
    backgroundColor: tones.primary.tint,
    borderColor: colors.primary,
  },
  label: { flexShrink: 1 },
}));

export default SegmentedControl;
