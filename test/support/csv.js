import Papa from 'papaparse';

/** Parses exported CSV text into objects keyed by heading. */
export const parseCsvRows = text =>
  Papa.parse(text, { header: true, skipEmptyLines: true }).data;

// Independent of core's parser: an amount printed with the wrong number of decimals fails.
export const parseMinorUnits = text => Number(text.replace(/[^\d-]/g, ''));
