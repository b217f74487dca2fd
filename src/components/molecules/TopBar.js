import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing, useIsLargeText } from '../../theme/index.js';
import IconButton from '../atoms/IconButton.js';
import Text from '../atoms/Text.js';

/** A centered title between buttons, or a `large` left-aligned one for tab roots. */
const TopBar = ({
  title,
  subtitle,
  large = false,
  onBack,
  backIcon = 'chevron-back',
  backLabel = 'Back',
  actions,
}) => {
  // In large text the title also takes the width of an empty `actions` slot.
  const isLargeText = useIsLargeText();
  const align = large || isLargeText ? undefined : 'center';

  return (
    <View style={[styles.bar, large && styles.largeBar]}>
      {!large && (
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon={backIcon}
              label={backLabel}
              onPress={() => onBack()}
            />
          )}
        </View>
      )}
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant={large ? 'title' : 'heading'}
            align={align}
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="textSecondary"
            align={align}
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {(Boolean(actions) || !isLargeText) && (
        <View style={styles.side}>{actions}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  largeBar: { minHeight: 68, paddingTop: spacing.lg },
  titles: { flex: 1 },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: MIN_TARGET_SIZE,
  },
});

export default TopBar;
