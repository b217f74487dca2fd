import { useState } from 'react';
import { View } from 'react-native';
import { getCurrencySymbol } from '@chalkbill/core';
import {
  Button,
  FormTextField,
  IconButton,
  Text,
} from '../../components/index.js';
import DraftLineChips from '../../components/organisms/editor/DraftLineChips.js';
import FieldRow from '../../components/organisms/editor/FieldRow.js';
import PriceSourcePill from '../../components/organisms/editor/PriceSourcePill.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLineEditor } from '../../hooks/useLineEditor.js';
import { getLineTotal, isSuggestedLine } from '../../services/editor/index.js';
import { createThemedStyles, spacing } from '../../theme/index.js';
import LineTaxFields from './LineTaxFields.js';
import NumberField from './NumberField.js';

const LineEditor = ({ form, index, format, onDone, onDelete }) => {
  const styles = useStyles();
  const { control, setFocus } = form;
  const { formatAmount } = useFormatters();
  const { line, initialFieldName, completions, getPath, ...lineEditor } =
    useLineEditor({ form, index, format });
  const [isTaxShown, setIsTaxShown] = useState(lineEditor.hasOwnTaxRate);
  const total = getLineTotal(line);

  return (
    <View role="group" aria-label={`Item ${index + 1}`} style={styles.editor}>
      <FormTextField
        control={control}
        name={getPath('description')}
        label="Description"
        placeholder="What is it?"
        multiline
        autoFocus={initialFieldName === 'description'}
        onChangeText={lineEditor.changeDescription}
        inputStyle={styles.description}
      />
      {completions.length > 0 && (
        <DraftLineChips
          label="Matching items"
          draftLines={completions}
          icon="return-down-forward"
          format={format}
          onSelect={lineEditor.applyCompletion}
          style={styles.completions}
        />
      )}
      <FieldRow minWidths={[80, 72, 128]}>
        <NumberField
          control={control}
          name={getPath('quantity')}
          label="Quantity"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(getPath('unitPrice'))}
        />
        <FormTextField
          control={control}
          name={getPath('unit')}
          label="Unit"
          placeholder="each"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(getPath('unitPrice'))}
        />
        <NumberField
          control={control}
          name={getPath('unitPrice')}
          label="Unit price"
          prefix={getCurrencySymbol(format.currency, format)}
          hint={
            line.basePrice === null
              ? undefined
              : `${formatAmount(line.basePrice, format.currency)} before markup`
          }
          autoFocus={initialFieldName === 'unitPrice'}
          onChangeText={lineEditor.changeUnitPrice}
          onSubmitEditing={onDone}
        />
      </FieldRow>
      {isTaxShown && (
        <LineTaxFields control={control} name={getPath('taxRatePct')} />
      )}
      {total !== null && (
        <View style={styles.row}>
          <PriceSourcePill priceSource={line.priceSource} style={styles.pill} />
          {isSuggestedLine(line) && (
            <Button
              label="Confirm"
              accessibilityLabel="Confirm price"
              variant="ghost"
              size="small"
              onPress={lineEditor.confirmPrice}
              style={styles.confirm}
            />
          )}
          <Text variant="heading" tabular style={styles.trailing}>
            {formatAmount(total, format.currency)}
          </Text>
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon="trash-outline"
          label="Delete item"
          color="danger"
          onPress={onDelete}
        />
        {!isTaxShown && (
          <Button
            label="Item tax"
            variant="ghost"
            size="small"
            onPress={() => setIsTaxShown(true)}
          />
        )}
        <Button
          icon="checkmark"
          label="Done"
          variant="tinted"
          size="small"
          onPress={onDone}
          style={styles.trailing}
        />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  editor: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.raised,
  },
  description: { minHeight: 0 },
  completions: { marginVertical: -spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pill: { alignSelf: 'center' },
  // The row keeps its height when the button goes, so nothing moves while typing.
  confirm: { marginVertical: -10 },
  trailing: { marginStart: 'auto' },
}));

export default LineEditor;
