import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

type FileInput = string | { name: string; mimeType: string; buffer: Buffer };

/** Runs `openPicker`, and answers the picker with a file given by its path or its content. */
export async function pickFile(page: Page, file: FileInput, openPicker: () => Promise<unknown>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(file);
}

/** Runs `startSharing`, and returns the file that the app hands to the share sheet. */
export async function captureSharedFile(page: Page, startSharing: () => Promise<unknown>) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    startSharing(),
  ]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
}
