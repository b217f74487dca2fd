import { memo, useState } from 'react';
import { Keyboard } from 'react-native';
import { formatDate, getToday } from '@chalkbill/core';
import { useServices } from '../../context/index.js';
import { useTheme } from '../../theme/index.js';
import IconButton from '../atoms/IconButton.js';
import PickerField from '../molecules/PickerField.js';

const getInitialDate = minimumDate => {
  const today = getToday();
  return minimumDate && minimumDate > today ? minimumDate : today;
};

/** `value` is a 'YYYY-MM-DD' date or null. */
const DateField = ({
  label,
  value,
  onChange,
  minimumDate,
  clearable = false,
  ...fieldProps
}) => {
  const { DatePicker, locale } = useServices();
  const { colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  const handlePress = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleChange = date => {
    setIsOpen(false);
    onChange(date);
  };

  return (
    <>
      <PickerField
        label={label}
        displayValue={
          value &&
          formatDate(value, { locale: locale.getLocale(), style: 'medium' })
        }
        placeholder="No date"
        trailing={
          clearable &&
          Boolean(value) && (
            <IconButton
              icon="close-circle"
              label={`Clear ${label}`}
              variant="plain"
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={handlePress}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          value={value || getInitialDate(minimumDate)}
          minimumDate={minimumDate}
          colorScheme={colorScheme}
          onChange={handleChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default memo(DateField);
