import { requireNativeView } from 'expo';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { PointerAreaProps } from './Pointers';

/** Implemented in modules/touch-filter. */
const TouchFilterView = requireNativeView<ViewProps & { isStylus: boolean }>('TouchFilter');

/**
 * An iOS recognizer ignores every touch of another type than its first, so a palm would block the
 * stylus. Gesture Handler also takes `pointerType` from an arbitrary touch on the screen, and
 * cancels all of a gesture's touches together. So the stylus has a gesture of its own.
 */
export function SplitGestureArea({ createGesture, children }: PointerAreaProps): ReactElement {
  const fingerGesture = useMemo(() => createGesture('finger'), [createGesture]);
  const stylusGesture = useMemo(
    () => createGesture('stylus').simultaneousWithExternalGesture(fingerGesture),
    [createGesture, fingerGesture],
  );
  return (
    <GestureDetector gesture={stylusGesture}>
      <TouchFilterView isStylus style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={fingerGesture}>
          <TouchFilterView isStylus={false} style={StyleSheet.absoluteFill}>
            {children}
          </TouchFilterView>
        </GestureDetector>
      </TouchFilterView>
    </GestureDetector>
  );
}
