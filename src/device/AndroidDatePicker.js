import { useEffect, useEffectEvent } from 'react';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getToday, toLocalDate } from '@chalkbill/core';

// The library's component resets the selection whenever a handler's identity
// changes, so this opens the dialog once through the imperative API.
const AndroidDatePicker = ({ value, minimumDate, onChange, onDismiss }) => {
  const handleValueChange = useEffectEvent(date =>
    onChange(getToday(date.getTime())),
  );
  const handleDismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, minimumDate]);

  return null;
};

export default AndroidDatePicker;
