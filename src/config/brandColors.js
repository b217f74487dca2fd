import { DEFAULT_BRAND_COLOR } from '@chalkbill/core';

/** The swatches that Settings offers for documents, the default first. */
export const BRAND_COLORS = [
  { name: 'Navy', color: DEFAULT_BRAND_COLOR },
  { name: 'Blue', color: '#1a66d9' },
  { name: 'Teal', color: '#0f766e' },
  { name: 'Green', color: '#2e7d32' },
  { name: 'Ochre', color: '#a16207' },
  { name: 'Orange', color: '#c8480c' },
  { name: 'Red', color: '#b91c1c' },
  { name: 'Pink', color: '#be185d' },
  { name: 'Violet', color: '#6d28d9' },
  { name: 'Charcoal', color: '#33363d' },
];
