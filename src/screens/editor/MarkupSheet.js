import { StyleSheet, View } from 'react-native';
import { applyMarkup, formatCount } from '@chalkbill/core';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import {
  Button,
  Chip,
  ChipRow,
  Icon,
  ListRow,
  SectionHeader,
  Sheet,
  TextField,
} from '../../components/index.js';
import { useExclusiveRunner } from '../../hooks/common/useExclusiveRunner.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useMarkup } from '../../hooks/editor/useMarkup.js';
import { spacing } from '../../theme/index.js';

const COMMON_PERCENTAGES = ['10', '15', '20', '30'];

const MarkupLineRow = ({ line, currency, selected, onPress }) => {
  const { formatAmount } = useFormatters();
  const prices = [line.basePrice, line.unitPrice]
    .filter(amount => amount !== null)
    .map(amount => formatAmount(amount, currency));

  return (
    <ListRow
      role="checkbox"
      aria-checked={selected}
      leading={
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={selected ? 'primaryText' : 'textSecondary'}
        />
      }
      title={line.description}
      subtitle={prices.join(' → ')}
      showChevron={false}
      onPress={onPress}
      style={styles.row}
    />
  );
};

const MarkupForm = ({ formLines, currency, onTransformLines, onClose }) => {
  const { locale } = useFormatters();
  const runTask = useExclusiveRunner();
  const { markup, lineIds, text, setText, ...selection } = useMarkup(
    formLines,
    { currency, locale },
  );
  const itemCount = formatCount(lineIds.length, 'item');

  const handleApply = () => {
    onTransformLines(
      lines => applyMarkup(lines, markup),
      markup.markupPct === 0 ? 'Markup removed' : `Marked up ${itemCount}`,
    );
    onClose();
  };

  const header = (
    <View style={styles.header}>
      <TextField
        label="Markup"
        hint="0 removes a markup."
        suffix="%"
        inputMode="decimal"
        value={text}
        error={selection.errorMessage}
        onChangeText={setText}
      />
      <ChipRow wrap label="Common percentages">
        {COMMON_PERCENTAGES.map(percentage => (
          <Chip
            key={percentage}
            label={`${percentage}%`}
            selected={text === percentage}
            onPress={() => setText(percentage)}
          />
        ))}
      </ChipRow>
      <SectionHeader
        title="Apply to"
        variant="eyebrow"
        actionLabel={selection.areAllSelected ? 'Select none' : 'Select all'}
        onAction={selection.toggleAllLines}
      />
    </View>
  );

  return (
    <>
      <BottomSheetFlatList
        data={selection.lines}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item: line }) => (
          <MarkupLineRow
            line={line}
            currency={currency}
            selected={lineIds.includes(line.id)}
            onPress={() => selection.toggleLine(line.id)}
          />
        )}
      />
      <Button
        label={`Apply to ${itemCount}`}
        disabled={markup === null || lineIds.length === 0}
        onPress={() => runTask(handleApply)}
        style={styles.apply}
      />
    </>
  );
};

const MarkupSheet = ({ visible, ...formProps }) => (
  <Sheet
    visible={visible}
    title="Mark up prices"
    subtitle="Your client sees only the final prices."
    scroll={false}
    onClose={formProps.onClose}
  >
    <MarkupForm {...formProps} />
  </Sheet>
);

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: 10 },
  row: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  apply: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
});

export default MarkupSheet;
