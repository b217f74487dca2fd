import { memo, useState } from 'react';
import { TextInput } from 'react-native';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  spacing,
  useTheme,
} from '../../theme/index.js';
import Icon from '../atoms/Icon.js';
import Text from '../atoms/Text.js';
import Field from './Field.js';

// These iOS keypads have no return key; a returnKeyType adds a toolbar with one.
const KEYPAD_INPUT_MODES = ['decimal', 'numeric', 'tel'];

const CharacterCounter = ({ count, limit }) => (
  <Text
    variant="caption"
    color={count > limit ? 'danger' : 'textSecondary'}
    tabular
  >
    {`${count} / ${limit}`}
  </Text>
);

/** `characterLimit` only shows a counter: pasted text is never truncated. */
const TextField = ({
  label,
  hideLabel = false,
  accessibilityLabel = label,
  value,
  error,
  hint,
  icon,
  prefix,
  suffix,
  trailing,
  inputMode,
  multiline = false,
  characterLimit,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <Field
      label={hideLabel ? null : label}
      error={error}
      hint={hint}
      counter={
        characterLimit && (
          <CharacterCounter count={value.length} limit={characterLimit} />
        )
      }
      focused={isFocused}
      style={style}
    >
      {icon && (
        <Icon
          name={icon}
          size={18}
          color={isFocused ? 'primaryText' : 'textSecondary'}
          style={styles.prefix}
        />
      )}
      {Boolean(prefix) && (
        <Text variant="bodyStrong" color="textSecondary" style={styles.prefix}>
          {prefix}
        </Text>
      )}
      <TextInput
        aria-label={accessibilityLabel}
        accessibilityHint={error || hint}
        value={value}
        inputMode={inputMode}
        returnKeyType={
          KEYPAD_INPUT_MODES.includes(inputMode) ? 'done' : undefined
        }
        multiline={multiline}
        // iOS scrolls the page to the caret only if the input does not scroll itself.
        scrollEnabled={!multiline}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primaryText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, multiline && styles.multiline, inputStyle]}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <Text variant="bodyStrong" color="textSecondary" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {trailing}
    </Field>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: MIN_TARGET_SIZE,
    padding: spacing.md,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
    // Field draws the focus ring around the whole box.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  prefix: { marginStart: spacing.md, marginEnd: -spacing.xs },
  suffix: { marginEnd: spacing.md },
}));

export default memo(TextField);
