import { render, screen } from '@testing-library/react-native';
import Text from './Text.js';

test.each([
  ['body', 2],
  ['title', 40 / 24],
  ['headline', 43 / 28],
  ['display', 49 / 36],
])('%s text grows by a factor of at most %d', (variant, expectedScale) => {
  render(<Text variant={variant}>Total</Text>);

  expect(screen.getByText('Total')).toHaveProp(
    'maxFontSizeMultiplier',
    expectedScale,
  );
});
