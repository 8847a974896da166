import type { Point } from '@/types/geometry';

import type { RunMask } from './runMask';

export interface Raster {
  readonly width: number;
  readonly height: number;
  /** Opaque RGBA, row by row. */
  readonly bytes: Uint8Array;
}

/** A pixel is a line when it is darker than this fraction of the tone around the tap. */
export const LINE_TONE_FRACTION = 0.8;

const SAMPLE_RADIUS = 6;

/** 0..255 */
function getTone(bytes: Uint8Array, pixelIndex: number): number {
  const offset = pixelIndex * 4;
  return (bytes[offset] * 3 + bytes[offset + 1] * 4 + bytes[offset + 2]) >> 3;
}

/** The median tone of the lighter half around `point`, which ignores a line or text there. */
export function getBackgroundTone({ width, height, bytes }: Raster, point: Point): number {
  const tones: number[] = [];
  for (
    let y = Math.max(point.y - SAMPLE_RADIUS, 0);
    y <= point.y + SAMPLE_RADIUS && y < height;
    y++
  ) {
    for (
      let x = Math.max(point.x - SAMPLE_RADIUS, 0);
      x <= point.x + SAMPLE_RADIUS && x < width;
      x++
    ) {
      tones.push(getTone(bytes, y * width + x));
    }
  }
  return tones.sort((first, second) => first - second)[Math.floor(tones.length * 0.75)];
}

/** Returns the pixels whose tone is at least `minTone`. Yields after each row. */
export function* thresholdPixels(
  { width, height, bytes }: Raster,
  minTone: number,
): Generator<void, RunMask> {
  const pixels = new Int32Array(bytes.buffer, bytes.byteOffset, width * height);
  const rows: number[][] = [];
  for (let y = 0; y < height; y++) {
    rows.push(thresholdRow(pixels, bytes, y * width, width, minTone));
    yield;
  }
  return { width, rows };
}

function thresholdRow(
  pixels: Int32Array,
  bytes: Uint8Array,
  start: number,
  width: number,
  minTone: number,
): number[] {
  const row: number[] = [];
  let previous = 0;
  for (let x = 0; x < width; x++) {
    // Most of a drawing is flat, and one comparison skips it.
    if (pixels[start + x] === previous) continue;
    previous = pixels[start + x];
    const isInRun = row.length % 2 === 1;
    if (getTone(bytes, start + x) >= minTone !== isInRun) row.push(x);
  }
  if (row.length % 2 === 1) row.push(width);
  return row;
}
