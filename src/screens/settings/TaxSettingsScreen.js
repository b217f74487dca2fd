import { getRegionSuggestions } from '@chalkbill/core';
import { useFormState, useWatch } from 'react-hook-form';
import {
  Chip,
  ChipRow,
  Collapsible,
  CurrencyPicker,
  FormField,
  FormTextField,
  ListGroup,
  SwitchRow,
} from '../../components/index.js';
import FieldRow from '../../components/organisms/editor/FieldRow.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useProfileForm } from '../../hooks/profile/useProfileForm.js';
import ProfileFormPage from './ProfileFormPage.js';

const FIELD_NAMES = [
  'currency',
  'taxName',
  'taxRatePct',
  'pricesIncludeTax',
  'secondTax',
];
const NAME_AND_RATE_WIDTHS = [150, 120];

const SecondTaxSection = ({ form: { control, setValue }, suggestedTaxes }) => {
  const { formatDecimal } = useFormatters();
  const { errors } = useFormState({ control, name: 'secondTax' });
  const secondTax = useWatch({ control, name: 'secondTax' });

  const handleSuggestion = ({ name, ratePct }) =>
    setValue(
      'secondTax',
      { name, ratePct: formatDecimal(ratePct) },
      { shouldDirty: true, shouldValidate: true },
    );

  return (
    <Collapsible
      icon="layers-outline"
      title="Second tax"
      summary={secondTax.name || 'None'}
      initiallyExpanded={secondTax.name !== ''}
      forceExpanded={Boolean(errors.secondTax)}
    >
      {suggestedTaxes.length > 0 && (
        <ChipRow wrap label="Suggested taxes">
          {suggestedTaxes.map(tax => (
            <Chip
              key={tax.name}
              label={tax.name}
              detail={`${formatDecimal(tax.ratePct)}%`}
              onPress={() => handleSuggestion(tax)}
            />
          ))}
        </ChipRow>
      )}
      <FieldRow minWidths={NAME_AND_RATE_WIDTHS}>
        <FormTextField
          control={control}
          name="secondTax.name"
          label="Second tax name"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="secondTax.ratePct"
          label="Second tax rate"
          suffix="%"
          inputMode="decimal"
        />
      </FieldRow>
    </Collapsible>
  );
};

const TaxSettingsScreen = () => {
  const form = useProfileForm(FIELD_NAMES);
  const { control } = form;
  const { taxName, secondTaxes } = getRegionSuggestions(useFormatters().region);

  return (
    <ProfileFormPage
      title="Currency and tax"
      intro="New documents start with these. Existing ones keep their own."
      form={form}
    >
      <FormField control={control} name="currency" component={CurrencyPicker} />
      <FieldRow minWidths={NAME_AND_RATE_WIDTHS}>
        <FormTextField
          control={control}
          name="taxName"
          label="Tax name"
          placeholder="Tax"
          hint={`Usually “${taxName}”`}
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="taxRatePct"
          label="Tax rate"
          placeholder="0"
          suffix="%"
          inputMode="decimal"
        />
      </FieldRow>
      <ListGroup>
        <FormField
          control={control}
          name="pricesIncludeTax"
          component={SwitchRow}
          icon="pricetag-outline"
          label="Prices include tax"
          description="Tax is shown, not added on top"
        />
      </ListGroup>
      <SecondTaxSection form={form} suggestedTaxes={secondTaxes} />
    </ProfileFormPage>
  );
};

export default TaxSettingsScreen;
