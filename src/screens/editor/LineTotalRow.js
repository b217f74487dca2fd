import { StyleSheet, View } from 'react-native';
import { formatAmount } from '@chalkbill/core';
import { useWatch } from 'react-hook-form';
import { Button, Text } from '../../components/index.js';
import PriceSourcePill from '../../components/organisms/editor/PriceSourcePill.js';
import {
  getLineTotal,
  isSuggestedLine,
  parseFormLine,
} from '../../services/editor/index.js';
import { spacing } from '../../theme/index.js';

/** The expanded line's price source and total, updated as it is typed. */
const LineTotalRow = ({ control, index, format, onConfirmPrice }) => {
  const formLine = useWatch({ control, name: `lines.${index}` });
  const line = parseFormLine(formLine, format);
  const total = getLineTotal(line);

  return (
    total !== null && (
      <View style={styles.row}>
        <PriceSourcePill priceSource={line.priceSource} style={styles.pill} />
        {isSuggestedLine(line) && (
          <Button
            label="Confirm"
            accessibilityLabel="Confirm price"
            variant="ghost"
            size="small"
            onPress={onConfirmPrice}
            style={styles.confirm}
          />
        )}
        <Text variant="heading" tabular style={styles.total}>
          {formatAmount(total, format)}
        </Text>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pill: { alignSelf: 'center' },
  // The row keeps its height when the button unmounts, so nothing moves while typing.
  confirm: { marginVertical: -10, paddingHorizontal: spacing.xs },
  total: { marginStart: 'auto' },
});

export default LineTotalRow;
