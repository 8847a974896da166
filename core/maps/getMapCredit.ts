import { getPaperBounds } from '@/core/document/sheetBounds';
import { SheetIndex } from '@/core/document/SheetIndex';
import { transformBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix } from '@/core/geometry/matrix';
import type { Sheet, Underlay } from '@/types/document';
import type { Bounds } from '@/types/geometry';

import { layOutAttribution } from './mapMarkings';

const MIN_LEGIBLE_OPACITY = 50;

/** Holds the label in the map's image, in sheet pixels. No character is wider than 1 em. */
function getLabelBounds({ widthPx, heightPx, placement }: Underlay, text: string): Bounds {
  const image = { minX: 0, minY: 0, maxX: widthPx, maxY: heightPx };
  const { box } = layOutAttribution(text.length, image, 'right');
  return transformBounds(box, getPlacementMatrix(placement));
}

function isCropped(label: Bounds, { paper }: Sheet): boolean {
  if (!paper) return false;
  const { maxX, maxY } = getPaperBounds(paper);
  return label.minX < 0 || label.minY < 0 || label.maxX > maxX || label.maxY > maxY;
}

/** The credit that an export adds to a visible map whose own label is faded, cropped or covered. */
export function getMapCredit(
  sheet: Sheet,
  index: Pick<SheetIndex, 'findElements'> = new SheetIndex(sheet),
): string | undefined {
  const { underlay } = sheet;
  if (!underlay?.visible || !underlay.map) return undefined;
  const { attribution } = underlay.map;
  const label = getLabelBounds(underlay, attribution);
  const isIllegible =
    underlay.opacity < MIN_LEGIBLE_OPACITY ||
    isCropped(label, sheet) ||
    sheet.layers.some(({ id, visible }) => visible && index.findElements(id, label).length > 0);
  return isIllegible ? `Map: ${attribution}` : undefined;
}
