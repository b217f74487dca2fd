import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

const SuggestedPricesRow = ({ count, onConfirm }) => (
  <View style={styles.row}>
    <Text variant="caption" color="textSecondary" style={styles.message}>
      {`${count} prices to check`}
    </Text>
    <Button
      label="Confirm all"
      variant="ghost"
      size="small"
      onPress={onConfirm}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  message: { flex: 1 },
});

export default SuggestedPricesRow;
