import { getRegionSuggestions } from '@chalkbill/core';
import {
  CurrencyPicker,
  FormField,
  FormTextField,
  PageIntro,
} from '../../components/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import TotalsPreview from './TotalsPreview.js';

const MoneyStep = ({ control }) => {
  const { taxName } = getRegionSuggestions(useFormatters().region);

  return (
    <>
      <PageIntro title="How you charge">
        New documents start with these. You can change them on any job.
      </PageIntro>
      <FormField
        control={control}
        name="currency"
        component={CurrencyPicker}
        icon="cash-outline"
      />
      <FormTextField
        control={control}
        name="taxRatePct"
        label={`${taxName} rate`}
        icon="receipt-outline"
        placeholder="0"
        suffix="%"
        inputMode="decimal"
        hint="Leave this empty if you don’t charge tax."
      />
      <TotalsPreview control={control} taxName={taxName} />
    </>
  );
};

export default MoneyStep;
