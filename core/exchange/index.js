export { findDuplicateClients, findDuplicatePrices } from './duplicates.js';
export { buildFullCopy } from './fullCopy.js';
export { assertImportFileSize, decodeImportFile } from './importFile.js';
export { readClients } from './readClients.js';
export { readPrices } from './readPrices.js';
export { SPREADSHEET_NAMES, buildSpreadsheets } from './spreadsheets.js';
