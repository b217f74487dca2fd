import { PageIntro } from '../../components/index.js';
import ContactFields from '../profile/ContactFields.js';
import LetterheadPreview from './LetterheadPreview.js';

const ContactStep = ({ control }) => (
  <>
    <PageIntro title="Contact details">
      Printed under your name. All are optional.
    </PageIntro>
    <ContactFields control={control} />
    <LetterheadPreview control={control} />
  </>
);

export default ContactStep;
