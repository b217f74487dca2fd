import { useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme/index.js';
import KeyboardAvoider from '../atoms/KeyboardAvoider.js';
import PullToRefresh from '../atoms/PullToRefresh.js';
import ScreenFooter from './ScreenFooter.js';

const Screen = ({
  header,
  footer,
  scroll = true,
  padded = true,
  refreshing = false,
  onRefresh,
  children,
  style,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentStyle = [padded && styles.padded, style];

  return (
    <KeyboardAvoider bottomInset={bottomInset} style={styles.page}>
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
          },
        ]}
      >
        {header}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, contentStyle]}
            refreshControl={
              onRefresh && (
                <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
    </KeyboardAvoider>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xxxl },
  padded: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
}));

export default Screen;
