const LETTER_REGIONS = new Set(
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '),
);

const EU_REGIONS =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(
    ' ',
  );

const DEFAULT_SUGGESTIONS = {
  taxName: 'Tax',
  estimateTitle: 'Estimate',
  invoiceTitle: 'Invoice',
  businessIdLabels: ['Tax ID', 'Registration no.'],
  clientTaxIdLabel: 'Tax ID',
  secondTaxes: [],
};

const VAT_SUGGESTIONS = {
  taxName: 'VAT',
  estimateTitle: 'Quote',
  businessIdLabels: ['VAT no.', 'Company no.'],
  clientTaxIdLabel: 'VAT no.',
};

const SUGGESTIONS_BY_REGION = {
  ...Object.fromEntries(
    [...EU_REGIONS, 'GB'].map(region => [region, VAT_SUGGESTIONS]),
  ),
  US: { taxName: 'Sales tax', businessIdLabels: ['License no.', 'EIN'] },
  CA: {
    taxName: 'GST/HST',
    businessIdLabels: ['GST/HST no.', 'QST no.', 'PST no.', 'Licence no.'],
    clientTaxIdLabel: 'GST/HST no.',
    secondTaxes: [
      { name: 'QST', ratePct: 9.975 },
      { name: 'PST (BC)', ratePct: 7 },
      { name: 'PST (SK)', ratePct: 6 },
      { name: 'RST (MB)', ratePct: 7 },
    ],
  },
  AU: {
    taxName: 'GST',
    estimateTitle: 'Quote',
    invoiceTitle: 'Tax Invoice',
    businessIdLabels: ['ABN', 'Licence no.'],
    clientTaxIdLabel: 'ABN',
  },
  NZ: {
    taxName: 'GST',
    estimateTitle: 'Quote',
    invoiceTitle: 'Tax Invoice',
    businessIdLabels: ['GST no.', 'NZBN'],
    clientTaxIdLabel: 'NZBN',
  },
};

export const CLIENT_TAX_ID_LABELS = Object.values(SUGGESTIONS_BY_REGION)
  .map(suggestions => suggestions.clientTaxIdLabel)
  .filter(Boolean);

/** Returns the labels and paper size customary in `region`, an ISO 3166-1 alpha-2 code. */
export const getRegionSuggestions = region => ({
  ...DEFAULT_SUGGESTIONS,
  ...SUGGESTIONS_BY_REGION[region],
  paperFormat: LETTER_REGIONS.has(region) ? 'letter' : 'a4',
});

/** "Tax Invoice" is only for businesses that charge tax. '' selects the standard title. */
export const getDefaultInvoiceTitle = (taxRatePct, region) =>
  taxRatePct > 0 ? SUGGESTIONS_BY_REGION[region]?.invoiceTitle ?? '' : '';

export const getPaperFormat = (profile, region) =>
  profile.paperFormat ?? getRegionSuggestions(region).paperFormat;
