import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import wasmBinary from '@embedpdf/pdfium/pdfium.wasm';

/** The package's types omit the heap, which Emscripten replaces whenever the memory grows. */
export type Pdfium = WrappedPdfiumModule & { readonly pdfium: { readonly HEAPU8: Uint8Array } };

let pdfiumPromise: Promise<Pdfium> | undefined;

export function loadPdfium(): Promise<Pdfium> {
  pdfiumPromise ??= init({ wasmBinary: wasmBinary.buffer }).then((pdfium) => {
    pdfium.PDFiumExt_Init();
    return pdfium as Pdfium;
  });
  return pdfiumPromise;
}

/** Calls `task` with the address of `byteCount` bytes of PDFium's heap, and then frees them. */
export function withMemory<T>(
  { pdfium }: Pdfium,
  byteCount: number,
  task: (pointer: number) => T,
): T {
  const pointer = pdfium.wasmExports.malloc(byteCount);
  try {
    return task(pointer);
  } finally {
    pdfium.wasmExports.free(pointer);
  }
}

export function readUtf16({ pdfium }: Pdfium, pointer: number, unitCount: number): string {
  return new TextDecoder('utf-16le').decode(pdfium.HEAPU8.slice(pointer, pointer + unitCount * 2));
}
