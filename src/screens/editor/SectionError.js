import { useFormState } from 'react-hook-form';
import { Announcement } from '../../components/index.js';

/** Shows the error of a form value that has no text field of its own. */
const SectionError = ({ control, name }) => {
  const error = useFormState({ control, name }).errors[name];
  const message = error?.root?.message ?? error?.message;

  return (
    Boolean(message) && (
      <Announcement message={message} variant="caption" color="danger" />
    )
  );
};

export default SectionError;
