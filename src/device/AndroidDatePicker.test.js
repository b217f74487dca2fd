import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import AndroidDatePicker from './AndroidDatePicker.js';

const props = {
  value: '2027-03-01',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

test.each([0, 23])('reports the local date of a selection at hour %i', hour => {
  render(<AndroidDatePicker {...props} />);

  getDialog().onValueChange({}, new Date(2027, 5, 30, hour, 30));

  expect(props.onChange.mock.calls).toEqual([['2027-06-30']]);
});

test.each(['onDismiss', 'onError'])('dismisses after %s', handlerName => {
  render(<AndroidDatePicker {...props} />);

  getDialog()[handlerName]();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when a handler changes', () => {
  const { rerender } = render(<AndroidDatePicker {...props} />);

  rerender(<AndroidDatePicker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  render(<AndroidDatePicker {...props} />).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
