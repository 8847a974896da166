import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { createExportJob, createLayerWith, createLine } from '@/testing/createExportFixture';
import { createTestSheet } from '@/testing/createToolDriver';
import { runAfterEntry } from '@/testing/phoneGlobals';

import { EXPORT_FORMATS } from './exportFormats';
import { writeExportFile } from './writeExportFile';

it.each(EXPORT_FORMATS)("writes a set as $label with only a phone's globals", async (format) => {
  const layers = [createLayerWith([createLine({ pen: 'pencil' }, [0, 0, 200, 200])])];
  const sheets = [createTestSheet({ layers, name: 'Кухня' }), createTestSheet({ layers })];
  const job = createExportJob(sheets, { dpi: 72, pageOptions: { hasTitleBlock: true } });
  const files = createMemoryFileStore();

  const { path } = await runAfterEntry(() => writeExportFile(format, job, files));

  const signature = String.fromCharCode(...(await files.read(path)).subarray(0, 2));
  expect(signature).toBe(format.isMultiPage ? '%P' : 'PK');
});
