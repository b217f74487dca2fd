import { DEMO_PRICES } from './prices.js';

/** @param quantities quantity by key of DEMO_PRICES */
const createLines = quantities =>
  Object.entries(quantities).map(([key, quantity]) => {
    const { description, unit, unitPrice } = DEMO_PRICES[key];
    return { description, unit, unitPrice, quantity, priceSource: 'priceBook' };
  });

const describePaidInvoice = (clientName, daysAgo, quantities) => ({
  type: 'invoice',
  clientName,
  daysAgo,
  lines: createLines(quantities),
  steps: [{ action: 'send' }, { action: 'receive', daysAgo: daysAgo - 9 }],
});

// Oldest first, so that the numbers rise with the dates.
export const DEMO_DOCUMENTS = [
  describePaidInvoice('Priya Raman', 232, { bedroom: 3, ceiling: 3, paint: 7 }),
  describePaidInvoice('Northgate Rentals', 198, {
    walls: 1150,
    trim: 180,
    paint: 8,
  }),
  describePaidInvoice('Tom Okafor', 171, {
    washing: 1,
    siding: 1640,
    preparation: 12,
  }),
  describePaidInvoice('Helen Marsh', 139, { washing: 1, deck: 420 }),
  describePaidInvoice('Café Lumière', 108, {
    walls: 860,
    door: 3,
    preparation: 6,
    paint: 6,
  }),
  describePaidInvoice('Northgate Rentals', 77, {
    walls: 1320,
    door: 7,
    paint: 9,
  }),
  {
    type: 'estimate',
    clientName: 'Daniel Reyes',
    daysAgo: 64,
    lines: createLines({ washing: 1, siding: 2100 }),
    steps: [{ action: 'send' }, { action: 'decline', daysAgo: 55 }],
  },
  describePaidInvoice('Priya Raman', 48, { cabinet: 22, preparation: 5 }),
  {
    type: 'invoice',
    clientName: 'Northgate Rentals',
    daysAgo: 31,
    orderNumber: 'PO-2291',
    jobAddress: 'Unit 4B, 88 Larch Street',
    lines: createLines({ bedroom: 2, door: 2, paint: 4 }),
    steps: [{ action: 'send' }, { action: 'remind', daysAgo: 10 }],
  },
  describePaidInvoice('Tom Okafor', 12, { door: 6, trim: 240 }),
  {
    type: 'estimate',
    clientName: 'Helen Marsh',
    daysAgo: 26,
    deposit: { amount: 120000 },
    notes: 'Living room, hall and stairs. We move and cover the furniture.',
    lines: createLines({ walls: 1100, trim: 160, preparation: 8, paint: 8 }),
    steps: [
      { action: 'send' },
      { action: 'accept', daysAgo: 24 },
      { action: 'pay', daysAgo: 23, amount: 120000, note: 'Deposit' },
      { action: 'convert', daysAgo: 5 },
      { action: 'send', daysAgo: 5 },
    ],
  },
  {
    type: 'estimate',
    clientName: 'Café Lumière',
    daysAgo: 6,
    notes: 'Work takes place after closing, over three evenings.',
    lines: createLines({ cabinet: 14, ceiling: 2, preparation: 4 }),
    steps: [{ action: 'send' }, { action: 'accept', daysAgo: 2 }],
  },
  {
    type: 'estimate',
    clientName: 'Daniel Reyes',
    daysAgo: 3,
    lines: createLines({ bedroom: 2, ceiling: 2, paint: 5 }),
    steps: [{ action: 'send' }],
  },
  {
    type: 'estimate',
    clientName: 'Priya Raman',
    daysAgo: 1,
    lines: createLines({ washing: 1, deck: 280 }),
  },
];
