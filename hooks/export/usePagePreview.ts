import { ImageFormat } from '@shopify/react-native-skia';
import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';

import type { PageLayout } from '@/core/export/PageLayout';
import { MM_PER_UNIT } from '@/core/units/scale';
import type { ExportContent } from '@/formats/export/Exporter';
import { createPageRenderer } from '@/formats/raster/PageRenderer';
import { getErrorMessage } from '@/utils/UserFacingError';

const PREVIEW_SIDE_PX = 1400;

export type PagePreview = { readonly uri: string } | { readonly error: string };

async function renderPreview(
  page: PageLayout,
  content: ExportContent,
  isUnderlayOmitted: boolean,
  signal: AbortSignal,
): Promise<PagePreview> {
  const dpi =
    (PREVIEW_SIDE_PX * MM_PER_UNIT.in) / Math.max(page.paper.widthMm, page.paper.heightMm);
  try {
    const renderer = await createPageRenderer(page, {
      content,
      dpi,
      isTransparent: false,
      isUnderlayOmitted,
      signal,
    });
    const png = await renderer.render((image) =>
      content.imageEncoder.encodeImage(image, ImageFormat.PNG, 100),
    );
    return { uri: `data:image/png;base64,${fromByteArray(png)}` };
  } catch (error) {
    return { error: getErrorMessage(error, "Couldn't draw the preview.") };
  }
}

/** Draws `page` with the code that writes image files. `preview` is null until it is drawn. */
export function usePagePreview(
  page: PageLayout | null,
  content: ExportContent,
  isUnderlayOmitted: boolean,
): { preview: PagePreview | null; retry(): void } {
  const [attemptCount, setAttemptCount] = useState(0);
  const [rendered, setRendered] = useState<{ page: PageLayout; preview: PagePreview }>();

  useEffect(() => {
    if (!page) return;
    const controller = new AbortController();
    void renderPreview(page, content, isUnderlayOmitted, controller.signal).then((preview) => {
      if (!controller.signal.aborted) setRendered({ page, preview });
    });
    return () => controller.abort();
  }, [page, content, isUnderlayOmitted, attemptCount]);

  function retry(): void {
    setRendered(undefined);
    setAttemptCount(attemptCount + 1);
  }

  return { preview: rendered?.page === page ? rendered.preview : null, retry };
}
