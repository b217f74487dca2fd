import { useState } from 'react';
import PickerField from '../molecules/PickerField.js';
import OptionSheet from './OptionSheet.js';

const SelectField = ({ label, options, value, onChange, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <PickerField
        label={label}
        displayValue={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default SelectField;
