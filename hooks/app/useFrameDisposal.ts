import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';

/**
 * Disposes of each Skia picture or image that `frame` has replaced, since it holds on to pixels.
 * It outlives one more animation frame, in which Skia may still read it on the JavaScript thread.
 */
export function useFrameDisposal<Frame extends { dispose(): void } | null>(
  frame: DerivedValue<Frame>,
): void {
  useAnimatedReaction(
    () => frame.get(),
    (current, previous) => {
      if (previous && previous !== current) requestAnimationFrame(() => previous.dispose());
    },
  );
}
