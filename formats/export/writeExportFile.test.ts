import '@/testing/installPhoneTextDecoder';

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PNG } from 'pngjs';

import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import * as surfaces from '@/rendering/createSurface';
import {
  createExportJob,
  createLayerWith,
  createLine,
  getPixel,
} from '@/testing/createExportFixture';
import { createTestSheet } from '@/testing/createToolDriver';
import { CancelledError } from '@/utils/runInSlices';

import { EXPORT_FORMATS } from './exportFormats';
import { writeExportFile } from './writeExportFile';

const A1 = { widthMm: 841, heightMm: 594 };
const SMALL_PAPER = { widthMm: 30, heightMm: 20 };

function getFormat(label) {
  return EXPORT_FORMATS.find((format) => format.label === label);
}

async function exportSheets(label, sheets, options = {}) {
  const files = createMemoryFileStore();
  const file = await writeExportFile(getFormat(label), createExportJob(sheets, options), files);
  return { ...file, bytes: Buffer.from(await files.read(file.path)) };
}

function createSmallSheet(properties = {}) {
  const layers = [createLayerWith([createLine({}, [50, 100, 250, 100])])];
  return createTestSheet({ paper: SMALL_PAPER, layers, ...properties });
}

describe('PNG', () => {
  it('writes A1 at 300 dpi as 9933 × 7016 px, with no surface above 8192 px', async () => {
    const createSurface = jest.spyOn(surfaces, 'createSurface');
    const layers = [createLayerWith([createLine({}, [0, 0, 8410, 5940])])];
    const { bytes } = await exportSheets('PNG', [createTestSheet({ paper: A1, layers })], {
      dpi: 300,
    });

    expect([bytes.readUInt32BE(16), bytes.readUInt32BE(20)]).toEqual([9933, 7016]);
    expect(Math.max(...createSurface.mock.calls.flat())).toBe(8192);
  }, 180_000);

  it('joins strips and columns without a gap', async () => {
    const layers = [createLayerWith([createLine({}, [0, 0, 9000, 600])])];
    const sheet = createTestSheet({ paper: { widthMm: 900, heightMm: 60 }, layers });
    const image = PNG.sync.read((await exportSheets('PNG', [sheet])).bytes);

    const diagonal = Array.from({ length: 9000 }, (_, x) => getPixel(image, x, Math.floor(x / 15)));
    expect(new Set(diagonal.map(String))).toEqual(new Set(['0,0,0,255']));
    expect(getPixel(image, 8999, 0)).toEqual([255, 255, 255, 255]);
  });

  it('records its resolution in pixels per meter', async () => {
    const { bytes } = await exportSheets('PNG', [createSmallSheet()], { dpi: 300 });
    expect(bytes.readUInt32BE(bytes.indexOf('pHYs') + 4)).toBe(11811);
  });

  it('is transparent beside the ink on request', async () => {
    const { bytes } = await exportSheets('PNG', [createSmallSheet()], { isTransparent: true });
    const image = PNG.sync.read(bytes);
    expect([getPixel(image, 150, 10)[3], getPixel(image, 150, 100)[3]]).toEqual([0, 255]);
  });
});

describe('JPEG', () => {
  it('records its resolution in the JFIF segment', async () => {
    const { bytes } = await exportSheets('JPEG', [createSmallSheet()], { dpi: 300 });
    expect(bytes.toString('hex', 6, 18)).toBe('4a46494600' + '0101' + '01' + '012c012c');
  });

  it('refuses A1 at 300 dpi, and names the largest resolution', async () => {
    const exporting = exportSheets('JPEG', [createTestSheet({ paper: A1 })], { dpi: 300 });
    await expect(exporting).rejects.toThrow('The largest resolution that fits is 247 dpi.');
  });
});

it('packs several images into one valid ZIP archive with distinct names', async () => {
  const sheets = [createSmallSheet({ name: '../Plan' }), createSmallSheet({ name: '../Plan' })];
  const { path, bytes } = await exportSheets('PNG', sheets);
  const directory = mkdtempSync(join(tmpdir(), 'export-'));
  writeFileSync(join(directory, 'set.zip'), bytes);
  const report = execFileSync('unzip', ['-t', join(directory, 'set.zip')]).toString();
  rmSync(directory, { recursive: true });

  expect(path).toBe('cache/exports/Garden studio.zip');
  expect(report).toMatch(/01 \.\.-Plan\.png +OK\s+testing: 02 \.\.-Plan\.png +OK/);
});

it.each(['PDF', 'PNG'])('leaves no file when a %s export is cancelled', async (label) => {
  const files = createMemoryFileStore();
  const controller = new AbortController();
  const job = createExportJob([createSmallSheet(), createSmallSheet()], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(writeExportFile(getFormat(label), job, files)).rejects.toThrow(CancelledError);
  expect(await files.list('cache/exports')).toEqual([]);
});

it('removes the previous export', async () => {
  const files = createMemoryFileStore();
  await writeExportFile(getFormat('PDF'), createExportJob([createSmallSheet()]), files);
  await writeExportFile(getFormat('PNG'), createExportJob([createSmallSheet()]), files);
  expect(await files.list('cache/exports')).toEqual(['Garden studio.png']);
});
