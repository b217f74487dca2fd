import { fireEvent, render, screen } from '@testing-library/react-native';
import Button from './Button.js';

test.each([
  [{}, 1],
  [{ loading: true }, 0],
  [{ disabled: true }, 0],
])('with props %j a press calls onPress %i times', (props, expectedCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
