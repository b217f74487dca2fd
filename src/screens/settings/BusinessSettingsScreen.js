import { FormField, SelectField } from '../../components/index.js';
import { TRADE_OPTIONS } from '../../config/trades.js';
import { useProfileForm } from '../../hooks/profile/useProfileForm.js';
import ContactFields from '../profile/ContactFields.js';
import IdentityFields from '../profile/IdentityFields.js';
import FormSection from './FormSection.js';
import ProfileFormPage from './ProfileFormPage.js';

const FIELD_NAMES = ['name', 'logoId', 'trade', 'phone', 'email', 'address'];

const BusinessSettingsScreen = () => {
  const form = useProfileForm(FIELD_NAMES);
  const { control } = form;

  return (
    <ProfileFormPage
      title="Business profile"
      intro="Shown on drafts and new documents. Sent ones stay as they went out."
      form={form}
    >
      <IdentityFields control={control} />
      <FormField
        control={control}
        name="trade"
        component={SelectField}
        label="Trade"
        options={TRADE_OPTIONS}
        hint="Shapes AI drafts and quick-add items."
      />
      <FormSection title="Contact details">
        <ContactFields control={control} />
      </FormSection>
    </ProfileFormPage>
  );
};

export default BusinessSettingsScreen;
