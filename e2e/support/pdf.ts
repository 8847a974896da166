import type { Page } from '@playwright/test';

import { pickFile } from './files';
import { continueOffline, createProject, getButton, tapButton } from './projects';

export function createPdfFile(buffer: Buffer, name = 'Tender.pdf') {
  return { name, mimeType: 'application/pdf', buffer };
}

export const getPageCard = (page: Page, pageNumber: number) =>
  page.getByRole('checkbox', { name: `Page ${pageNumber}`, exact: true });

/** From Welcome to the PDF manager, in a new project, "Studio". */
export async function openPdfManager(page: Page, file: Parameters<typeof pickFile>[1]) {
  await continueOffline(page);
  await createProject(page, 'Studio');
  await tapButton(page, 'New sheet');
  await pickFile(page, file, () => tapButton(page, 'PDF'));
}

export async function unlockPdf(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tapButton(page, 'Unlock');
}

/** From the PDF manager to Project, or to the canvas for a single page. */
export async function importAllPages(page: Page, pageCount: number) {
  if (pageCount > 1) await tapButton(page, 'Select all');
  const importButton = getButton(
    page,
    pageCount > 1 ? `Import ${pageCount} pages` : 'Import 1 page',
  );
  await importButton.tap();
  await importButton.waitFor({ state: 'hidden', timeout: 90_000 });
}

/** Hands a file to the app as "Open in" does. */
export async function dropFile(page: Page, { name, buffer }: ReturnType<typeof createPdfFile>) {
  await page.evaluate(
    ({ name, bytes }) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], name));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, bytes: [...buffer] },
  );
}
