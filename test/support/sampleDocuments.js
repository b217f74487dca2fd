// prettier-ignore
const SAMPLE_LINES = [
  ['Protect floors and furniture, mask trim', 1, 'job', 12000],
  ['Fill cracks and sand walls smooth', 6.5, 'hr', 5500],
  ['Walls: two coats of washable matte, living room and hall', 840, 'sq ft', 185],
  ['Ceilings: stain block and one coat of flat white', 420, 'sq ft', 140],
  ['Baseboards and casings in satin enamel', 160, 'ft', 225],
  ['Six-panel doors, both sides', 4, 'each', 9500],
  ['Replace water-damaged drywall behind the radiator', 1, 'job', 21000],
  ['Strip wallpaper in the stairwell', 5, 'hr', 5500],
  ['Caulk windows and crown molding', 90, 'ft', 110],
  ['Low-odor interior paint', 9, 'gal', 5800],
  ['Primer and sundries', 1, 'lot', 8650],
  ['Clean up and haul away', 1, 'job', 7500],
];

export const createSampleLines = lineCount =>
  Array.from({ length: lineCount }, (_, index) => {
    const [description, quantity, unit, unitPrice] =
      SAMPLE_LINES[index % SAMPLE_LINES.length];
    // Repeats differ in text and price, so they compress as real lines would.
    const repeatCount = Math.floor(index / SAMPLE_LINES.length);
    return {
      description: repeatCount
        ? `Unit ${index + 1}: ${description}`
        : description,
      quantity: quantity + repeatCount,
      unit,
      unitPrice: unitPrice + repeatCount * 35,
    };
  });

/** An unpaid invoice to print. `overrides.businessSnapshot` is merged, not replaced. */
export const createSampleDocument = (overrides = {}) => ({
  id: 'document-1',
  type: 'invoice',
  number: 'INV-0007',
  templateId: 'classic',
  currency: 'USD',
  issueDate: '2027-03-01',
  dueDate: '2027-03-15',
  validUntil: null,
  taxRatePct: 0,
  discount: 0,
  notes: '',
  lines: createSampleLines(1),
  activity: [],
  printedPhotoIds: [],
  clientSnapshot: {
    name: 'Maya Okafor',
    email: 'maya@example.com',
    address: '4 Mill Lane\nDayton, OH 45402',
  },
  ...overrides,
  businessSnapshot: {
    name: 'Alder & Finch Painting',
    address: '218 Foundry Street\nDayton, OH 45404',
    phone: '(937) 555-0142',
    email: 'hello@alderfinch.example',
    logoId: 'logo',
    ...overrides.businessSnapshot,
  },
});

/** An invoice with tax, a payment QR code, notes and terms. */
export const createDetailedDocument = ({ templateId, lineCount, brandColor }) =>
  createSampleDocument({
    templateId,
    lines: createSampleLines(lineCount),
    taxRatePct: 7.5,
    notes: 'Leftover paint is labeled by room and stored in the garage.',
    businessSnapshot: {
      brandColor,
      businessIds: [{ label: 'License', value: 'OH-48213' }],
      paymentInstructions: 'Checks payable to Alder & Finch.',
      paymentLink: 'https://pay.example/alderfinch',
      terms:
        'Payment is due within 14 days. Workmanship is guaranteed for two years.',
    },
  });

export const createSampleActivity = (kind, fields = {}) => ({
  id: `${kind}-1`,
  kind,
  createdAt: 1,
  updatedAt: 1,
  deviceId: 'device-1',
  withdrawn: false,
  ...fields,
});

export const createSamplePayment = (amount, fields = {}) =>
  createSampleActivity('payment', {
    amount,
    currency: 'USD',
    date: '2027-03-04',
    method: 'cash',
    note: '',
    ...fields,
  });
