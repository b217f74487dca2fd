import { useState } from 'react';
import { View } from 'react-native';
import { getCurrencySymbol } from '@chalkbill/core';
import { Button, FormTextField, IconButton } from '../../components/index.js';
import FieldRow from '../../components/organisms/editor/FieldRow.js';
import { validateFilledField } from '../../hooks/editor/useEditorForm.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useLineEditor } from '../../hooks/editor/useLineEditor.js';
import { createThemedStyles, spacing } from '../../theme/index.js';
import DescriptionField from './DescriptionField.js';
import LineTaxFields from './LineTaxFields.js';
import LineTotalRow from './LineTotalRow.js';
import NumberField from './NumberField.js';

const LineEditor = ({ form, index, format, onDone, onDelete }) => {
  const styles = useStyles();
  const { control, setFocus } = form;
  const { formatAmount } = useFormatters();
  const { basePrice, initialFieldName, getPath, ...lineEditor } = useLineEditor(
    { form, index, format },
  );
  const [isTaxShown, setIsTaxShown] = useState(lineEditor.hasOwnTaxRate);

  return (
    <View role="group" aria-label={`Item ${index + 1}`} style={styles.editor}>
      <DescriptionField
        control={control}
        name={getPath('description')}
        format={format}
        autoFocus={initialFieldName === 'description'}
        onChangeText={lineEditor.changeDescription}
        onComplete={lineEditor.applyCompletion}
      />
      <FieldRow minWidths={[80, 72, 128]}>
        <NumberField
          control={control}
          name={getPath('quantity')}
          label="Quantity"
          autoFocus={initialFieldName === 'quantity'}
          returnKeyType="next"
          submitBehavior="submit"
          onBlur={() => validateFilledField(form, getPath('quantity'))}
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
            basePrice === null
              ? undefined
              : `${formatAmount(basePrice, format.currency)} before markup`
          }
          autoFocus={initialFieldName === 'unitPrice'}
          onChangeText={lineEditor.changeUnitPrice}
          onBlur={() => validateFilledField(form, getPath('unitPrice'))}
          onSubmitEditing={onDone}
        />
      </FieldRow>
      {isTaxShown && (
        <LineTaxFields control={control} name={getPath('taxRatePct')} />
      )}
      <LineTotalRow
        control={control}
        index={index}
        format={format}
        onConfirmPrice={lineEditor.confirmPrice}
      />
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
          style={styles.done}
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  done: { marginStart: 'auto' },
}));

export default LineEditor;
