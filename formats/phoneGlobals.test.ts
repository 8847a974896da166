import { createExportJob, createLayerWith, createLine } from '@/testing/createExportFixture';
import { createPdfSheet } from '@/testing/createPdfExport';
import { createTestSheet } from '@/testing/createToolDriver';
import { runWithPhoneGlobals } from '@/testing/phoneGlobals';
import { readPdfText } from '@/testing/poppler';

import { EXPORT_FORMATS } from './export/exportFormats';

/** Runs `task` as the phone does after index.ts has installed its polyfill. */
function runAfterEntry(task) {
  return runWithPhoneGlobals(() => {
    jest.isolateModules(() => jest.requireActual('@/utils/installTextDecoder'));
    return task();
  });
}

it('hides the globals that only Node has', async () => {
  const actual = await runAfterEntry(async () =>
    ['Buffer', 'WebAssembly', 'crypto'].filter((name) => name in globalThis),
  );
  expect(actual).toEqual([]);
});

it("cannot decode Latin-1 without the entry's polyfill", async () => {
  await expect(runWithPhoneGlobals(async () => new TextDecoder('latin1'))).rejects.toThrow();
});

it.each(EXPORT_FORMATS)('loads and runs the $label exporter', async ({ loadExporter }) => {
  const sheet = createTestSheet({
    paper: { widthMm: 297, heightMm: 210 },
    layers: [createLayerWith([createLine({}, [500, 500, 900, 500])])],
  });
  const job = createExportJob([sheet], { dpi: 30, pageOptions: { hasTitleBlock: true } });
  let byteCount = 0;

  await runAfterEntry(async () => {
    const exportFile = await loadExporter();
    await exportFile(job, async (bytes) => void (byteCount += bytes.length));
  });

  expect(byteCount).toBeGreaterThan(500);
});

it('copies a page of an imported PDF', async () => {
  let pdf;

  await runAfterEntry(async () => {
    const { createPdfBytes } = await import('@/testing/pdfFixtures');
    const asset = await createPdfBytes([{ text: 'Ground floor', content: ['q', 'Q'] }, {}]);
    const exportFile = await EXPORT_FORMATS[0].loadExporter();
    await exportFile(
      createExportJob([createPdfSheet()], { asset }),
      async (bytes) => void (pdf = bytes),
    );
  });

  expect(readPdfText(pdf)).toContain('Ground floor');
});
