import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;
const MIN_REGULAR_WIDTH = 340;

/** Large text makes a screen small too, because it leaves the same shortage of space. */
export function useIsSmallScreen(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT || width < MIN_REGULAR_WIDTH;
}
