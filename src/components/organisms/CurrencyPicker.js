import { useState } from 'react';
import { getCurrencyName } from '@chalkbill/core';
import PickerField from '../molecules/PickerField.js';
import CurrencySheet from './CurrencySheet.js';

const CurrencyPicker = ({
  label = 'Currency',
  value,
  onChange,
  ...fieldProps
}) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        displayValue={value && `${value} · ${getCurrencyName(value)}`}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <CurrencySheet
        visible={isOpen}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default CurrencyPicker;
