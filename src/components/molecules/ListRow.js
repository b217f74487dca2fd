import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import Icon from '../atoms/Icon.js';
import IconDisc from '../atoms/IconDisc.js';
import Text from '../atoms/Text.js';
import Touchable from '../atoms/Touchable.js';

const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  showChevron = Boolean(onPress) && !trailing,
  accessibilityLabel,
  style,
  ...touchableProps
}) => {
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} shape="square" /> : leading}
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
