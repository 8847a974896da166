import { createEncryptedPdf, createPdf } from '@/testing/pdfFixtures';

import { getScaleChip, openLayers, closePanel } from '../support/canvas';
import { getPreviewImage } from '../support/export';
import { pickFile } from '../support/files';
import { setPreviewControls, test } from '../support/fixtures';
import {
  createPdfFile,
  dropFile,
  getPageCard,
  importAllPages,
  openPdfManager,
  unlockPdf,
} from '../support/pdf';
import { continueOffline, tapButton } from '../support/projects';
import { saveScreenshots } from '../support/screenshots';

function createPlanSet() {
  const pages = Array.from({ length: 12 }, (_, index) => {
    const size = index % 5 === 3 ? [842, 1191] : [1191, 842];
    const rooms = `10 w 120 200 600 460 re S 4 w 120 200 ${160 + index * 30} 460 re S 120 200 600 ${120 + index * 20} re S`;
    const border = `1 w 10 10 ${size[0] - 20} ${size[1] - 20} re S 10 10 ${size[0] - 20} 50 re S`;
    return {
      size,
      text: `A-${101 + index}   Plan 1:50   Detail 1:5`,
      content: `${border} ${rooms}`,
    };
  });
  return createPdf(pages);
}

test('a drawing set', async ({ page, touch, openApp }) => {
  await openApp({ tier: 'plus' });
  await continueOffline(page);
  await setPreviewControls(page, { isStalled: true });
  await dropFile(
    page,
    createPdfFile(await createPlanSet(), 'Harbour Road tender drawings rev C.pdf'),
  );
  await page.getByText('Opening the PDF').waitFor();
  await saveScreenshots(page, 'pdf-loading');
  await setPreviewControls(page, { isStalled: false });
  await getPageCard(page, 2).tap();
  await page.getByRole('img', { name: 'Preview of Page 6' }).waitFor();
  await saveScreenshots(page, 'pdf-manager');
  await setPreviewControls(page, { isStalled: true });
  await page.getByRole('button', { name: /^Import / }).tap();
  await page.getByText('Importing PDF').waitFor();
  await saveScreenshots(page, 'pdf-progress');
  await tapButton(page, 'Cancel');
  await setPreviewControls(page, { isStalled: false });
  await importAllPages(page, 12);
  await page.getByRole('button', { name: /^Open Page 2 / }).tap();
  await getScaleChip(page).tap();
  await page.getByRole('radio', { name: 'Use 1:50' }).waitFor();
  await saveScreenshots(page, 'pdf-printed-scale');
  await page.getByRole('radio', { name: 'Use 1:50' }).tap();
  await saveScreenshots(page, 'pdf-scale-offer');
  await touch.drag({ x: 90, y: 330 }, { x: 220, y: 420 });
  await saveScreenshots(page, 'pdf-canvas');
  await openLayers(page);
  await saveScreenshots(page, 'pdf-layers');
  await closePanel(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Export set');
  await page.getByRole('switch', { name: 'Only marked pages' }).first().tap();
  await getPreviewImage(page).waitFor();
  await saveScreenshots(page, 'pdf-export');
});

test('refused PDFs', async ({ page, openApp }) => {
  await openApp({ tier: 'plus' });
  await openPdfManager(page, createPdfFile(await createPdf(Array(240).fill({}))));
  await page.getByText('This PDF has 240 pages').waitFor();
  await saveScreenshots(page, 'pdf-refused');
  const file = createPdfFile(await createEncryptedPdf({ userPassword: 'lintel' }));
  await pickFile(page, file, () => tapButton(page, 'Choose another file'));
  await unlockPdf(page, 'wrong');
  await page.getByRole('alert').waitFor();
  await saveScreenshots(page, 'pdf-password');
});

test('a PDF on the free tier', async ({ page, openApp }) => {
  await openApp();
  await dropFile(page, createPdfFile(await createPdf([{}])));
  await page.getByText('PDF markup is part of Plus').waitFor();
  await saveScreenshots(page, 'pdf-locked');
});
