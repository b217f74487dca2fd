import { FormTextField, PageIntro } from '../../components/index.js';
import LetterheadPreview from './LetterheadPreview.js';

const ContactStep = ({ control }) => (
  <>
    <PageIntro title="Contact details">
      Printed under your name. All are optional.
    </PageIntro>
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
    <LetterheadPreview control={control} />
  </>
);

export default ContactStep;
