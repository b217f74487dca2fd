import { View } from 'react-native';
import { Icon, TextField, Touchable } from '../../components/index.js';
import { BRAND_COLORS } from '../../config/brandColors.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';

/** `value` is '#rrggbb', or null for the templates' default. */
const BrandColorField = ({ value, error, onChange }) => {
  const styles = useStyles();
  const [defaultSwatch] = BRAND_COLORS;
  const selectedColor = value?.toLowerCase() ?? defaultSwatch.color;

  const handleChangeText = text => {
    const digits = text.replace(/[#\s]/g, '');
    onChange(digits === '' ? null : `#${digits}`);
  };

  return (
    <>
      <View role="radiogroup" aria-label="Brand color" style={styles.swatches}>
        {BRAND_COLORS.map(({ name, color }) => (
          <Touchable
            key={color}
            role="radio"
            label={name}
            aria-checked={color === selectedColor}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === selectedColor && (
              <Icon name="checkmark" color="onPrimary" />
            )}
          </Touchable>
        ))}
      </View>
      <TextField
        label="Your own color"
        prefix="#"
        placeholder={defaultSwatch.color.slice(1)}
        value={value?.slice(1) ?? ''}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={handleChangeText}
      />
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: {
    flexBasis: '17%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

export default BrandColorField;
