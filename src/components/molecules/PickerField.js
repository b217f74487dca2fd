import { StyleSheet } from 'react-native';
import { fonts, spacing } from '../../theme/index.js';
import Icon from '../atoms/Icon.js';
import Text from '../atoms/Text.js';
import Touchable from '../atoms/Touchable.js';
import Field from './Field.js';

/** A field that displays a value and opens a picker when pressed. */
const PickerField = ({
  label,
  displayValue,
  placeholder = 'Choose',
  icon,
  error,
  hint,
  trailing,
  disabled,
  onPress,
  style,
}) => {
  const text = displayValue || placeholder;

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        label={`${label}: ${text}`}
        disabled={disabled}
        onPress={onPress}
        style={styles.button}
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <Text
          variant="subheading"
          color={displayValue ? 'text' : 'textSecondary'}
          style={styles.value}
        >
          {text}
        </Text>
        {!trailing && (
          <Icon name="chevron-down" size={16} color="textSecondary" />
        )}
      </Touchable>
      {trailing}
    </Field>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.md,
  },
  value: { flex: 1, fontFamily: fonts.medium },
});

export default PickerField;
