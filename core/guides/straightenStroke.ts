'worklet';

import { POINT_STRIDE } from '@/constants/sheet';
import { getAngle, getDistance } from '@/core/geometry/points';
import type { StrokeInput } from '@/core/pens/strokeInput';

import {
  moveConstrainedStroke,
  startConstrainedStroke,
  type ConstrainedStroke,
} from './constrainedStroke';

/** In screen points. */
const MIN_LENGTH = 32;
/** The largest distance from the line between the ends, as a fraction of that line's length. */
const MAX_DEVIATION = 0.15;

/** Null for a short or curved stroke, so that a pause in lettering or an outline changes nothing. */
export function straightenStroke({ values, tip, zoom }: StrokeInput): ConstrainedStroke | null {
  const origin = { x: values[0], y: values[1] };
  const lengthPx = getDistance(origin, tip);
  if (lengthPx * zoom < MIN_LENGTH) return null;
  const angleRadians = getAngle(origin, tip);
  const [cosine, sine] = [Math.cos(angleRadians), Math.sin(angleRadians)];
  for (let offset = 0; offset < values.length; offset += POINT_STRIDE) {
    const deviationPx =
      (values[offset + 1] - origin.y) * cosine - (values[offset] - origin.x) * sine;
    if (Math.abs(deviationPx) > MAX_DEVIATION * lengthPx) return null;
  }
  const stroke = startConstrainedStroke(
    { constraints: [{ type: 'ray', origin }], isAngleSnapOn: true, lengthStepPx: null },
    origin,
    zoom,
  );
  moveConstrainedStroke(stroke, tip);
  return stroke;
}
