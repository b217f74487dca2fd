import { StyleSheet, View } from 'react-native';
import { TONE_ICONS } from '../../config/toneIcons.js';
import { radii, spacing, useTheme } from '../../theme/index.js';
import Announcement from '../atoms/Announcement.js';
import Icon from '../atoms/Icon.js';
import IconButton from '../atoms/IconButton.js';
import Text from '../atoms/Text.js';
import Touchable from '../atoms/Touchable.js';

const BannerAction = ({ label, color, onPress }) => (
  <Touchable onPress={onPress} style={styles.action}>
    <Text variant="label" style={{ color }}>
      {label}
    </Text>
  </Touchable>
);

const Banner = ({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  secondaryAction,
  onDismiss,
  style,
}) => {
  const { color, tint, border } = useTheme().tones[tone];

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: tint, borderColor: border },
        style,
      ]}
    >
      <Icon name={icon} style={{ color }} />
      <View style={styles.content}>
        {Boolean(title) && <Text variant="label">{title}</Text>}
        {Boolean(message) &&
          (tone === 'danger' ? (
            <Announcement message={message} variant="caption" />
          ) : (
            <Text variant="caption">{message}</Text>
          ))}
        {Boolean(actionLabel) && (
          <View style={styles.actions}>
            <BannerAction
              label={actionLabel}
              color={color}
              onPress={onAction}
            />
            {secondaryAction && (
              <BannerAction color={color} {...secondaryAction} />
            )}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: { flex: 1, alignSelf: 'center', gap: 2 },
  action: { flexShrink: 1, paddingVertical: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  dismiss: { margin: -spacing.md, marginStart: -spacing.sm },
});

export default Banner;
