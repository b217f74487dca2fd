import { DEMO_ACCOUNT } from './account.js';
import { DEMO_DOCUMENTS } from './documents.js';
import { DEMO_PRICES } from './prices.js';

export const DEMO_BUSINESS = {
  profile: {
    name: DEMO_ACCOUNT.businessName,
    trade: 'painting',
    currency: 'USD',
    taxRatePct: 5.5,
    address: '214 Foundry Road\nMadison, WI 53703',
    phone: '(608) 555-0142',
    email: 'hello@alderfinch.example',
    brandColor: '#1f6f5c',
    businessIds: [{ label: 'License', value: 'PC-104782' }],
    paymentInstructions:
      'Pay by bank transfer, or by check to Alder & Finch Painting.',
    terms: 'Workmanship is guaranteed for two years.',
  },
  clients: [
    {
      name: 'Helen Marsh',
      email: 'helen.marsh@example.com',
      phone: '(608) 555-0117',
      address: '4 Mill Lane\nMadison, WI 53711',
      notes: 'Keep the side gate shut for the dog.',
    },
    {
      name: 'Northgate Rentals',
      email: 'accounts@northgate.example',
      phone: '(608) 555-0190',
      address: '1200 Commerce Drive, Suite 5\nMiddleton, WI 53562',
      notes: 'Needs an order number on each invoice.',
    },
    {
      name: 'Priya Raman',
      email: 'priya.raman@example.com',
      phone: '(608) 555-0163',
      address: '37 Orchard Court\nVerona, WI 53593',
    },
    {
      name: 'Café Lumière',
      email: 'owner@cafelumiere.example',
      phone: '(608) 555-0128',
      address: '509 Market Street\nMadison, WI 53703',
    },
    {
      name: 'Tom Okafor',
      email: 'tom.okafor@example.com',
      phone: '(608) 555-0155',
      address: '76 Heron Way\nMonona, WI 53716',
    },
    {
      name: 'Daniel Reyes',
      email: 'daniel.reyes@example.com',
      phone: '(608) 555-0171',
      address: '18 Quarry Hill Road\nFitchburg, WI 53711',
    },
  ],
  prices: Object.values(DEMO_PRICES),
  documents: DEMO_DOCUMENTS,
};
