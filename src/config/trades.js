import { TRADE_LABELS, TRADES } from '@chalkbill/core';

const TRADE_ICONS = {
  landscaping: 'leaf-outline',
  plumbing: 'water-outline',
  hvac: 'thermometer-outline',
  electrical: 'flash-outline',
  cleaning: 'beaker-outline',
  handyman: 'hammer-outline',
  painting: 'color-fill-outline',
  roofing: 'home-outline',
  beauty: 'flower-outline',
  coaching: 'school-outline',
  construction: 'construct-outline',
  moving: 'cube-outline',
  content: 'videocam-outline',
  other: 'briefcase-outline',
};

export const TRADE_OPTIONS = TRADES.map(trade => ({
  value: trade,
  label: TRADE_LABELS[trade],
  icon: TRADE_ICONS[trade],
}));
