import type { UnderlaySource } from '@/rendering/UnderlaySource';
import type { Underlay, UnderlayType } from '@/types/document';

import { createImageUnderlaySource } from './images/imageUnderlaySource';
import { createPdfUnderlaySource } from './pdfImport/pdfUnderlaySource';
import type { PdfAccess } from './pdfImport/withPdfPage';

type SourceFactory = (underlay: Underlay, access: PdfAccess) => UnderlaySource;

const SOURCE_FACTORIES: Readonly<Partial<Record<UnderlayType, SourceFactory>>> = {
  image: createImageUnderlaySource,
  map: createImageUnderlaySource,
  model3d: createImageUnderlaySource,
  pdfPage: createPdfUnderlaySource,
  photo: createImageUnderlaySource,
};

export function createUnderlaySource(underlay: Underlay, access: PdfAccess): UnderlaySource {
  const createSource = SOURCE_FACTORIES[underlay.type];
  if (!createSource) throw new Error(`No source is registered for underlay type ${underlay.type}`);
  return createSource(underlay, access);
}
