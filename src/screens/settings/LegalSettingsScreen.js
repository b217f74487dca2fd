import { getRegionSuggestions } from '@chalkbill/core';
import { FormTextField } from '../../components/index.js';
import FieldRow from '../../components/organisms/editor/FieldRow.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useProfileForm } from '../../hooks/profile/useProfileForm.js';
import BusinessIdFields from './BusinessIdFields.js';
import FormSection from './FormSection.js';
import ProfileFormPage from './ProfileFormPage.js';

const FIELD_NAMES = [
  'businessIds',
  'estimateTitle',
  'invoiceTitle',
  'legalNote',
];

const LegalSettingsScreen = () => {
  const form = useProfileForm(FIELD_NAMES);
  const { control } = form;
  const suggestions = getRegionSuggestions(useFormatters().region);

  return (
    <ProfileFormPage
      title="Legal details"
      intro="What your country asks you to print. The suggestions follow this phone’s region."
      form={form}
    >
      <FormSection title="Business numbers">
        <BusinessIdFields
          control={control}
          suggestedLabels={suggestions.businessIdLabels}
        />
      </FormSection>
      <FormSection title="Wording">
        <FieldRow minWidths={[130, 130]}>
          <FormTextField
            control={control}
            name="estimateTitle"
            label="Estimate title"
            placeholder="Estimate"
            hint={`Usually “${suggestions.estimateTitle}”`}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="invoiceTitle"
            label="Invoice title"
            placeholder="Invoice"
            hint={`Usually “${suggestions.invoiceTitle}”`}
            autoCapitalize="words"
          />
        </FieldRow>
        <FormTextField
          control={control}
          name="legalNote"
          label="Legal note"
          hint="Printed on every document: a tax exemption, your registered office, a licensing notice."
          multiline
        />
      </FormSection>
    </ProfileFormPage>
  );
};

export default LegalSettingsScreen;
