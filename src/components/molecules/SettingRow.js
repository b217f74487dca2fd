import { StyleSheet } from 'react-native';
import IconDisc from '../atoms/IconDisc.js';
import Text from '../atoms/Text.js';
import ListRow from './ListRow.js';

const SettingRow = ({ icon, label, value, tone, onPress, ...rowProps }) => (
  <ListRow
    title={label}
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

const styles = StyleSheet.create({
  value: { maxWidth: '38%' },
});

export default SettingRow;
