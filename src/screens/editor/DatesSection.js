import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWatch } from 'react-hook-form';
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
  const issueDate = useWatch({ control, name: 'issueDate' });

  return (
    <FieldRow minWidths={[156, 176]}>
      <FormField
        control={control}
        component={DateField}
        name="issueDate"
        label="Issue date"
      />
      <FormField
        control={control}
        component={DateField}
        minimumDate={issueDate}
        clearable
        {...END_DATE_FIELDS[type]}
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

export default DatesSection;
