import { PDFName, type PDFDocument, type PDFPageLeaf } from '@cantoo/pdf-lib';

import type { PageLayout } from '@/core/export/PageLayout';
import { getPlacementMatrix, invertMatrix, multiplyMatrices } from '@/core/geometry/matrix';
import { POINTS_PER_MM } from '@/formats/pdf/createPage';
import type { Paper } from '@/types/document';

import type { PageCopy } from './copyAnnotations';
import type { ObjectCopier } from './ObjectCopier';
import { getBoxArray, getPageMatrix, readPageGeometry, type PageGeometry } from './pageGeometry';

/** Entries that hold only in the original's user space. /VP is the page's own measuring scale. */
const GEOMETRY_KEYS = ['UserUnit', 'BleedBox', 'TrimBox', 'ArtBox', 'VP'];

function isUnmoved({ paper, placement }: PageLayout, ownPaper: Paper): boolean {
  const isOwnPaper = paper.widthMm === ownPaper.widthMm && paper.heightMm === ownPaper.heightMm;
  return isOwnPaper && placement.scale === 1 && placement.x === 0 && placement.y === 0;
}

/** Keeps the original's rotation, so that its annotations need not be rotated. */
function createGeometry({ widthMm, heightMm }: Paper, quarterTurns: number): PageGeometry {
  const [sideX, sideY] = quarterTurns % 2 === 0 ? [widthMm, heightMm] : [heightMm, widthMm];
  const box = { minX: 0, minY: 0, maxX: sideX * POINTS_PER_MM, maxY: sideY * POINTS_PER_MM };
  return { mediaBox: box, cropBox: box, quarterTurns };
}

/** Appends an empty page with the geometry of `original`, unless `layout` resizes or moves it. */
export function createPageCopy(
  document: PDFDocument,
  original: PDFPageLeaf,
  layout: PageLayout,
  copier: ObjectCopier,
): PageCopy {
  const ownPaper = layout.source.paper ?? layout.paper;
  const ownGeometry = readPageGeometry(original);
  const isMoved = !isUnmoved(layout, ownPaper);
  const geometry = isMoved ? createGeometry(layout.paper, ownGeometry.quarterTurns) : ownGeometry;

  const page = document.addPage();
  const { context } = document;
  page.node.set(PDFName.MediaBox, context.obj(getBoxArray(geometry.mediaBox)));
  page.node.set(PDFName.CropBox, context.obj(getBoxArray(geometry.cropBox)));
  page.node.set(PDFName.Rotate, context.obj(geometry.quarterTurns * 90));
  for (const key of ['Group', ...(isMoved ? [] : GEOMETRY_KEYS)]) {
    const value = original.get(PDFName.of(key));
    if (value) page.node.set(PDFName.of(key), copier.copy(value));
  }

  const matrix = getPageMatrix(geometry, layout.paper);
  const sheetMatrix = multiplyMatrices(matrix, getPlacementMatrix(layout.placement));
  const moveMatrix = multiplyMatrices(
    sheetMatrix,
    invertMatrix(getPageMatrix(ownGeometry, ownPaper)),
  );
  return { page, matrix, original, moveMatrix: isMoved ? moveMatrix : null };
}
