import { Image } from 'expo-image';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COLORS, RADIUS } from '@/constants/theme';
import { useApp } from '@/hooks/app/useApp';
import { renderPrimitivesPreview, type PreviewOptions } from '@/rendering/previewImages';
import type { Bounds, Size } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';

/** Lets the panel open first, and skips the states that a run of quick edits passes through. */
const RENDER_DELAY_MS = 80;

interface PreviewImageProps extends Size {
  /** Resolves to an image URI, or null for blank paper. Runs again when its identity changes. */
  render: (options: PreviewOptions) => Promise<string | null>;
}

/** A small picture on paper. It is an image, because every Skia canvas holds a GPU surface. */
export function PreviewImage({ width, height, render }: PreviewImageProps): ReactElement {
  const resources = useApp().inkResources;
  const [result, setResult] = useState<{ uri: string | null } | 'failed'>({ uri: null });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const size = {
      width: PixelRatio.getPixelSizeForLayoutSize(width),
      height: PixelRatio.getPixelSizeForLayoutSize(height),
    };
    const timer = setTimeout(async () => {
      const nextResult = await render({ size, resources, signal }).then(
        (uri) => ({ uri }),
        () => 'failed' as const,
      );
      if (!signal.aborted) setResult(nextResult);
    }, RENDER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [width, height, render, resources]);

  return (
    <View aria-hidden style={[styles.paper, { width, height }]}>
      {result === 'failed' ? (
        <Icon name="image-broken-variant" color="textDisabled" />
      ) : (
        result.uri && <Image source={result.uri} cachePolicy="none" style={{ width, height }} />
      )}
    </View>
  );
}

interface PrimitivesPreviewProps extends Size {
  /** Must keep its identity between renders, as must `bounds`. */
  primitives: readonly Primitive[];
  /** The area to show. By default, that of the primitives. */
  bounds?: Bounds;
}

export function PrimitivesPreview({
  primitives,
  bounds,
  ...size
}: PrimitivesPreviewProps): ReactElement {
  const render = useCallback(
    (options: PreviewOptions) => renderPrimitivesPreview(primitives, options, bounds),
    [primitives, bounds],
  );
  return <PreviewImage render={render} {...size} />;
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.paper,
  },
});
