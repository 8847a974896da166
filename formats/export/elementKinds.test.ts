import '@/testing/installPhoneTextDecoder';

import fc from 'fast-check';

import { SELECTABLE_ELEMENTS } from '@/testing/arbitraries';
import { createExportJob, createLayerWith, runExporter } from '@/testing/createExportFixture';
import { createTestSheet } from '@/testing/createToolDriver';

import { EXPORT_FORMATS } from './exportFormats';

const PAPER = { widthMm: 148, heightMm: 148 };

async function exportLayers(format, layers) {
  const sheet = createTestSheet({ paper: PAPER, layers: [createLayerWith([]), ...layers] });
  return runExporter(await format.loadExporter(), createExportJob([sheet], { dpi: 36 }));
}

describe.each(EXPORT_FORMATS)('$label', (format) => {
  it.each(Object.keys(SELECTABLE_ELEMENTS))(
    'holds a visible %s, and not a hidden one',
    async (kind) => {
      const [, element] = fc.sample(SELECTABLE_ELEMENTS[kind], { seed: 1, numRuns: 2 });
      const visible = await exportLayers(format, [createLayerWith([element])]);
      const hidden = await exportLayers(format, [createLayerWith([element], { visible: false })]);
      expect(visible.length).toBeGreaterThan(hidden.length);
    },
  );
});
