import { colord } from 'colord';

import { getPrimitivesBounds } from '@/core/elements/primitiveBounds';
import { expandBounds, getBoundsCorners } from '@/core/geometry/bounds';
import type { Fill } from '@/types/fills';
import type { Primitive, TextPrimitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import { subtractRing } from './contours';
import { getFillLabel } from './fillLabel';
import { getHatchLines } from './hatches/getHatchLines';

export const HATCH_WIDTH_PX = 1.3;

/** Tiles and exports ask for the same primitives many times, and a hatch is costly. */
const cache = new WeakMap<Fill, SheetScale & { primitives: Primitive[] }>();

/** A dark color is thinned more than a pale one, so that lines stay legible through any wash. */
function getWashOpacity({ color, hatch }: Fill): number {
  const opacity = 0.16 + 0.6 * colord(color).brightness() ** 2;
  return hatch ? opacity / 2 : opacity;
}

function getHatchPrimitives(fill: Fill, label: TextPrimitive[], scale: SheetScale): Primitive[] {
  const { hatch, hatchAngleRadians, opacity, blend } = fill;
  if (!hatch) return [];
  const labelBox =
    label.length > 0 && expandBounds(getPrimitivesBounds(label), label[0].sizePx / 8);
  const contours = labelBox
    ? subtractRing(fill.contours, getBoundsCorners(labelBox))
    : fill.contours;
  const polylines =
    contours.length > 0 ? getHatchLines(hatch, hatchAngleRadians, contours, scale) : [];
  if (polylines.length === 0) return [];
  const { h, s, l } = colord(fill.color).toHsl();
  const color = colord({ h, s, l: Math.min(l, 36) }).toHex();
  return [{ type: 'line', polylines, widthPx: HATCH_WIDTH_PX, color, opacity, blend }];
}

/** The wash, then the hatch, which leaves the label clear, then the label. */
export function getFillPrimitives(fill: Fill, { scaleRatio, units }: SheetScale): Primitive[] {
  const cached = cache.get(fill);
  if (cached?.scaleRatio === scaleRatio && cached.units === units) return cached.primitives;

  const scale = { scaleRatio, units };
  const { contours, color, blend } = fill;
  const opacity = fill.opacity * getWashOpacity(fill);
  const label = getFillLabel(fill, scale);
  const primitives: Primitive[] = [
    { type: 'fill', contours, fillRule: 'evenodd', color, opacity, blend },
    ...getHatchPrimitives(fill, label, scale),
    ...label,
  ];
  cache.set(fill, { ...scale, primitives });
  return primitives;
}
