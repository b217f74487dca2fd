import { getRegionSuggestions, getTemplate } from '@chalkbill/core';
import { useController, useWatch } from 'react-hook-form';
import { FormField, SegmentedControl } from '../../components/index.js';
import TemplateStrip from '../../components/organisms/sending/TemplateStrip.js';
import { getPageFormatOption } from '../../config/pageFormats.js';
import { useExportGate } from '../../hooks/sending/useExportGate.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { usePaidGate } from '../../hooks/billing/usePaidGate.js';
import { useProfileForm } from '../../hooks/profile/useProfileForm.js';
import BrandColorField from './BrandColorField.js';
import FormSection from './FormSection.js';
import ProfileFormPage from './ProfileFormPage.js';

const FIELD_NAMES = ['defaultTemplateId', 'brandColor', 'paperFormat'];
const PAPER_OPTIONS = ['letter', 'a4'].map(getPageFormatOption);

const StyleSettingsScreen = () => {
  const { region } = useFormatters();
  const { isTemplateLocked } = useExportGate();
  const { ensureAccess } = usePaidGate();
  const form = useProfileForm(FIELD_NAMES, {
    confirmChanges: ({ defaultTemplateId }) =>
      defaultTemplateId && getTemplate(defaultTemplateId).premium
        ? ensureAccess('template')
        : true,
  });
  const { control } = form;
  const brandColor = useWatch({ control, name: 'brandColor' });
  const { field: paperField } = useController({ control, name: 'paperFormat' });

  return (
    <ProfileFormPage
      title="Document style"
      intro="How new estimates and invoices look."
      form={form}
    >
      <FormSection title="Template">
        <FormField
          control={control}
          name="defaultTemplateId"
          component={TemplateStrip}
          brandColor={brandColor}
          isTemplateLocked={isTemplateLocked}
        />
      </FormSection>
      <FormSection title="Brand color">
        <FormField
          control={control}
          name="brandColor"
          component={BrandColorField}
        />
      </FormSection>
      <FormSection title="Paper">
        <SegmentedControl
          label="Paper"
          options={PAPER_OPTIONS}
          value={paperField.value ?? getRegionSuggestions(region).paperFormat}
          onChange={paperField.onChange}
        />
      </FormSection>
    </ProfileFormPage>
  );
};

export default StyleSettingsScreen;
