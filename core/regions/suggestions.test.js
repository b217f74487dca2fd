import { createProfile } from '../documents/index.js';
import { getPaperFormat, getRegionSuggestions } from './index.js';

test.each([
  ['US', 'Sales tax', 'letter'],
  ['CA', 'GST/HST', 'letter'],
  ['GB', 'VAT', 'a4'],
  ['NL', 'VAT', 'a4'],
  ['AU', 'GST', 'a4'],
  ['KE', 'Tax', 'a4'],
])('%s suggests %j and %s paper', (region, taxName, paperFormat) => {
  expect(getRegionSuggestions(region)).toMatchObject({ taxName, paperFormat });
});

test("the profile's paper format overrides the region's", () => {
  expect(getPaperFormat({ paperFormat: 'a4' }, 'US')).toBe('a4');
});

test.each([
  [10, 'Tax Invoice'],
  [0, ''],
])(
  'a new Australian profile with a rate of %d has the invoice title %j',
  (taxRatePct, expected) => {
    expect(createProfile({ taxRatePct }, { region: 'AU' }).invoiceTitle).toBe(
      expected,
    );
  },
);
