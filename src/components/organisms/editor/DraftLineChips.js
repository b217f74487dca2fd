import { memo } from 'react';
import { formatAmount } from '@chalkbill/core';
import Chip from '../../atoms/Chip.js';
import ChipRow from '../../molecules/ChipRow.js';

const IMPLIED_UNITS = ['', 'each', 'job'];

const formatRate = ({ unit, unitPrice }, format) =>
  formatAmount(unitPrice, format) +
  (IMPLIED_UNITS.includes(unit) ? '' : `/${unit}`);

/** One chip for each draft line, with its price where it has one. */
const DraftLineChips = ({
  draftLines,
  icon,
  format,
  onSelect,
  ...rowProps
}) => (
  <ChipRow {...rowProps}>
    {draftLines.map((line, index) => (
      <Chip
        key={index}
        icon={line.priceSource === 'priceBook' ? 'bookmark' : icon}
        label={line.description}
        detail={line.unitPrice !== null && formatRate(line, format)}
        onPress={() => onSelect(line)}
      />
    ))}
  </ChipRow>
);

export default memo(DraftLineChips);
