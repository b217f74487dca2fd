import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../../theme/index.js';
import Avatar from '../atoms/Avatar.js';
import Icon from '../atoms/Icon.js';
import IconDisc from '../atoms/IconDisc.js';
import Text from '../atoms/Text.js';
import Touchable from '../atoms/Touchable.js';

/** In large text the `icon` and the avatar give their width to the title. */
const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  avatarName,
  leading,
  trailing,
  onPress,
  showChevron = Boolean(onPress) && !trailing,
  accessibilityLabel,
  style,
  ...touchableProps
}) => {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && (
        <IconDisc icon={icon} tone={tone} shape="square" />
      )}
      {Boolean(avatarName) && !isLargeText && (
        <Avatar name={avatarName} size={40} />
      )}
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {showChevron && (
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

export default ListRow;
