import type { Size } from '@/types/geometry';

export interface RgbaImage extends Size {
  /** Four bytes a pixel, row by row. */
  readonly bytes: Uint8Array;
}

/** In gray levels per pixel. A weaker gradient has no reliable direction. */
const MIN_MAGNITUDE = 4;
const SOBEL_GAIN = 8;

/** The luminance gradient of each pixel. `magnitudes` is 0 where it is weak, and on the border. */
export interface Gradients extends Size {
  readonly magnitudes: Float32Array;
  readonly unitXs: Float32Array;
  readonly unitYs: Float32Array;
}

function* computeLuminance({ width, height, bytes }: RgbaImage): Generator<void, Uint8Array> {
  const values = new Uint8Array(width * height);
  function convertRow(row: number): void {
    for (let index = row * width, end = index + width; index < end; index++) {
      const offset = index * 4;
      values[index] = (bytes[offset] * 77 + bytes[offset + 1] * 150 + bytes[offset + 2] * 29) >> 8;
    }
  }
  for (let row = 0; row < height; row++) yield convertRow(row);
  return values;
}

/** Applies the Sobel operator, and yields after each row. */
export function* computeGradients(image: RgbaImage): Generator<void, Gradients> {
  const { width, height } = image;
  const values = yield* computeLuminance(image);
  const magnitudes = new Float32Array(width * height);
  const unitXs = new Float32Array(width * height);
  const unitYs = new Float32Array(width * height);
  const minSquaredLength = (MIN_MAGNITUDE * SOBEL_GAIN) ** 2;

  function filterRow(row: number): void {
    for (let index = row * width + 1, end = index + width - 2; index < end; index++) {
      const falling = values[index + width + 1] - values[index - width - 1];
      const rising = values[index - width + 1] - values[index + width - 1];
      const x = falling + rising + 2 * (values[index + 1] - values[index - 1]);
      const y = falling - rising + 2 * (values[index + width] - values[index - width]);
      if (x * x + y * y < minSquaredLength) continue;
      const length = Math.sqrt(x * x + y * y);
      magnitudes[index] = length / SOBEL_GAIN;
      unitXs[index] = x / length;
      unitYs[index] = y / length;
    }
  }
  for (let row = 1; row < height - 1; row++) yield filterRow(row);
  return { width, height, magnitudes, unitXs, unitYs };
}
