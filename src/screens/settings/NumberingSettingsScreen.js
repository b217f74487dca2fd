import { createProfileFormSchema, formatDocumentNumber } from '@chalkbill/core';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField, Text } from '../../components/index.js';
import FieldRow from '../../components/organisms/editor/FieldRow.js';
import { useDialog } from '../../context/index.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useProfile } from '../../hooks/profile/useProfile.js';
import { useProfileForm } from '../../hooks/profile/useProfileForm.js';
import FormSection from './FormSection.js';
import ProfileFormPage from './ProfileFormPage.js';

const SEQUENCES = [
  {
    title: 'Estimates',
    prefixName: 'estimatePrefix',
    counterName: 'nextEstimateNo',
  },
  {
    title: 'Invoices',
    prefixName: 'invoicePrefix',
    counterName: 'nextInvoiceNo',
  },
];
const FIELD_NAMES = SEQUENCES.flatMap(({ prefixName, counterName }) => [
  prefixName,
  counterName,
]);

const NextNumberPreview = ({ control, prefixName, counterName }) => {
  const { locale } = useFormatters();
  const profile = useProfile();
  const counterField = useMemo(
    () => createProfileFormSchema({ locale, profile }).shape[counterName],
    [counterName, locale, profile],
  );
  const [prefix, counterText] = useWatch({
    control,
    name: [prefixName, counterName],
  });
  const { success, data: counter } = counterField.safeParse(counterText);

  return (
    success && (
      <Text color="textSecondary">
        {'The next one will be '}
        <Text variant="bodyStrong" color="primaryText">
          {formatDocumentNumber(prefix.trim(), counter)}
        </Text>
      </Text>
    )
  );
};

const SequenceFields = ({ control, title, prefixName, counterName }) => (
  <FormSection title={title}>
    <FieldRow minWidths={[130, 130]}>
      <FormTextField
        control={control}
        name={prefixName}
        label="Prefix"
        accessibilityLabel={`${title}: Prefix`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name={counterName}
        label="Next number"
        accessibilityLabel={`${title}: Next number`}
        inputMode="numeric"
      />
    </FieldRow>
    <NextNumberPreview
      control={control}
      prefixName={prefixName}
      counterName={counterName}
    />
  </FormSection>
);

const NumberingSettingsScreen = () => {
  const { confirm } = useDialog();
  const form = useProfileForm(FIELD_NAMES, {
    confirmChanges: changes =>
      !SEQUENCES.some(({ counterName }) => counterName in changes) ||
      confirm({
        title: 'Skip ahead?',
        message: 'Numbers only go up, so you can’t lower this again.',
        confirmLabel: 'Skip ahead',
        tone: 'warning',
      }),
  });

  return (
    <ProfileFormPage
      title="Numbering"
      intro="Coming from another app or a paper book? Set the next number to carry on your sequence."
      form={form}
    >
      {SEQUENCES.map(sequence => (
        <SequenceFields
          key={sequence.title}
          control={form.control}
          {...sequence}
        />
      ))}
    </ProfileFormPage>
  );
};

export default NumberingSettingsScreen;
