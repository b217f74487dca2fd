import { StyleSheet, View } from 'react-native';
import { computeTotals, createRateField, toMinorUnits } from '@chalkbill/core';
import { useWatch } from 'react-hook-form';
import { Divider, Text } from '../../components/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import PaperPreview from './PaperPreview.js';

const EXAMPLE_PRICE = 1000;

const AmountRow = ({ label, amount, ...textProps }) => (
  <View style={styles.row}>
    <Text {...textProps}>{label}</Text>
    <Text tabular {...textProps}>
      {amount}
    </Text>
  </View>
);

/** Applies the chosen currency and tax rate to an example job. */
const TotalsPreview = ({ control, taxName }) => {
  const { locale, formatAmount } = useFormatters();
  const { currency, taxRatePct } = useWatch({ control });
  const parsedRate = createRateField({ locale }).safeParse(taxRatePct);

  if (!currency || !parsedRate.success) {
    return null;
  }

  const { subtotal, tax, total } = computeTotals({
    lines: [{ quantity: 1, unitPrice: toMinorUnits(EXAMPLE_PRICE, currency) }],
    discount: 0,
    taxRatePct: parsedRate.data,
  });

  return (
    <PaperPreview>
      <Text variant="eyebrow" color="primaryText">
        For example
      </Text>
      <AmountRow
        label="Subtotal"
        amount={formatAmount(subtotal, currency)}
        color="textSecondary"
      />
      <AmountRow
        label={taxName}
        amount={formatAmount(tax, currency)}
        color="textSecondary"
      />
      <Divider />
      <AmountRow
        label="Total"
        amount={formatAmount(total, currency)}
        variant="heading"
      />
    </PaperPreview>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default TotalsPreview;
