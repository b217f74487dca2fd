import { PRICE_SOURCE_LABELS } from '@chalkbill/core';
import StatusPill from '../../atoms/StatusPill.js';

const APPEARANCES = {
  stated: { tone: 'neutral' },
  priceBook: { tone: 'success', icon: 'bookmark' },
  suggested: { tone: 'warning', icon: 'sparkles' },
};

const PriceSourcePill = ({ priceSource, style }) => (
  <StatusPill
    label={PRICE_SOURCE_LABELS[priceSource]}
    style={style}
    {...APPEARANCES[priceSource]}
  />
);

export default PriceSourcePill;
