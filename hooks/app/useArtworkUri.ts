import { useCallback } from 'react';

import { ARTWORKS, type ArtworkName } from '@/core/artwork/artworks';
import { ARTWORK_SIDE_PX } from '@/core/artwork/sketching';
import { drawPrimitives } from '@/rendering/drawPrimitives';
import { renderImage } from '@/rendering/renderImage';

import { useApp } from './useApp';
import { useAsyncValue } from './useAsyncValue';

/** Returns a data URI of the artwork, `sidePx` square, once it is rendered. */
export function useArtworkUri(name: ArtworkName, sidePx: number): string | null {
  const { inkResources } = useApp();
  const artwork = useAsyncValue(
    useCallback(async () => {
      const image = await renderImage({ width: sidePx, height: sidePx }, (canvas) => {
        canvas.scale(sidePx / ARTWORK_SIDE_PX, sidePx / ARTWORK_SIDE_PX);
        drawPrimitives(canvas, ARTWORKS[name](), inkResources);
      });
      const base64 = image.encodeToBase64();
      image.dispose();
      return `data:image/png;base64,${base64}`;
    }, [name, sidePx, inkResources]),
  );
  return artwork.status === 'ready' ? artwork.value : null;
}
