import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { StoreApi } from 'zustand';

import type { RenderOptions } from '@/core/mediaWorker/modelRequests';
import type { ModelFile } from '@/formats/models/openModelFile';
import { getErrorMessage } from '@/utils/UserFacingError';

import type { ModelViewState } from './useModelViewLogic';

const MAX_MOVING_SIDE_PX = 720;
const MAX_RESTING_SIDE_PX = 2048;

interface ModelFrame {
  /** Null until the first frame arrives. */
  readonly uri: string | null;
  readonly errorMessage: string | null;
}

function getRenderOptions({ view, viewportSize, isMoving }: ModelViewState): RenderOptions {
  const { width, height } = viewportSize;
  const maxSidePx = isMoving ? MAX_MOVING_SIDE_PX : MAX_RESTING_SIDE_PX;
  const density = Math.min(PixelRatio.get(), maxSidePx / Math.max(width, height));
  const size = { width: Math.ceil(width * density), height: Math.ceil(height * density) };
  return { ...size, view, mime: 'image/jpeg' };
}

/** Renders one frame at a time, and skips the states that pass while it does. */
export function useModelFrame(file: ModelFile, store: StoreApi<ModelViewState>): ModelFrame {
  const [frame, setFrame] = useState<ModelFrame>({ uri: null, errorMessage: null });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let isRendering = false;

    async function renderLatestState(): Promise<void> {
      const state = store.getState();
      const { width, height } = state.viewportSize;
      if (isRendering || signal.aborted || width * height === 0) return;
      isRendering = true;
      try {
        const bytes = await file.render(getRenderOptions(state), signal);
        setFrame({ uri: `data:image/jpeg;base64,${fromByteArray(bytes)}`, errorMessage: null });
      } catch (error) {
        const errorMessage = getErrorMessage(error, "Couldn't draw the model.");
        if (!signal.aborted) setFrame({ uri: null, errorMessage });
      }
      isRendering = false;
      if (state !== store.getState()) void renderLatestState();
    }

    void renderLatestState();
    const unsubscribe = store.subscribe(() => void renderLatestState());
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [file, store]);

  return frame;
}
