import { memo } from 'react';
import { View } from 'react-native';
import { STATUSES } from '@chalkbill/core';
import Chip from '../../atoms/Chip.js';
import ChipRow from '../../molecules/ChipRow.js';

/** `filter` is {type, status}, both optional; `status` may also be 'Overdue'. */
const DocumentFilters = ({ filter, overdueCount, onChange }) => {
  const getChipProps = (name, value) => {
    const selected = filter[name] === value;
    return {
      selected,
      onPress: () =>
        onChange({ ...filter, [name]: selected ? undefined : value }),
    };
  };

  return (
    <View>
      <ChipRow label="Show">
        <Chip
          label="All"
          selected={!filter.type && !filter.status}
          onPress={() => onChange({})}
        />
        <Chip label="Estimates" {...getChipProps('type', 'estimate')} />
        <Chip label="Invoices" {...getChipProps('type', 'invoice')} />
        <Chip
          label="Overdue"
          detail={overdueCount}
          {...getChipProps('status', 'Overdue')}
        />
      </ChipRow>
      <ChipRow label="Status">
        {STATUSES.map(status => (
          <Chip
            key={status}
            label={status}
            {...getChipProps('status', status)}
          />
        ))}
      </ChipRow>
    </View>
  );
};

export default memo(DocumentFilters);
