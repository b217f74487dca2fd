import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/index.js';
import Chip from '../../atoms/Chip.js';
import Text from '../../atoms/Text.js';
import Card from '../../molecules/Card.js';
import ChipRow from '../../molecules/ChipRow.js';
import Collapsible from '../../molecules/Collapsible.js';
import SectionHeader from '../../molecules/SectionHeader.js';
import MonthlyChart from './MonthlyChart.js';

/** The chart of `months`, and the same figures as a list. */
const MonthlyReceived = ({
  months,
  currency,
  currencies,
  formatters,
  onSelectCurrency,
}) => {
  const formatReceived = ({ received }) =>
    formatters.formatAmount(received, currency);
  const describeMonth = month => `${month.label}: ${formatReceived(month)}`;
  const activeMonths = months.filter(({ received }) => received !== 0);
  const chartLabel = [
    'Bar chart of money received',
    ...activeMonths.map(describeMonth),
  ].join('. ');

  return (
    <>
      <Card style={styles.card}>
        <View>
          <SectionHeader title="Received by month" />
          <Text variant="caption" color="textSecondary">
            {months[0].label} to {months.at(-1).label}
          </Text>
        </View>
        {currencies.length > 1 && (
          <ChipRow wrap label="Chart currency">
            {currencies.map(code => (
              <Chip
                key={code}
                label={code}
                selected={code === currency}
                onPress={() => onSelectCurrency(code)}
              />
            ))}
          </ChipRow>
        )}
        {activeMonths.length > 0 ? (
          <MonthlyChart
            months={months}
            currency={currency}
            locale={formatters.locale}
            accessibilityLabel={chartLabel}
          />
        ) : (
          <Text color="textSecondary" align="center" style={styles.emptyChart}>
            No {currency} payments in these months. Payments appear here as you
            record them.
          </Text>
        )}
      </Card>
      {activeMonths.length > 0 && (
        <Collapsible
          title="Month by month"
          summary={`Exact figures in ${currency}`}
          icon="list-outline"
        >
          {months.map(month => (
            <View
              key={month.month}
              accessible
              role="group"
              aria-label={describeMonth(month)}
              style={styles.monthRow}
            >
              <Text color="textSecondary">{month.label}</Text>
              <Text variant="bodyStrong" tabular>
                {formatReceived(month)}
              </Text>
            </View>
          ))}
        </Collapsible>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  emptyChart: { paddingVertical: spacing.xxxl },
  monthRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default MonthlyReceived;
