import { useMemo, type ReactElement } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';

import type { PointerAreaProps } from './Pointers';

/** For a platform that cancels the fingers' touches when a stylus lands, as Android does. */
export function SingleGestureArea({ createGesture, children }: PointerAreaProps): ReactElement {
  const gesture = useMemo(() => createGesture('any'), [createGesture]);
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
