import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { normalizeDigits } from '@chalkbill/core';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../theme/index.js';
import Text from '../atoms/Text.js';

/**
 * Draws one cell for each digit under a single transparent input, so that
 * paste, backspace, autofill and screen readers behave as in any text field.
 * `caretHidden` is not set, because it also disables the Paste menu.
 */
const CodeInput = ({
  label,
  length,
  value,
  invalid = false,
  onChangeText,
  ...inputProps
}) => {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // Not maxLength, which would truncate a pasted "123 456" before this runs.
  const handleChangeText = text =>
    onChangeText(normalizeDigits(text).replace(/\D/g, '').slice(0, length));

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index < value.length && styles.filled,
              invalid && styles.invalid,
              isFocused && index === value.length && styles.focused,
            ]}
          >
            <Text variant="title" tabular>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        inputMode="numeric"
        returnKeyType="done"
        autoComplete="one-time-code"
        keyboardAppearance={colorScheme}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, shadows, tones }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  filled: {
    borderColor: colors.primaryText,
    backgroundColor: tones.primary.tint,
  },
  focused: { borderColor: colors.primaryText, boxShadow: shadows.focusRing },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));

export default CodeInput;
