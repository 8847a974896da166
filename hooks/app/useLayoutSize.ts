import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/types/geometry';

/** The size is 0 × 0 until the view's first layout. */
export function useLayoutSize(): { size: Size; onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return {
    size,
    onLayout({ nativeEvent }) {
      const { width, height } = nativeEvent.layout;
      // A screen that another covers can report an empty layout.
      if (width > 0 && height > 0) setSize({ width, height });
    },
  };
}
