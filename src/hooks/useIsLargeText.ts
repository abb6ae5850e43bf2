import { useWindowDimensions } from 'react-native';

// The window width divided by the font scale. Below this, side-by-side text no longer fits.
const MIN_TEXT_WIDTH_FOR_COLUMNS = 280;

/** True when the user's text size needs a stacked layout. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TEXT_WIDTH_FOR_COLUMNS;
}
