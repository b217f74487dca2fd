import { View } from 'react-native';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  radii,
  spacing,
} from '../../theme/index.js';
import Announcement from '../atoms/Announcement.js';
import Text from '../atoms/Text.js';

/** The label, outlined box and message line shared by all form fields. */
const Field = ({
  label,
  error,
  hint,
  counter,
  focused = false,
  children,
  style,
}) => {
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        // The control inside the box carries the same label.
        <Text aria-hidden variant="eyebrow" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      {Boolean(error || hint || counter) && (
        <View style={styles.footer}>
          {error ? (
            <Announcement
              message={error}
              variant="caption"
              color="danger"
              style={styles.message}
            />
          ) : (
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.message}
            >
              {hint}
            </Text>
          )}
          {counter}
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primaryText, boxShadow: shadows.focusRing },
  invalid: { borderColor: colors.danger, boxShadow: shadows.errorRing },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  // With large text, minWidth wraps the counter onto a row of its own.
  message: { flex: 1, minWidth: '68%' },
}));

export default Field;
