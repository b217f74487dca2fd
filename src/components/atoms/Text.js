import { Text as NativeText, StyleSheet } from 'react-native';
import {
  createThemedStyles,
  getMaxFontScale,
  typography,
} from '../../theme/index.js';

const Text = ({
  variant = 'body',
  color = 'text',
  align,
  tabular = false,
  style,
  ...textProps
}) => {
  const colorStyles = useColorStyles();

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      aria-level={textProps.role === 'heading' ? 1 : undefined}
      style={[
        styles[variant],
        colorStyles[color],
        align && { textAlign: align },
        tabular && styles.tabular,
        textProps.adjustsFontSizeToFit && styles.shrinkable,
        style,
      ]}
      {...textProps}
    />
  );
};

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS does not scale lineHeight with the font, so a rounding error in the
  // frame's height would shrink the text to the minimum font size.
  shrinkable: { lineHeight: null },
});

export default Text;
