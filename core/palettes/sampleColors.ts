import { colord } from 'colord';

/** In RGB levels. Closer colors would look like the same swatch. */
const MIN_COLOR_DISTANCE = 44;

/** A rarer color is noise, such as the fringe of a line. */
const MIN_PIXEL_FRACTION = 0.0015;

const MAX_SAMPLE_COUNT = 40_000;

/** The `#rrggbb` color of the RGBA pixel that starts at `offset`. */
export function getPixelColor(bytes: Uint8Array, offset: number): string {
  return colord({ r: bytes[offset], g: bytes[offset + 1], b: bytes[offset + 2] }).toHex();
}

function getColorDistance(bytes: Uint8Array, first: number, second: number): number {
  return Math.hypot(
    ...[0, 1, 2].map((channel) => bytes[first + channel] - bytes[second + channel]),
  );
}

function findMostCommon(bytes: Uint8Array, offsets: readonly number[]): number {
  const counts = new Map<number, number>();
  let best = { offset: offsets[0], count: 0 };
  for (const offset of offsets) {
    const key = (bytes[offset] << 16) | (bytes[offset + 1] << 8) | bytes[offset + 2];
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    if (count > best.count) best = { offset, count };
  }
  return best.offset;
}

/**
 * The dominant colors of RGBA pixels, most common first. Each is the color of an opaque pixel and
 * never an average, so a black-and-white plan yields no tint.
 */
export function sampleColors(bytes: Uint8Array, maxCount: number): string[] {
  const step = 4 * Math.ceil(bytes.length / 4 / MAX_SAMPLE_COUNT);
  const offsetsByBin = new Map<number, number[]>();
  for (let offset = 0; offset < bytes.length; offset += step) {
    if (bytes[offset + 3] < 255) continue;
    const bin =
      ((bytes[offset] >> 5) << 6) | ((bytes[offset + 1] >> 5) << 3) | (bytes[offset + 2] >> 5);
    if (!offsetsByBin.has(bin)) offsetsByBin.set(bin, []);
    offsetsByBin.get(bin)!.push(offset);
  }
  const candidates = [...offsetsByBin.values()]
    .filter((offsets) => offsets.length >= (MIN_PIXEL_FRACTION * bytes.length) / step)
    .sort((first, second) => second.length - first.length)
    .map((offsets) => findMostCommon(bytes, offsets));
  const chosen: number[] = [];
  for (const offset of candidates) {
    if (chosen.every((other) => getColorDistance(bytes, offset, other) >= MIN_COLOR_DISTANCE))
      chosen.push(offset);
  }
  return chosen.slice(0, maxCount).map((offset) => getPixelColor(bytes, offset));
}
