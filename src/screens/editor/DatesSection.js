import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { addDays, countDaysBetween } from '@chalkbill/core';
import {
  CurrencyPicker,
  DateField,
  FormField,
  SectionHeader,
} from '../../components/index.js';
import FieldRow from '../../components/organisms/editor/FieldRow.js';
import { spacing } from '../../theme/index.js';

const END_DATE_FIELDS = {
  estimate: { name: 'validUntil', label: 'Valid until' },
  invoice: { name: 'dueDate', label: 'Due date' },
};

const LOCKED_HINT = "A payment is recorded, so the currency can't change.";

const DateFields = memo(({ control, type }) => {
  const endDateProps = END_DATE_FIELDS[type];
  const { field: issueDateField } = useController({
    control,
    name: 'issueDate',
  });
  const { field: endDateField } = useController({
    control,
    name: endDateProps.name,
  });

  // The payment term or validity period keeps its length.
  const handleIssueDateChange = issueDate => {
    if (endDateField.value) {
      const dayCount = countDaysBetween(
        issueDateField.value,
        endDateField.value,
      );
      endDateField.onChange(addDays(issueDate, dayCount));
    }
    issueDateField.onChange(issueDate);
  };

  return (
    <FieldRow minWidths={[156, 176]}>
      <FormField
        control={control}
        component={DateField}
        name="issueDate"
        label="Issue date"
        onChange={handleIssueDateChange}
      />
      <FormField
        control={control}
        component={DateField}
        minimumDate={issueDateField.value}
        clearable
        {...endDateProps}
      />
    </FieldRow>
  );
});

const DatesSection = ({
  control,
  type,
  currency,
  isCurrencyLocked,
  onChangeCurrency,
}) => (
  <View style={styles.section}>
    <SectionHeader title="Details" />
    <DateFields control={control} type={type} />
    <CurrencyPicker
      value={currency}
      disabled={isCurrencyLocked}
      hint={isCurrencyLocked ? LOCKED_HINT : undefined}
      onChange={onChangeCurrency}
    />
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.lg, marginTop: spacing.sm },
});

export default memo(DatesSection);
