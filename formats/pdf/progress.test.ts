import '@/testing/installPhoneTextDecoder';

import { createExportJob, runExporter } from '@/testing/createExportFixture';
import { createDrawnSheet } from '@/testing/createLibraryFixture';

import { exportPdf } from './exportPdf';

it('reports progress within a page of dense ink', async () => {
  const actual = [];
  const onProgress = (fraction) => actual.push(fraction);
  await runExporter(exportPdf, createExportJob([createDrawnSheet(625, 2)], { onProgress }));
  expect(actual).toEqual([0.4, 0.8, 1]);
});
