import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';

import type { PdfFile } from '@/formats/pdfImport/openPdfFile';

type PageThumbnail =
  { readonly status: 'loading' | 'failed' } | { readonly status: 'ready'; readonly uri: string };

/** A page that scrolls out of the list before its turn is never decoded. */
export function usePageThumbnail(pdf: PdfFile, pageNumber: number): PageThumbnail {
  const [thumbnail, setThumbnail] = useState<PageThumbnail>({ status: 'loading' });

  useEffect(() => {
    const controller = new AbortController();
    pdf.renderThumbnail(pageNumber, controller.signal).then(
      (png) =>
        setThumbnail({ status: 'ready', uri: `data:image/png;base64,${fromByteArray(png)}` }),
      () => controller.signal.aborted || setThumbnail({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [pdf, pageNumber]);

  return thumbnail;
}
