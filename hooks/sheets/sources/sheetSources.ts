import { blankPaperSource } from './blankPaperSource';
import { cameraSource } from './cameraSource';
import { imageFileSource } from './imageFileSource';
import { mapSource } from './mapSource';
import { modelSource } from './modelSource';
import { perspectiveFinderSource } from './perspectiveFinderSource';
import { pdfSource } from './pdfSource';
import { photoLibrarySource } from './photoLibrarySource';
import type { SheetSource } from './SheetSource';
import { templateSource } from './templateSource';

/** In the order that New sheet lists them. */
export const SHEET_SOURCES: readonly SheetSource[] = [
  blankPaperSource,
  templateSource,
  pdfSource,
  photoLibrarySource,
  imageFileSource,
  cameraSource,
  mapSource,
  modelSource,
  perspectiveFinderSource,
];
