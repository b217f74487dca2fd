import { useController } from 'react-hook-form';
import { FormTextField, LogoField } from '../../components/index.js';
import { useLogoPicker } from '../../hooks/media/useLogoPicker.js';

const IdentityFields = ({ control }) => {
  const { field } = useController({ control, name: 'logoId' });
  const logoFieldProps = useLogoPicker({
    logoId: field.value,
    onChange: field.onChange,
  });

  return (
    <>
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
    </>
  );
};

export default IdentityFields;
