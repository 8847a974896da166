import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { ScreenPoint } from './touchDriver';

type Rgba = [red: number, green: number, blue: number, alpha: number];

interface Region extends ScreenPoint {
  width: number;
  height: number;
}

export function decodePng(bytes: Buffer) {
  const { width, height, data } = PNG.sync.read(bytes);

  function getPixel({ x, y }: ScreenPoint) {
    const offset = (Math.round(y) * width + Math.round(x)) * 4;
    return [...data.subarray(offset, offset + 4)] as Rgba;
  }

  function countPixels(region: Region, isMatch: (color: Rgba) => boolean) {
    let pixelCount = 0;
    for (let y = region.y; y < region.y + region.height; y++) {
      for (let x = region.x; x < region.x + region.width; x++) {
        if (isMatch(getPixel({ x, y }))) pixelCount++;
      }
    }
    return pixelCount;
  }

  return { width, height, data, getPixel, countPixels };
}

/** Returns what the screen shows, one pixel per CSS pixel. Call it inside `expect.poll`. */
export async function readScreenPixels(page: Page) {
  return decodePng(await page.screenshot({ scale: 'css' }));
}

export function isDark([red, green, blue]: Rgba) {
  return (red + green + blue) / 3 < 128;
}

/** Returns the y at which each horizontal line crosses the screen's column at `x`, `bottom` excluded. */
export async function findScreenLines(page: Page, x: number, top: number, bottom: number) {
  const { getPixel } = await readScreenPixels(page);
  const isInk = (y: number) => getPixel({ x, y })[0] < 215;
  const rows = Array.from({ length: bottom - top }, (_, index) => top + index);
  return rows.filter((y) => isInk(y) && !isInk(y - 1));
}
