import { useCallback } from 'react';

import { READ_PDF_SCALES } from '@/core/mediaWorker/pdfRequests';
import type { PrintedScale } from '@/core/pdf/findPrintedScales';
import { withPdfPage } from '@/formats/pdfImport/withPdfPage';
import { useApp } from '@/hooks/app/useApp';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import type { Underlay } from '@/types/document';

/** Reads the scales that the text of a PDF page states. */
export function usePrintedScales(
  underlay: Underlay,
): ReturnType<typeof useAsyncValue<PrintedScale[]>> {
  const { services, library } = useApp();
  return useAsyncValue(
    useCallback(async () => {
      const response = await withPdfPage(underlay, { ...services, library }, (page) =>
        services.mediaWorker.request(READ_PDF_SCALES, page),
      );
      return response.result;
    }, [underlay, services, library]),
  );
}
