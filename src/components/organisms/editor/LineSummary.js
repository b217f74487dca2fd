import { StyleSheet, View } from 'react-native';
import { formatAmount, formatDecimal } from '@chalkbill/core';
import { spacing } from '../../../theme/index.js';
import StatusPill from '../../atoms/StatusPill.js';
import Text from '../../atoms/Text.js';
import { formatLinePricing } from './formatLinePricing.js';
import PriceSourcePill from './PriceSourcePill.js';

const formatOwnTax = ({ taxRatePct = null }, format) => {
  if (taxRatePct === null) {
    return '';
  }
  return taxRatePct === 0
    ? ' · No tax'
    : ` · ${formatDecimal(taxRatePct, format)}% tax`;
};

const LineStatus = ({ line, error }) => {
  if (error) {
    return <StatusPill label={error} tone="danger" icon="alert-circle" />;
  }
  return line.unitPrice === null ? (
    <StatusPill label="Needs a price" tone="danger" icon="alert-circle" />
  ) : (
    <PriceSourcePill priceSource={line.priceSource} />
  );
};

/** `format` is {currency, locale}. `total` is null while a figure is missing. */
const LineSummary = ({ line, total, error, format, detailsStyle }) => (
  <View style={styles.summary}>
    <View style={styles.heading}>
      <Text variant="bodyStrong" numberOfLines={4} style={styles.description}>
        {line.description}
      </Text>
      {total !== null && (
        <Text variant="bodyStrong" tabular>
          {formatAmount(total, format)}
        </Text>
      )}
    </View>
    <View style={[styles.details, detailsStyle]}>
      <Text variant="caption" color="textSecondary" tabular>
        {formatLinePricing(line, format) + formatOwnTax(line, format)}
      </Text>
      <LineStatus line={line} error={error} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  summary: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

export default LineSummary;
