import type { RenderPdfParams } from '@/core/mediaWorker/pdfRequests';
import { encodeCanvas } from '@/media-worker/encodeCanvas';
import type { HandlerContext } from '@/media-worker/Handler';

import { openCachedDocument, type PdfDocument } from './PdfDocument';
import { withMemory } from './pdfium';

const BITMAP_FORMAT_BGRA = 4;
const RENDER_ANNOTATIONS = 0x01;
const RENDER_AS_RGBA = 0x10;
const OPAQUE_WHITE = 0xffffffff;

// iOS limits the total memory of canvases, and collects them late.
const canvas = document.createElement('canvas');

function renderPixels(pdf: PdfDocument, params: RenderPdfParams): ImageData {
  const { pdfium } = pdf;
  const { pageNumber, pageWidth, pageHeight, x, y, width, height } = params;
  const page = pdf.loadPage(pageNumber);
  const scaleX = pageWidth / pdfium.FPDF_GetPageWidthF(page);
  const scaleY = pageHeight / pdfium.FPDF_GetPageHeightF(page);
  const matrix = new Float32Array([scaleX, 0, 0, scaleY, -x, -y]);
  const matrixAndClip = new Float32Array([...matrix, 0, 0, width, height]);
  const byteCount = width * height * 4;
  return withMemory(pdfium, byteCount + matrixAndClip.byteLength, (pixelsPointer) => {
    const matrixPointer = pixelsPointer + byteCount;
    const clipPointer = matrixPointer + matrix.byteLength;
    pdfium.pdfium.HEAPU8.set(new Uint8Array(matrixAndClip.buffer), matrixPointer);
    const bitmap = pdfium.FPDFBitmap_CreateEx(
      width,
      height,
      BITMAP_FORMAT_BGRA,
      pixelsPointer,
      width * 4,
    );
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    const flags = RENDER_ANNOTATIONS | RENDER_AS_RGBA;
    pdfium.FPDF_RenderPageBitmapWithMatrix(bitmap, page, matrixPointer, clipPointer, flags);
    pdfium.FPDFBitmap_Destroy(bitmap);
    const pixels = pdfium.pdfium.HEAPU8.subarray(pixelsPointer, pixelsPointer + byteCount);
    return new ImageData(new Uint8ClampedArray(pixels), width, height);
  });
}

export default async function renderPdf(
  params: RenderPdfParams,
  context: HandlerContext,
): Promise<null> {
  const pixels = renderPixels(await openCachedDocument(params.url), params);
  canvas.width = pixels.width;
  canvas.height = pixels.height;
  canvas.getContext('2d', { willReadFrequently: true })?.putImageData(pixels, 0, 0);
  await context.writeOutput(await encodeCanvas(canvas, 'image/png'));
  return null;
}
