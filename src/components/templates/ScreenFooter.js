import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useSnackbar } from '../../context/index.js';
import { createThemedStyles, spacing } from '../../theme/index.js';

/** A sticky footer. While its screen is focused, snackbars appear above it. */
const ScreenFooter = ({ children }) => {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { setFooterHeight } = useSnackbar();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused) {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }
  }, [height, isFocused, setFooterHeight]);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.footer}
    >
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));

export default ScreenFooter;
