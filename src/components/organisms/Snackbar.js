import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TONE_ICONS } from '../../config/toneIcons.js';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../theme/index.js';
import Announcement from '../atoms/Announcement.js';
import Button from '../atoms/Button.js';
import Icon from '../atoms/Icon.js';

// Clears the tab bar with its raised button.
const MIN_BOTTOM_OFFSET = 92;

/** Stays mounted while `notice` is null, so that it tracks the keyboard. */
const Snackbar = ({ notice, footerHeight, onActionPress }) => {
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(MIN_BOTTOM_OFFSET, footerHeight + spacing.md);

  return (
    <KeyboardAvoidingView
      testID="snackbar-layer"
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {notice && (
        <View
          role="status"
          style={[
            styles.snackbar,
            { marginBottom: insets.bottom + bottomOffset },
          ]}
        >
          <View style={styles.content}>
            <Icon
              name={TONE_ICONS[notice.tone]}
              size={22}
              style={{ color: tones[notice.tone].color }}
            />
            <Announcement
              message={notice.message}
              variant="label"
              style={styles.message}
            />
          </View>
          {notice.action && (
            <Button
              label={notice.action.label}
              variant="ghost"
              size="small"
              onPress={onActionPress}
              style={styles.action}
            />
          )}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(({ colors, shadows, tones }) => ({
  container: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: spacing.gutter,
    paddingEnd: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.raised,
    boxShadow: shadows.overlay,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  message: { flex: 1, minWidth: 0 },
  action: { maxWidth: '45%' },
}));

export default Snackbar;
