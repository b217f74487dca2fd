import { PageIntro } from '../../components/index.js';
import IdentityFields from '../profile/IdentityFields.js';
import LetterheadPreview from './LetterheadPreview.js';
import SignedInAccount from './SignedInAccount.js';

const BusinessStep = ({ control }) => (
  <>
    <PageIntro title="Your business">
      This goes at the top of everything you send.
    </PageIntro>
    <IdentityFields control={control} />
    <LetterheadPreview control={control} />
    <SignedInAccount />
  </>
);

export default BusinessStep;
