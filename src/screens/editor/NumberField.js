import { FormTextField } from '../../components/index.js';

/** Selects its figure on focus, so that typing replaces it. */
const NumberField = props => (
  <FormTextField inputMode="decimal" selectTextOnFocus {...props} />
);

export default NumberField;
