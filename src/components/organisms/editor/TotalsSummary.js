import { StyleSheet, View } from 'react-native';
import { formatAmount, formatDecimal } from '@chalkbill/core';
import { spacing } from '../../../theme/index.js';
import Divider from '../../atoms/Divider.js';
import Text from '../../atoms/Text.js';

const AmountRow = ({ label, amount, format, emphasized = false }) => (
  <View
    accessible
    role="group"
    aria-label={label}
    accessibilityValue={{ text: formatAmount(amount, format) }}
    style={styles.row}
  >
    <Text
      variant={emphasized ? 'heading' : 'body'}
      color={emphasized ? 'text' : 'textSecondary'}
    >
      {label}
    </Text>
    <Text
      variant={emphasized ? 'headline' : 'bodyStrong'}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.amount}
    >
      {formatAmount(amount, format)}
    </Text>
  </View>
);

const TotalsSummary = ({ totals, paid, locale }) => {
  const { currency, pricesIncludeTax, discount, deposit, total } = totals;
  const format = { currency, locale };
  const getTaxLabel = ({ name, ratePct }) =>
    `${name} ${formatDecimal(ratePct, format)}%${
      pricesIncludeTax ? ' (included)' : ''
    }`;

  return (
    <View style={styles.summary}>
      <AmountRow label="Subtotal" amount={totals.subtotal} format={format} />
      {discount > 0 && (
        <AmountRow label="Discount" amount={-discount} format={format} />
      )}
      {totals.taxes.map((tax, index) => (
        <AmountRow
          key={index}
          label={getTaxLabel(tax)}
          amount={tax.amount}
          format={format}
        />
      ))}
      <Divider style={styles.divider} />
      <AmountRow label="Total" amount={total} format={format} emphasized />
      {deposit > 0 && (
        <AmountRow label="Deposit requested" amount={deposit} format={format} />
      )}
      {paid > 0 && (
        <>
          <AmountRow label="Paid" amount={paid} format={format} />
          <AmountRow
            label={paid > total ? 'Overpaid' : 'Balance due'}
            amount={Math.abs(total - paid)}
            format={format}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  amount: { marginStart: 'auto' },
  divider: { marginVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default TotalsSummary;
