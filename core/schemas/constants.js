export const COLLECTIONS = [
  'profile',
  'clients',
  'documents',
  'prices',
  'media',
];

export const PROFILE_ID = 'profile';

export const COUNTER_FIELDS = ['nextEstimateNo', 'nextInvoiceNo'];

export const DEFAULT_TEMPLATE_ID = 'classic';

export const DOCUMENT_TYPES = ['estimate', 'invoice'];

export const STATUSES = ['Draft', 'Pending', 'Outstanding', 'Received'];

export const TRADE_LABELS = {
  landscaping: 'Landscaping',
  plumbing: 'Plumbing',
  hvac: 'HVAC',
  electrical: 'Electrical',
  cleaning: 'Cleaning',
  handyman: 'Handyman',
  painting: 'Painting',
  roofing: 'Roofing',
  beauty: 'Beauty and wellness',
  coaching: 'Coaching',
  construction: 'Construction',
  moving: 'Moving',
  content: 'Content creation',
  other: 'Other',
};

export const TRADES = Object.keys(TRADE_LABELS);

export const PAYMENT_METHOD_LABELS = {
  transfer: 'Bank transfer',
  card: 'Card',
  cash: 'Cash',
  check: 'Check',
  other: 'Other',
};

export const PAYMENT_METHODS = Object.keys(PAYMENT_METHOD_LABELS);
