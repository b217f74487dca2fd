import { render, screen } from '@testing-library/react-native';
import Text from './Text.js';

test.each([
  ['body', 2],
  ['heading', 2],
  ['display', 40 / 36],
])('%s text grows by a factor of at most %d', (variant, expectedScale) => {
  render(<Text variant={variant}>Total</Text>);

  expect(screen.getByText('Total')).toHaveProp(
    'maxFontSizeMultiplier',
    expectedScale,
  );
});
