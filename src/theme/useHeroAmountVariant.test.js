import { Dimensions } from 'react-native';
import { renderHook } from '@testing-library/react-native';
import { useHeroAmountVariant } from './useHeroAmountVariant.js';

test.each([
  ['$10,350.00', 320, 1, 'display'],
  ['$1,234,567.00', 320, 1, 'headline'],
  ['$10,350.00', 390, 2, 'display'],
  ['$10,350.00', 320, 2, 'title'],
  ['$1,234,567,890,123.00', 320, 1, 'heading'],
])(
  '%s at width %d and fontScale %d uses %s',
  (amountText, width, fontScale, expectedVariant) => {
    Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });

    const { result } = renderHook(() => useHeroAmountVariant(amountText));

    expect(result.current).toBe(expectedVariant);
  },
);
