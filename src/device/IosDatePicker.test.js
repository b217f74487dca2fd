import { fireEvent, render, screen } from '@testing-library/react-native';
import IosDatePicker from './IosDatePicker.js';

const props = {
  value: '2027-03-01',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

const selectDate = date =>
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

test.each([0, 23])(
  'Done reports the local date of a selection at hour %i',
  hour => {
    render(<IosDatePicker {...props} />);

    selectDate(new Date(2027, 5, 30, hour, 30));
    pressButton('Done');

    expect(props.onChange.mock.calls).toEqual([['2027-06-30']]);
  },
);

test('Done reports the minimum date when the value is earlier', () => {
  render(<IosDatePicker {...props} minimumDate="2027-04-01" />);

  pressButton('Done');

  expect(props.onChange.mock.calls).toEqual([['2027-04-01']]);
});

test('Cancel discards the selection', () => {
  render(<IosDatePicker {...props} />);

  selectDate(new Date(2027, 5, 30));
  pressButton('Cancel');

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onChange).not.toHaveBeenCalled();
});
