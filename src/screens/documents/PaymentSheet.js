import { getCurrencySymbol } from '@chalkbill/core';
import {
  Banner,
  Button,
  DateField,
  FormField,
  FormTextField,
  Sheet,
} from '../../components/index.js';
import PaymentMethodPicker from '../../components/organisms/detail/PaymentMethodPicker.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { usePaymentForm } from '../../hooks/documents/usePaymentForm.js';
import NumberField from '../editor/NumberField.js';

const getEntryNoun = (entry, document) => {
  if (entry.kind === 'refund') {
    return 'refund';
  }
  const isOnEstimate =
    document.type === 'estimate' || entry.documentId !== document.id;
  return isOnEstimate ? 'deposit' : 'payment';
};

const PaymentSheet = ({ view, paymentEntry }) => {
  const { document, state } = view;
  const { entry, isOpen } = paymentEntry;
  const paymentForm = usePaymentForm(view, paymentEntry);
  const { control, error } = paymentForm;
  const { locale, formatAmount } = useFormatters();
  const noun = getEntryNoun(entry, document);
  const hasOnlyDate = entry.kind === 'settled';
  const paid = formatAmount(state.paid, document.currency);
  const total = formatAmount(state.total, document.currency);

  return (
    <Sheet
      visible={isOpen}
      title={entry.isNew ? `Record ${noun}` : `Correct ${noun}`}
      subtitle={`${document.number} · ${paid} of ${total} paid`}
      onClose={paymentForm.closeForm}
    >
      {!hasOnlyDate && (
        <>
          <NumberField
            control={control}
            name="amount"
            label="Amount"
            prefix={getCurrencySymbol(entry.currency, { locale })}
          />
          <FormField
            control={control}
            name="method"
            component={PaymentMethodPicker}
          />
        </>
      )}
      <FormField
        control={control}
        name="date"
        component={DateField}
        label="Date"
      />
      {!hasOnlyDate && (
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Optional"
        />
      )}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={`Save ${noun}`}
        loading={paymentForm.isSaving}
        onPress={paymentForm.submitForm}
      />
      {!entry.isNew && (
        <Button
          icon="trash-outline"
          label={`Remove ${noun}`}
          variant="danger"
          onPress={paymentForm.removeEntry}
        />
      )}
    </Sheet>
  );
};

export default PaymentSheet;
