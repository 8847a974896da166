import '@/testing/installPhoneTextDecoder';

import { applyTemplate } from '@/core/templates/applyTemplate';
import { createExportJob, createLayerWith, runExporter } from '@/testing/createExportFixture';
import { createRectangle, createTestFill } from '@/testing/createTestFill';
import { createTestSheet } from '@/testing/createToolDriver';
import { listPdfImages, readPdfText } from '@/testing/poppler';

import { exportPdf } from './exportPdf';

it('exports a hatched fill on a template as vectors and text', async () => {
  const fill = createTestFill([createRectangle(400, 400, 1000, 800)], { hatch: 'brick' });
  const sheet = createTestSheet({
    scaleRatio: 50,
    paper: { widthMm: 210, heightMm: 297 },
    layers: [createLayerWith([fill])],
  });

  const pdf = await runExporter(exportPdf, createExportJob([applyTemplate(sheet, 'siteSurvey')]));

  expect(listPdfImages(pdf)).not.toContain('image');
  expect(readPdfText(pdf)).toMatch(/20\.00 m²[^]*1:50 at A4/);
});
