import { Platform } from 'react-native';

import type { Pointers } from './Pointers';
import { SingleGestureArea } from './SingleGestureArea';
import { SplitGestureArea } from './SplitGestureArea';

export function createDevicePointers(): Pointers {
  return { PointerArea: Platform.OS === 'ios' ? SplitGestureArea : SingleGestureArea };
}
