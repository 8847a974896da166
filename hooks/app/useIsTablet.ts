import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '@/constants/theme';

/** A phone in landscape is as wide as a tablet, but too short for a side rail. */
const TABLET_MIN_HEIGHT = 600;

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
}
