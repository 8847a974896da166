import { useWindowDimensions } from 'react-native';

import { useIsTablet } from './useIsTablet';

/** A phone on its side. */
export function useIsShortScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return !useIsTablet() && width > height;
}
