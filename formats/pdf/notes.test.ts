import '@/testing/installPhoneTextDecoder';

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { createExportJob, createLayerWith, runExporter } from '@/testing/createExportFixture';
import { createTestSheet } from '@/testing/createToolDriver';
import { createTestNote } from '@/testing/draftingFixtures';
import { readPdfText, renderPdfPage } from '@/testing/poppler';
import { createTestInkResources } from '@/testing/skia';

import { exportPdf } from './exportPdf';

function exportNote(text, options = {}) {
  const layers = [createLayerWith([createTestNote(text)])];
  const sheet = createTestSheet({ layers, paper: { widthMm: 210, heightMm: 297 } });
  return runExporter(exportPdf, createExportJob([sheet], options));
}

it('keeps the note “Кухня ≥ 9 m²” intact', async () => {
  expect(readPdfText(await exportNote('Кухня ≥ 9 m²')).trim()).toBe('Кухня ≥ 9 m²');
});

it('shows the glyphs of the note “厨房”', async () => {
  const fontPath = execFileSync('fc-match', ['-f', '%{file}', ':lang=zh-cn']).toString();
  const resources = createTestInkResources([new Uint8Array(readFileSync(fontPath))]);
  const renderNote = async (text) => renderPdfPage(await exportNote(text, { resources }), 72).data;
  // Two blank pages, or two runs of missing-glyph boxes, would be equal.
  expect((await renderNote('厨房')).equals(await renderNote('卧室'))).toBe(false);
});
