import { FormTextField } from '../../components/index.js';
import FieldRow from '../../components/organisms/editor/FieldRow.js';
import { useProfileForm } from '../../hooks/profile/useProfileForm.js';
import FormSection from './FormSection.js';
import ProfileFormPage from './ProfileFormPage.js';

const FIELD_NAMES = [
  'paymentInstructions',
  'paymentLink',
  'iban',
  'defaultDueDays',
  'defaultValidDays',
  'terms',
];

const PaymentSettingsScreen = () => {
  const form = useProfileForm(FIELD_NAMES);
  const { control } = form;

  return (
    <ProfileFormPage
      title="Getting paid"
      intro="Tell clients how and when to pay. All of it is optional."
      form={form}
    >
      <FormSection title="How to pay">
        <FormTextField
          control={control}
          name="paymentInstructions"
          label="Payment instructions"
          hint="Your bank details, or other ways to pay you."
          multiline
        />
        <FormTextField
          control={control}
          name="paymentLink"
          label="Payment link"
          icon="qr-code-outline"
          hint="Your own payment page. It’s printed with a QR code."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="iban"
          label="IBAN"
          hint="With no payment link, a balance in euros gets a QR code for a bank transfer."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormSection>
      <FormSection title="When to pay">
        <FieldRow minWidths={[160, 160]}>
          <FormTextField
            control={control}
            name="defaultDueDays"
            label="Invoices due in"
            suffix="days"
            hint="Empty: no due date"
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="defaultValidDays"
            label="Estimates valid for"
            suffix="days"
            hint="Empty: no expiry"
            inputMode="numeric"
          />
        </FieldRow>
        <FormTextField
          control={control}
          name="terms"
          label="Terms"
          hint="Late fees, warranty, cancellations."
          multiline
        />
      </FormSection>
    </ProfileFormPage>
  );
};

export default PaymentSettingsScreen;
