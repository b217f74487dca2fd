import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';
import Text from '../../atoms/Text.js';
import ListGroup from '../../molecules/ListGroup.js';
import Figure from './Figure.js';

/** One row for each of `currencies`: {currency, outstanding, received}. */
const CurrencyTotals = ({ currencies, formatAmount }) => {
  const styles = useStyles();

  return (
    <ListGroup>
      {currencies.map(({ currency, outstanding, received }) => (
        <View
          key={currency}
          role="group"
          aria-label={`${currency} totals`}
          style={styles.row}
        >
          <View style={styles.badge}>
            <Text variant="tag" color="primaryText">
              {currency}
            </Text>
          </View>
          <View style={styles.figures}>
            <Figure
              label="Outstanding"
              amount={formatAmount(outstanding, currency)}
              amountColor={outstanding > 0 ? 'warning' : 'text'}
              style={styles.figure}
            />
            <Figure
              label="Received"
              amount={formatAmount(received, currency)}
              amountColor={received > 0 ? 'success' : 'text'}
              style={styles.figure}
            />
          </View>
        </View>
      ))}
    </ListGroup>
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: tones.primary.tint,
  },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
}));

export default CurrencyTotals;
