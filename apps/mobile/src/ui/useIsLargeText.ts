import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True when the system text size is large enough that a row needs its full width for text. */
export const useIsLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
