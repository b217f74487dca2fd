import { convertContact } from './contacts.js';
import { createCsvContactReader } from './csvContacts.js';
import { normalizeImportText } from './importFile.js';
import { mapRows } from './rows.js';
import { createVcardContactReader, isVcard } from './vcardContacts.js';

const READER_FACTORIES = {
  csv: createCsvContactReader,
  vcard: createVcardContactReader,
};

/**
 * Reads clients from CSV or vCard text. `skipped` and `warnings` hold {row, label, reason},
 * where `row` is the number of the spreadsheet row or of the card. A row with a
 * warning is also in `clients`. Throws a UserFacingError if the whole text is unusable.
 */
export const readClients = rawText => {
  const text = normalizeImportText(rawText);
  const format = isVcard(text) ? 'vcard' : 'csv';
  const { rows, readContact } = READER_FACTORIES[format](text);
  const { results, skipped } = mapRows(rows, row => ({
    row: row.number,
    ...convertContact(readContact(row)),
  }));
  return {
    format,
    clients: results.map(({ client }) => client),
    skipped,
    warnings: results
      .filter(({ warning }) => warning)
      .map(({ row, client, warning }) => ({
        row,
        label: client.name,
        reason: warning,
      })),
  };
};
