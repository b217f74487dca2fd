import Papa from 'papaparse';

/** Parses exported CSV text into objects keyed by heading. */
export const parseCsvRows = text =>
  Papa.parse(text, { header: true, skipEmptyLines: true }).data;
