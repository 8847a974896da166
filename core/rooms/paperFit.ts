import { getPaperBounds } from '@/core/document/sheetBounds';
import { getElementBounds } from '@/core/elements/elements';
import type { Sheet } from '@/types/document';
import type { Room } from '@/types/drafting';
import type { SheetPoint } from '@/types/geometry';

type PaperFit =
  | { readonly state: 'within' | 'tooLarge' }
  | { readonly state: 'outside'; readonly centeredStart: SheetPoint };

/** An export ends at the paper's edge, and a room's size is unknown when its first corner is set. */
export function getPaperFit(room: Room, sheet: Sheet): PaperFit {
  if (!sheet.paper || room.walls.length === 0) return { state: 'within' };
  const { maxX: width, maxY: height } = getPaperBounds(sheet.paper);
  const { minX, minY, maxX, maxY } = getElementBounds(room, sheet);
  if (minX >= 0 && minY >= 0 && maxX <= width && maxY <= height) return { state: 'within' };
  if (maxX - minX > width || maxY - minY > height) return { state: 'tooLarge' };
  const centeredStart = {
    x: room.start.x + (width - minX - maxX) / 2,
    y: room.start.y + (height - minY - maxY) / 2,
  };
  return { state: 'outside', centeredStart };
}
