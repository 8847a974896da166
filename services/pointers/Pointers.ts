import type { ComponentType, ReactElement } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

/** The pointers that one gesture receives. "finger" includes a palm and a mouse. */
export type PointerKind = 'stylus' | 'finger' | 'any';

export interface PointerAreaProps {
  /** Must be memoized. Touch ids are unique only within one gesture. */
  readonly createGesture: (pointerKind: PointerKind) => PanGesture;
  /** One view that fills the area's parent. */
  readonly children: ReactElement;
}

export interface Pointers {
  /** Attaches as many gestures as the platform needs to deliver a stylus while a palm is down. */
  readonly PointerArea: ComponentType<PointerAreaProps>;
}
