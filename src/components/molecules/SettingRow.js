import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../theme/index.js';
import IconDisc from '../atoms/IconDisc.js';
import Text from '../atoms/Text.js';
import ListRow from './ListRow.js';

/** In large text the icon is left out and `value` moves under the label. */
const SettingRow = ({
  icon,
  label,
  subtitle,
  value,
  tone,
  onPress,
  ...rowProps
}) => {
  const isLargeText = useIsLargeText();

  if (isLargeText) {
    return (
      <ListRow
        title={label}
        subtitle={[subtitle, value].filter(Boolean).join('\n')}
        onPress={onPress}
        {...rowProps}
      />
    );
  }

  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      leading={
        icon && <IconDisc icon={icon} tone={tone} size={34} shape="square" />
      }
      trailing={
        Boolean(value) && (
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            style={styles.value}
          >
            {value}
          </Text>
        )
      }
      showChevron={Boolean(onPress)}
      onPress={onPress}
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  value: { maxWidth: '50%' },
});

export default SettingRow;
