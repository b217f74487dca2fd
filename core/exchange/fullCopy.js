import { mapSingleBatch } from './mapBatches.js';
import { resolveDocuments } from './resolveDocuments.js';

const FULL_COPY_VERSION = 1;

// Lets other software use the copy without reimplementing the bookkeeping rules.
const addDerivedFields = ({ document, state }) => {
  const { status, outcome, totals, paid, balance } = state;
  return { ...document, derived: { status, outcome, totals, paid, balance } };
};

/** Returns every record of an account as JSON text. Amounts are integer minor units. */
export const buildFullCopy = async (
  records,
  { today, mapBatches = mapSingleBatch },
) => {
  const documents = await resolveDocuments(records, { today, mapBatches });
  return JSON.stringify({
    format: 'chalkbill',
    version: FULL_COPY_VERSION,
    exportDate: today,
    profile: records.profile,
    clients: records.clients,
    documents: documents.map(addDerivedFields),
    prices: records.prices,
    media: records.media,
  });
};
