import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** True when the text size calls for stacked rows and no decorative icons. */
export const useIsLargeText = () =>
  useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
