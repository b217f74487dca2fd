import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, typography, useTheme } from '../../theme/index.js';

const Text = ({
  variant = 'body',
  color = 'text',
  align,
  tabular = false,
  style,
  ...textProps
}) => {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      aria-level={textProps.role === 'heading' ? 1 : undefined}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
});

export default Text;
