import DxfParser from 'dxf-parser';

import { readPsdLayers } from '@/testing/imageMagick';

import { closePanel, openImageCanvas, openLayers } from './support/canvas';
import { chooseExportOption, openExport, selectFormat, shareAs } from './support/export';
import { expect, test } from './support/fixtures';
import { createPlanImage } from './support/planImage';
import { tapButton } from './support/projects';

test('exports only the visible layers to PSD and DXF', async ({ page, touch, openApp }) => {
  await openApp({ tier: 'pro' });
  await openImageCanvas(page, createPlanImage());
  for (const y of [300, 360]) {
    await touch.drag({ x: 60, y }, { x: 300, y });
    await openLayers(page);
    await tapButton(page, y < 360 ? 'Add layer' : 'Hide Layer 1');
    await closePanel(page);
  }
  await openExport(page);
  await selectFormat(page, 'PSD');
  await chooseExportOption(page, 'Resolution', '72 dpi');

  const psd = await shareAs(page, 'PSD');
  const layerNames = readPsdLayers(psd.bytes).map(({ name }) => name);
  expect(layerNames).toEqual([expect.stringContaining('Survey'), 'Layer 2']);

  const dxf = await shareAs(page, 'DXF');
  const { entities } = new DxfParser().parseSync(dxf.bytes.toString());
  expect(entities).toMatchObject([{ type: 'LWPOLYLINE', layer: 'Layer 2' }]);
});
