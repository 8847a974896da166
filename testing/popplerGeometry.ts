import { runPoppler } from './poppler';

export const isRed = ([red, green, blue]) => red > 180 && green < 110 && blue < 110;

/** Returns the displayed size of each page in points: cropped and rotated. */
export function readDisplayedSizes(pdf: Uint8Array) {
  const info = runPoppler('pdfinfo', pdf, ['-l', '9999']).toString();
  return [...info.matchAll(/size: +([\d.]+) x ([\d.]+) pts.*\n.*rot: +(\d+)/g)].map(
    ([, width, height, rotation]) =>
      +rotation % 180 === 0 ? [+width, +height] : [+height, +width],
  );
}

/** Renders the part of a displayed page within `region`, in points, at `scale` pixels a point. */
export function renderPdfRegion(pdf: Uint8Array, [x, y, width, height], scale = 1, pageNumber = 1) {
  const [left, top, ...size] = [x, y, width, height].map((value) => Math.round(value * scale));
  const options = { r: 72 * scale, f: pageNumber, x: left, y: top, W: size[0], H: size[1] };
  const args = Object.entries(options).flatMap(([name, value]) => [`-${name}`, `${value}`]);
  const ppm = runPoppler('pdftoppm', pdf, [...args, '-singlefile', '-cropbox']);
  const [header, columnCount] = /^P6\s(\d+) \d+\s255\s/.exec(ppm.toString('latin1', 0, 32));
  const data = ppm.subarray(header.length);
  return Array.from({ length: data.length / 3 }, (_, index) => ({
    x: (left + (index % +columnCount) + 0.5) / scale,
    y: (top + Math.floor(index / +columnCount) + 0.5) / scale,
    color: [data[index * 3], data[index * 3 + 1], data[index * 3 + 2]],
  }));
}

export function getCentroid(pixels) {
  const getMean = (axis) => pixels.reduce((sum, pixel) => sum + pixel[axis], 0) / pixels.length;
  return [getMean('x'), getMean('y')];
}
