import { useController } from 'react-hook-form';
import { FormTextField, LogoField, PageIntro } from '../../components/index.js';
import { useLogoPicker } from '../../hooks/useLogoPicker.js';
import LetterheadPreview from './LetterheadPreview.js';
import SignedInAccount from './SignedInAccount.js';

const BusinessStep = ({ control }) => {
  const { field } = useController({ control, name: 'logoId' });
  const logoFieldProps = useLogoPicker({
    logoId: field.value,
    onChange: field.onChange,
  });

  return (
    <>
      <PageIntro title="Your business">
        This goes at the top of everything you send.
      </PageIntro>
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        icon="storefront-outline"
        autoCapitalize="words"
        textContentType="organizationName"
        enterKeyHint="done"
      />
      <LogoField {...logoFieldProps} />
      <LetterheadPreview control={control} />
      <SignedInAccount />
    </>
  );
};

export default BusinessStep;
