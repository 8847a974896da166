import type { Gradients } from './gradients';

const MIN_ALIGNMENT_COSINE = Math.cos(Math.PI / 8);
const MIN_LENGTH_PX = 16;
/** The root-mean-square distance of a region's pixels from its line. A curve or a blob is wider. */
const MAX_SPREAD_PX = 1.3;
/** Regions start at strong gradients first, whose direction is the most exact. */
const SEED_MAGNITUDES = [20, 6];
const MAX_SEGMENT_COUNT = 500;

/** Positions and lengths are fractions of the image's long side, from the image's center. */
export interface ImageSegment {
  readonly centerX: number;
  readonly centerY: number;
  readonly unitX: number;
  readonly unitY: number;
  readonly length: number;
}

/** Returns the connected pixels whose gradient is aligned with the seed's, and zeroes them. */
function growRegion(gradients: Gradients, remaining: Float32Array, seedIndex: number): number[] {
  const { width, unitXs, unitYs } = gradients;
  const region = [seedIndex];
  remaining[seedIndex] = 0;
  let sumX = unitXs[seedIndex];
  let sumY = unitYs[seedIndex];
  for (let cursor = 0; cursor < region.length; cursor++) {
    const minProjection = MIN_ALIGNMENT_COSINE * Math.sqrt(sumX * sumX + sumY * sumY);
    const [meanX, meanY] = [sumX, sumY];
    for (let rowOffset = -width; rowOffset <= width; rowOffset += width) {
      const middleIndex = region[cursor] + rowOffset;
      for (let index = middleIndex - 1; index <= middleIndex + 1; index++) {
        if (remaining[index] === 0) continue;
        if (unitXs[index] * meanX + unitYs[index] * meanY < minProjection) continue;
        remaining[index] = 0;
        region.push(index);
        sumX += unitXs[index];
        sumY += unitYs[index];
      }
    }
  }
  return region;
}

/** Fits the principal axis of the region. Returns null when it is short or not straight. */
function fitSegment(
  { width, height, magnitudes }: Gradients,
  region: number[],
): ImageSegment | null {
  if (region.length < MIN_LENGTH_PX) return null;
  let [weightSum, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const index of region) {
    const weight = magnitudes[index];
    const x = index % width;
    const y = (index - x) / width;
    weightSum += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
    sumYY += weight * y * y;
  }
  const meanX = sumX / weightSum;
  const meanY = sumY / weightSum;
  const varianceX = sumXX / weightSum - meanX * meanX;
  const varianceY = sumYY / weightSum - meanY * meanY;
  const covariance = sumXY / weightSum - meanX * meanY;
  const meanVariance = (varianceX + varianceY) / 2;
  const eigenvalueOffset = Math.hypot((varianceX - varianceY) / 2, covariance);
  // A uniform bar of length L has a variance of L² / 12 along it.
  const lengthPx = Math.sqrt(12 * (meanVariance + eigenvalueOffset));
  if (lengthPx < MIN_LENGTH_PX || meanVariance - eigenvalueOffset > MAX_SPREAD_PX ** 2) return null;
  const angleRadians = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  const longSidePx = Math.max(width, height);
  return {
    centerX: (meanX + 0.5 - width / 2) / longSidePx,
    centerY: (meanY + 0.5 - height / 2) / longSidePx,
    unitX: Math.cos(angleRadians),
    unitY: Math.sin(angleRadians),
    length: lengthPx / longSidePx,
  };
}

/** Returns the longest straight edges, longest first. Yields after each row. */
export function* findLineSegments(gradients: Gradients): Generator<void, ImageSegment[]> {
  const { width, height } = gradients;
  const remaining = gradients.magnitudes.slice();
  const segments: ImageSegment[] = [];

  function scanRow(row: number, minMagnitude: number): void {
    for (let index = row * width, end = index + width; index < end; index++) {
      if (remaining[index] < minMagnitude) continue;
      const segment = fitSegment(gradients, growRegion(gradients, remaining, index));
      if (segment) segments.push(segment);
    }
  }
  for (const minMagnitude of SEED_MAGNITUDES) {
    for (let row = 0; row < height; row++) yield scanRow(row, minMagnitude);
  }
  return segments.sort((first, second) => second.length - first.length).slice(0, MAX_SEGMENT_COUNT);
}
