import type { Page } from '@playwright/test';

/** Returns every value of the preview's key-value store. */
export function readStoredValues(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open('plumbleaf-key-value'));
    const values = await getResult(database.transaction('values').objectStore('values').getAll());
    database.close();
    return values;
  });
}
