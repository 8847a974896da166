import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import { test } from '../support/fixtures';
import { checkImage } from './checkImage';
import { checkModel } from './checkModel';
import { checkPdf } from './checkPdf';
import { checkPrintedDimension } from './checkPrintedDimension';
import { checkVanishingPoints } from './checkVanishingPoints';
import type { SampleCheck } from './SampleCheck';

const CHECKS_BY_EXTENSION: Record<string, SampleCheck | undefined> = {
  '.dae': checkModel,
  '.glb': checkModel,
  '.gltf': checkModel,
  '.jpeg': checkImage,
  '.jpg': checkImage,
  '.obj': checkModel,
  '.pdf': checkPdf,
  '.png': checkImage,
  '.stl': checkModel,
  '.webp': checkImage,
};
const PHONE_ONLY_EXTENSIONS = ['.heic', '.heif'];

const directory = process.env.SAMPLES_DIRECTORY;
const entries = directory ? JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8')) : [];

for (const { file, expected } of entries) {
  const extension = extname(file).toLowerCase();
  const checkSample = CHECKS_BY_EXTENSION[extension];
  if (checkSample) {
    test(file, async ({ page, touch, openApp }) => {
      await openApp({ tier: 'pro' });
      await checkSample({ path: join(directory, file), expected }, { page, touch });
    });
  } else {
    const reason = PHONE_ONLY_EXTENSIONS.includes(extension)
      ? 'only a phone decodes HEIC'
      : `no importer for ${extension}`;
    test.skip(`${file} (${reason})`, () => {});
  }
  if (checkSample === checkImage && expected.printed_dimension) {
    test(`${file} prints true to scale`, async ({ page, touch, openApp }) => {
      await openApp();
      await checkPrintedDimension({ path: join(directory, file), expected }, { page, touch });
    });
  }
  if (checkSample === checkImage && expected.vanishing_points) {
    test(`${file} gives its vanishing points`, async ({ page, touch, openApp }) => {
      await openApp({ tier: 'pro' });
      await checkVanishingPoints({ path: join(directory, file), expected }, { page, touch });
    });
  }
}
