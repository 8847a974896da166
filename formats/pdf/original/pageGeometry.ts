import { PDFNumber, type PDFPageLeaf } from '@cantoo/pdf-lib';

import { PX_PER_MM } from '@/constants/sheet';
import { intersectBounds } from '@/core/geometry/bounds';
import type { Paper } from '@/types/document';
import type { Bounds, Matrix } from '@/types/geometry';

import { getNumbers, lookUpInherited } from './lookUp';

/** What PDFium shows for a page without a valid MediaBox. */
const LETTER_BOX: Bounds = { minX: 0, minY: 0, maxX: 612, maxY: 792 };

export interface PageGeometry {
  /** In the page's user space, where y points up. */
  readonly mediaBox: Bounds;
  /** The part of `mediaBox` that is displayed. */
  readonly cropBox: Bounds;
  /** Clockwise, in 0..3. */
  readonly quarterTurns: number;
}

export function getBoxArray({ minX, minY, maxX, maxY }: Bounds): number[] {
  return [minX, minY, maxX, maxY];
}

const hasArea = (box: Bounds): boolean => box.maxX > box.minX && box.maxY > box.minY;

/** A rectangle is any two opposite corners. */
function readBox(page: PDFPageLeaf, key: string): Bounds | null {
  const [x1, y1, x2, y2] = getNumbers(lookUpInherited(page, key));
  const box = {
    minX: Math.min(x1, x2),
    minY: Math.min(y1, y2),
    maxX: Math.max(x1, x2),
    maxY: Math.max(y1, y2),
  };
  return hasArea(box) ? box : null;
}

export function readPageGeometry(page: PDFPageLeaf): PageGeometry {
  const mediaBox = readBox(page, 'MediaBox') ?? LETTER_BOX;
  const cropBox = intersectBounds(mediaBox, readBox(page, 'CropBox') ?? mediaBox);
  const rotate = lookUpInherited(page, 'Rotate');
  const turnCount = rotate instanceof PDFNumber ? Math.trunc(rotate.asNumber() / 90) : 0;
  return { mediaBox, cropBox, quarterTurns: ((turnCount % 4) + 4) % 4 };
}

/** Maps the pixels of `paper`, from its displayed top left, to the page's user space. */
export function getPageMatrix({ cropBox, quarterTurns }: PageGeometry, paper: Paper): Matrix {
  const { minX, minY, maxX, maxY } = cropBox;
  const displayedWidth = quarterTurns % 2 === 0 ? maxX - minX : maxY - minY;
  const scale = displayedWidth / (paper.widthMm * PX_PER_MM);
  const matrices: Matrix[] = [
    [scale, 0, 0, -scale, minX, maxY],
    [0, scale, scale, 0, minX, minY],
    [-scale, 0, 0, scale, maxX, minY],
    [0, -scale, -scale, 0, maxX, maxY],
  ];
  return matrices[quarterTurns];
}
