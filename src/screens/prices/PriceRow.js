import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { spacing } from '../../theme/index.js';

const describeUseCount = useCount => {
  if (useCount === 0) {
    return 'Not used yet';
  }
  return useCount === 1 ? 'Used once' : `Used ${useCount} times`;
};

const PriceRow = ({ price, onPress }) => {
  const { description, unit, unitPrice, currency, useCount } = price;
  const { formatAmount } = useFormatters();

  return (
    <Card onPress={() => onPress(price)} style={styles.row}>
      <View style={styles.description}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {description}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeUseCount(useCount)}
        </Text>
      </View>
      <View style={styles.amount}>
        <Text variant="subheading" tabular>
          {formatAmount(unitPrice, currency)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {unit === '' || unit === 'each' ? 'each' : `per ${unit}`}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  amount: { alignItems: 'flex-end' },
});

export default memo(PriceRow);
