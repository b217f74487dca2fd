import { View } from 'react-native';
import { Gradient } from '../../components/index.js';
import {
  createThemedStyles,
  radii,
  spacing,
  ThemeProvider,
  useTheme,
} from '../../theme/index.js';

/** Part of a document on white paper. It repeats the form, so screen readers skip it. */
const PaperPreview = ({ children }) => {
  const styles = useStyles();
  const { gradients } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <Gradient colors={gradients.primary} radius={radii.hero} />
      <View style={styles.paper}>
        <ThemeProvider appearance="light">{children}</ThemeProvider>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { marginTop: spacing.sm, padding: spacing.md },
  paper: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.paper,
  },
}));

export default PaperPreview;
