import { getCurrencySymbol } from '@chalkbill/core';
import { useWatch } from 'react-hook-form';
import {
  Button,
  CurrencyPicker,
  FormField,
  FormTextField,
  Sheet,
} from '../../components/index.js';
import FieldRow from '../../components/organisms/editor/FieldRow.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import NumberField from '../editor/NumberField.js';

const PriceFields = ({ control, isNew }) => {
  const { locale } = useFormatters();
  const currency = useWatch({ control, name: 'currency' });

  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What is it?"
        autoFocus={isNew}
      />
      <FieldRow minWidths={[156, 100]}>
        <NumberField
          control={control}
          name="unitPrice"
          label="Unit price"
          prefix={getCurrencySymbol(currency, { locale })}
        />
        <FormTextField
          control={control}
          name="unit"
          label="Unit"
          placeholder="each"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldRow>
      <FormField control={control} name="currency" component={CurrencyPicker} />
    </>
  );
};

const PriceSheet = ({ priceForm }) => {
  const isNew = priceForm.price === null;

  return (
    <Sheet
      visible={priceForm.isOpen}
      title={isNew ? 'New price' : 'Edit price'}
      onClose={priceForm.closeForm}
    >
      <PriceFields control={priceForm.control} isNew={isNew} />
      <Button
        label="Save price"
        loading={priceForm.isSubmitting}
        onPress={priceForm.submitForm}
      />
      {!isNew && (
        <Button
          icon="trash-outline"
          label="Forget this price"
          variant="danger"
          onPress={priceForm.forgetPrice}
        />
      )}
    </Sheet>
  );
};

export default PriceSheet;
