import { colord } from 'colord';

const rotateHue = (color: string, angles: number[]): string[] =>
  angles.map((degrees) => (degrees === 0 ? color : colord(color).rotate(degrees).toHex()));

const setLightness = (color: string, values: number[]): string[] =>
  values.map((l) => colord({ ...colord(color).toHsl(), l }).toHex());

/** The color schemes of `color`. A gray has no hue to turn, so it has only tints and shades. */
export function getHarmonies(color: string): { label: string; colors: string[] }[] {
  return [
    { label: 'Tints and shades', colors: setLightness(color, [90, 75, 58, 40, 22]) },
    { label: 'Analogous', colors: rotateHue(color, [-40, -20, 0, 20, 40]) },
    { label: 'Complementary', colors: rotateHue(color, [0, 180]) },
    { label: 'Split complementary', colors: rotateHue(color, [0, 150, 210]) },
    { label: 'Triad', colors: rotateHue(color, [0, 120, 240]) },
  ].filter(({ colors }) => new Set(colors).size === colors.length);
}
