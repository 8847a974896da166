'worklet';

/**
 * Returns x and y of the points that a polyline needs to stay within `tolerance` of `values`, which
 * holds them at the start of every `stride` values. Both ends are kept.
 *
 * Sleeve fitting takes one pass and allocates nothing per point, so it can run on every drawn
 * stroke: a segment grows while its direction stays within the slopes that all its points allow.
 */
export function thinPolyline(
  values: ArrayLike<number>,
  stride: number,
  tolerance: number,
): number[] {
  const lastOffset = values.length - stride;
  let startX = values[0];
  let startY = values[1];
  const kept = [startX, startY];
  // Distances along and across the segment's first step, which is the unit vector (axisX, axisY).
  let axisX = 0;
  let axisY = 0;
  let previousAlong = 0;
  let minSlope = 0;
  let maxSlope = 0;
  for (let offset = stride; offset <= lastOffset; offset += stride) {
    const x = values[offset];
    const y = values[offset + 1];
    if (previousAlong > 0) {
      const along = (x - startX) * axisX + (y - startY) * axisY;
      const slope = ((y - startY) * axisX - (x - startX) * axisY) / along;
      if (along >= previousAlong && slope >= minSlope && slope <= maxSlope) {
        const slack = tolerance / along;
        if (slope - slack > minSlope) minSlope = slope - slack;
        if (slope + slack < maxSlope) maxSlope = slope + slack;
        previousAlong = along;
        continue;
      }
      startX = values[offset - stride];
      startY = values[offset - stride + 1];
      kept.push(startX, startY);
    }
    previousAlong = Math.sqrt((x - startX) * (x - startX) + (y - startY) * (y - startY));
    axisX = (x - startX) / previousAlong;
    axisY = (y - startY) / previousAlong;
    maxSlope = tolerance / previousAlong;
    minSlope = -maxSlope;
  }
  kept.push(values[lastOffset], values[lastOffset + 1]);
  return kept;
}
