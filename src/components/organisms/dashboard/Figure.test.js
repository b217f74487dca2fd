import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/support/renderWithProviders.js';
import Figure from './Figure.js';

test('a screen reader gets the label and the amount as one element', () => {
  renderWithProviders(<Figure label="Received" amount="$20.00" />);

  expect(
    screen.getByRole('group', { name: 'Received' }),
  ).toHaveAccessibilityValue({ text: '$20.00' });
});
