import { formatCount } from '@chalkbill/core';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/index.js';
import Text from '../../atoms/Text.js';
import Card from '../../molecules/Card.js';
import ListRow from '../../molecules/ListRow.js';

/** Renders nothing unless one of `currencies` has an overdue invoice. */
const OverdueCard = ({ currencies, formatAmount, onPress }) => {
  const rows = currencies.filter(row => row.overdueCount > 0);
  const invoiceCount = rows.reduce((sum, row) => sum + row.overdueCount, 0);
  if (invoiceCount === 0) {
    return null;
  }

  return (
    <Card tone="danger" padded={false}>
      <ListRow
        icon="alarm-outline"
        tone="danger"
        title={`${formatCount(invoiceCount, 'invoice')} overdue`}
        subtitle={
          <Text variant="label" color="danger" tabular>
            {rows
              .map(row => formatAmount(row.overdue, row.currency))
              .join('\n')}
          </Text>
        }
        onPress={onPress}
        style={styles.row}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
});

export default OverdueCard;
