export { friendlyFormatIBAN as formatIban } from 'ibantools';
export { getPaperFormat, getRegionSuggestions } from './suggestions.js';
