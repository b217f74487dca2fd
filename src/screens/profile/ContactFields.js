import { FormTextField } from '../../components/index.js';

const ContactFields = ({ control }) => (
  <>
    <FormTextField
      control={control}
      name="phone"
      label="Phone"
      icon="call-outline"
      inputMode="tel"
      autoComplete="tel"
    />
    <FormTextField
      control={control}
      name="email"
      label="Email"
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
    <FormTextField
      control={control}
      name="address"
      label="Address"
      multiline
      autoComplete="street-address"
      autoCapitalize="words"
    />
  </>
);

export default ContactFields;
