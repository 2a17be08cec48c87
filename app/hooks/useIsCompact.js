import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Return whether the window is short for its text size, so that decoration should give way. */
export function useIsCompact() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
