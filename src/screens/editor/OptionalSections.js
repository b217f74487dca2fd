import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRegionSuggestions } from '@chalkbill/core';
import { useFormState, useWatch } from 'react-hook-form';
import {
  Collapsible,
  DateField,
  FormField,
  FormTextField,
  SwitchRow,
} from '../../components/index.js';
import FieldRow from '../../components/organisms/editor/FieldRow.js';
import { EDITOR_SECTION_FIELDS } from '../../config/editorSections.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import AdjustmentField from './AdjustmentField.js';
import NumberField from './NumberField.js';

const joinSummary = parts => parts.filter(Boolean).join(' · ');

/** Expands when one of its fields has an error. */
const FormCollapsible = ({ control, section, registerTarget, ...props }) => {
  const fieldNames = EDITOR_SECTION_FIELDS[section];
  const { errors } = useFormState({ control, name: fieldNames });

  return (
    <View ref={registerTarget(section)}>
      <Collapsible
        forceExpanded={fieldNames.some(name => errors[name])}
        {...props}
      />
    </View>
  );
};

const DepositSection = props => {
  const { control } = props;
  const [deposit, depositType, currency] = useWatch({
    control,
    name: ['deposit', 'depositType', 'currency'],
  });
  const unit = depositType === 'percent' ? '%' : ` ${currency}`;

  return (
    <FormCollapsible
      section="deposit"
      icon="wallet-outline"
      title="Deposit"
      summary={
        deposit ? `${deposit}${unit} up front` : 'Ask for money up front'
      }
      {...props}
    >
      <AdjustmentField
        control={control}
        name="deposit"
        typeName="depositType"
        label="Deposit"
      />
    </FormCollapsible>
  );
};

const TaxSection = props => {
  const { control } = props;
  const { region } = useFormatters();
  const { taxName: regionTaxName, secondTaxes } = getRegionSuggestions(region);
  const [taxName, secondTaxName, pricesIncludeTax] = useWatch({
    control,
    name: ['taxName', 'secondTax.name', 'pricesIncludeTax'],
  });
  const summary = joinSummary([
    taxName,
    secondTaxName,
    pricesIncludeTax && 'Included in prices',
  ]);

  return (
    <FormCollapsible
      section="tax"
      icon="calculator-outline"
      title="Tax options"
      summary={summary || 'Name, second tax, tax included'}
      {...props}
    >
      <FormTextField
        control={control}
        name="taxName"
        label="Tax name"
        placeholder={regionTaxName || 'Tax'}
      />
      <FieldRow minWidths={[136, 108]}>
        <FormTextField
          control={control}
          name="secondTax.name"
          label="Second tax"
          placeholder={secondTaxes[0]?.name ?? 'None'}
        />
        <NumberField
          control={control}
          name="secondTax.ratePct"
          label="Second rate"
          suffix="%"
        />
      </FieldRow>
      <FormField
        control={control}
        component={SwitchRow}
        name="pricesIncludeTax"
        label="Prices include tax"
        style={styles.switch}
      />
    </FormCollapsible>
  );
};

const JobSection = props => {
  const { control } = props;
  const { formatDate } = useFormatters();
  const [jobAddress, supplyDate, orderNumber] = useWatch({
    control,
    name: ['jobAddress', 'supplyDate', 'orderNumber'],
  });
  const summary = joinSummary([
    jobAddress.split('\n')[0],
    supplyDate && formatDate(supplyDate),
    orderNumber,
  ]);

  return (
    <FormCollapsible
      section="job"
      icon="location-outline"
      title="Job details"
      summary={summary || 'Address, supply date, order number'}
      {...props}
    >
      <FormTextField
        control={control}
        name="jobAddress"
        label="Job address"
        hint="If it isn’t the client’s address."
        multiline
      />
      <FormField
        control={control}
        component={DateField}
        name="supplyDate"
        label="Supply date"
        hint="When the work was done"
        clearable
      />
      <FormTextField
        control={control}
        name="orderNumber"
        label="Order number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormCollapsible>
  );
};

const OptionalSections = ({ type, ...sectionProps }) => (
  <>
    {type === 'estimate' && <DepositSection {...sectionProps} />}
    <TaxSection {...sectionProps} />
    <JobSection {...sectionProps} />
  </>
);

const styles = StyleSheet.create({
  switch: { paddingHorizontal: 0, paddingVertical: 0 },
});

export default memo(OptionalSections);
