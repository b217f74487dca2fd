import {
  addDays,
  createDocument,
  createLine,
  formatDocumentNumber,
  markReceived,
  markSent,
} from '@chalkbill/core';

import { writeInBatches } from '../../src/services/records/index.js';
import { getOpenAccount } from '../../src/store/index.js';

const FIRST_DATE = '2017-01-01';
const SPAN_DAYS = 3650;
const LINE_COUNT = 8;
const CLIENT_COUNT = 400;
const UNPAID_INTERVAL = 20;

const createLines = () =>
  Array.from({ length: LINE_COUNT }, (_, index) =>
    createLine({
      description: `Prepare, prime and paint walls and ceiling, room ${
        index + 1
      }`,
      quantity: index + 1,
      unit: 'hr',
      unitPrice: 6500,
    }),
  );

/** Sent 8-line invoices spread over ten years, oldest first. One in twenty is unpaid. */
export const createSampleInvoices = (profile, count) =>
  Array.from({ length: count }, (_, index) => {
    const today = addDays(FIRST_DATE, Math.floor((index * SPAN_DAYS) / count));
    const context = {
      profile,
      today,
      now: Date.parse(today) + index,
      deviceId: 'sample',
    };
    const clientNumber = index % CLIENT_COUNT;
    const draft = createDocument(
      {
        type: 'invoice',
        number: formatDocumentNumber('OLD-', index + 1),
        clientSnapshot: {
          name: `Client ${clientNumber}`,
          email: `client${clientNumber}@example.com`,
          phone: '555 0100',
          address: `${clientNumber} Mill Lane\nSpringfield`,
          taxId: '',
        },
        lines: createLines(),
      },
      context,
    );
    const sent = markSent(draft, { channel: 'manual' }, context);
    return index % UNPAID_INTERVAL === 0 ? sent : markReceived(sent, context);
  });

/** Stores records as a restore does: unchanged and unqueued. */
export const putRecords = (store, collection, records) =>
  writeInBatches(
    store.dispatch(getOpenAccount()),
    records,
    (transaction, record) => transaction.putRecord(collection, record),
  );
