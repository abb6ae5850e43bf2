import { useWindowDimensions } from 'react-native';

// The window width divided by the font scale.
const MIN_REGULAR_TEXT_WIDTH = 350;

/** True when a control in a row has room for its label or its icon, but not for both. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_TEXT_WIDTH;
}
