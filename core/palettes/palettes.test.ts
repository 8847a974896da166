import { createEyedropperTool } from '@/core/tools/eyedropperTool';
import { createToolDriver } from '@/testing/createToolDriver';

import { addSwatches } from './addSwatches';
import { getHarmonies } from './harmonies';
import { sampleColors } from './sampleColors';

/** Each entry is a pixel count and an RGBA color. */
function createPixels(...entries) {
  return Uint8Array.from(entries.flatMap(([count, color]) => Array(count).fill(color).flat()));
}

describe('sampleColors', () => {
  it('returns only black and white for a black-and-white plan', () => {
    const pixels = createPixels([900, [255, 255, 255, 255]], [100, [0, 0, 0, 255]]);
    expect(sampleColors(pixels, 7)).toEqual(['#ffffff', '#000000']);
  });

  it('takes the most common of similar colors, and not their average', () => {
    const pixels = createPixels([40, [200, 10, 10, 255]], [60, [210, 20, 20, 255]]);
    expect(sampleColors(pixels, 7)).toEqual(['#d21414']);
  });

  it('skips transparent pixels', () => {
    const pixels = createPixels([90, [0, 0, 0, 0]], [10, [0, 0, 255, 255]]);
    expect(sampleColors(pixels, 7)).toEqual(['#0000ff']);
  });
});

describe('addSwatches', () => {
  it('skips a color that the palette has', () => {
    expect(addSwatches(['#aabbcc'], ['#AABBCC']).colors).toEqual(['#aabbcc']);
  });

  it('stops at 24 swatches and counts the rest', () => {
    const colors = Array.from({ length: 26 }, (_, index) => `#0000${index + 10}`);
    const actual = addSwatches(colors.slice(0, 23), colors.slice(23));
    expect(actual).toEqual({ colors: colors.slice(0, 24), overflowCount: 2 });
  });
});

describe('getHarmonies', () => {
  it('turns the hue by thirds for a triad', () => {
    expect(getHarmonies('#ff0000')).toContainEqual({
      label: 'Triad',
      colors: ['#ff0000', '#00ff00', '#0000ff'],
    });
  });

  it('offers only tints and shades of a gray', () => {
    expect(getHarmonies('#808080').map(({ label }) => label)).toEqual(['Tints and shades']);
  });
});

describe('the eyedropper', () => {
  it('magnifies the point under the finger', () => {
    const driver = createToolDriver(createEyedropperTool(jest.fn()));
    driver.pointerDown(10, 10);
    driver.pointerMove(30, 40);
    expect(driver.getPreview().magnifierPoint).toEqual({ x: 30, y: 40 });
  });

  it('picks where the finger lifts', () => {
    const onPick = jest.fn();
    const driver = createToolDriver(createEyedropperTool(onPick));
    driver.drag([10, 10], [30, 40]);
    expect(onPick.mock.calls).toEqual([[{ x: 30, y: 40 }, driver.context]]);
  });
});
