export { friendlyFormatIBAN as formatIban } from 'ibantools';
export {
  CLIENT_TAX_ID_LABELS,
  getDefaultInvoiceTitle,
  getPaperFormat,
  getRegionSuggestions,
} from './suggestions.js';
