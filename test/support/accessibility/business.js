import { createBusiness } from '../business.js';

const LINES = [
  { description: 'Paint walls', quantity: 2, unit: 'room', unitPrice: 42500 },
  { description: 'Siding', quantity: 1, unit: 'job', unitPrice: 1150000 },
];

/**
 * Signs in to a free business with a Draft (EST-0001), a sent estimate
 * (EST-0002) and an overdue, part-paid invoice (INV-0001), each of 12,350.00.
 */
export const signInToTourBusiness = async phone =>
  phone.signIn(
    await createBusiness({
      clients: [{ name: 'Ann Lee', email: 'ann@example.com' }],
      prices: [{ description: 'Paint walls', unit: 'room', unitPrice: 42500 }],
      documents: [
        { type: 'estimate', lines: LINES },
        { type: 'estimate', lines: LINES, steps: [{ action: 'send' }] },
        {
          type: 'invoice',
          daysAgo: 45,
          lines: LINES,
          steps: [
            { action: 'send' },
            { action: 'pay', amount: 200000, daysAgo: 0 },
          ],
        },
      ],
    }),
  );
