import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useAnimatedReaction, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useApp, useSettings } from '@/hooks/app/useApp';
import { useFrameDisposal } from '@/hooks/app/useFrameDisposal';
import { useLayoutSize } from '@/hooks/app/useLayoutSize';
import { drawFrame } from '@/rendering/frame/drawFrame';
import { drawGuides } from '@/rendering/guides/drawGuides';
import { recordPicture } from '@/rendering/skiaGeometry';
import type { PointerAreaProps, PointerKind } from '@/services/pointers/Pointers';

import { useCanvasSession, type EdgeInsets } from './CanvasSession';
import { createCanvasGesture } from './createCanvasGesture';
import { getActiveGuides } from './guides/guideState';

export interface CanvasSurfaceLayout {
  /** The edges that tool bars cover. */
  readonly insets: EdgeInsets;
  readonly scaleBarPosition: { readonly left: number; readonly bottom: number };
}

interface CanvasSurfaceLogic {
  readonly frame: DerivedValue<SkPicture>;
  readonly createGesture: PointerAreaProps['createGesture'];
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

export function useCanvasSurface(layout: CanvasSurfaceLayout): CanvasSurfaceLogic {
  const { frameState, handleEvent, trackViewport, setLayout } = useCanvasSession();
  const { viewport, scene, preview, liveStrokes, guides } = frameState;
  const { fonts } = useApp().inkResources;
  const monoFont = fonts.mono;
  const isGridVisible = useSettings((settings) => settings.isGridVisible);
  const { size, onLayout } = useLayoutSize();
  const { top, right, bottom, left } = layout.insets;
  const scaleBarX = layout.scaleBarPosition.left;
  const scaleBarY = size.height - layout.scaleBarPosition.bottom;

  useEffect(() => {
    if (size.width > 0) setLayout(size, { top, right, bottom, left });
  }, [setLayout, size, top, right, bottom, left]);

  useAnimatedReaction(
    () => viewport.get(),
    (current, previous) => {
      if (previous) scheduleOnRN(trackViewport, current);
    },
  );

  const frame = useDerivedValue(() => {
    const currentScene = scene.get();
    return recordPicture((canvas) => {
      if (!currentScene) return;
      drawFrame(canvas, {
        size,
        viewport: viewport.get(),
        scene: currentScene,
        liveStrokes: liveStrokes.get(),
        preview: preview.get(),
        isGridVisible,
        scaleBarOrigin: { x: scaleBarX, y: scaleBarY },
        monoFont,
      });
      drawGuides(canvas, {
        guides: getActiveGuides(guides),
        readout: guides.readout.get(),
        size,
        viewport: viewport.get(),
        fonts,
      });
    });
  });

  useFrameDisposal(frame);

  const createGesture = useCallback(
    (pointerKind: PointerKind) => createCanvasGesture(frameState, handleEvent, pointerKind),
    [frameState, handleEvent],
  );

  return { frame, createGesture, onLayout };
}
