import { StyleSheet, View } from 'react-native';
import { sumAmounts } from '@chalkbill/core';
import { spacing } from '../../../theme/index.js';
import Divider from '../../atoms/Divider.js';
import StatusPill from '../../atoms/StatusPill.js';
import Card from '../../molecules/Card.js';
import Figure from '../dashboard/Figure.js';

const listTaxParts = ({ tax, secondTaxes }) => {
  const secondTaxTotal = sumAmounts(secondTaxes.map(({ amount }) => amount));
  return [{ name: 'Main tax', amount: tax - secondTaxTotal }, ...secondTaxes];
};

/** Shows one row of getPeriodReport. */
const PeriodTotals = ({ totals, formatAmount }) => {
  const { currency, received, invoiced, tax, secondTaxes } = totals;

  return (
    <Card label={`${currency} report`} style={styles.card}>
      <View style={styles.header}>
        <Figure
          label="Received"
          amount={formatAmount(received, currency)}
          labelVariant="eyebrow"
          amountVariant="headline"
          amountColor={received > 0 ? 'success' : 'text'}
          style={styles.mainFigure}
        />
        <StatusPill label={currency} tone="primary" />
      </View>
      <Divider />
      <View style={styles.figures}>
        <Figure
          label="Invoiced"
          amount={formatAmount(invoiced, currency)}
          style={styles.figure}
        />
        <Figure
          label="Of which tax"
          amount={formatAmount(tax, currency)}
          style={styles.figure}
        />
      </View>
      {secondTaxes.length > 0 && (
        <>
          <Divider />
          <View style={styles.figures}>
            {listTaxParts(totals).map(({ name, amount }) => (
              <Figure
                key={name}
                label={name}
                amount={formatAmount(amount, currency)}
                style={styles.figure}
              />
            ))}
          </View>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  mainFigure: { flexGrow: 1, flexShrink: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '47%', gap: 2 },
});

export default PeriodTotals;
