import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';

/** Scrolls horizontally across the screen gutter, or wraps when `wrap` is set. */
const ChipRow = ({ label, wrap = false, children, style }) =>
  wrap ? (
    <View role="group" aria-label={label} style={[styles.wrapped, style]}>
      {children}
    </View>
  ) : (
    <ScrollView
      role="group"
      aria-label={label}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

export default ChipRow;
