import { expect, type Locator, type Page } from '@playwright/test';

import { pickFile } from './files';

interface BlankSheet {
  name?: string;
  /** The labels of the form's choices, such as "A3", "m" and "1:100". */
  paper?: string;
  units?: string;
  scale?: string;
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** On a slow machine a sliding screen can rest for two frames, which Playwright takes as stable. */
async function tapAfterTransition(target: Locator) {
  await target.evaluate(async (element) => {
    for (let node = element.parentElement; node; node = node.parentElement) {
      const isScreenSized = node.offsetWidth === innerWidth && node.offsetHeight >= innerHeight;
      if (!isScreenSized || node.style.transform === '') continue;
      while (node.getBoundingClientRect().top > 0.5) await new Promise(requestAnimationFrame);
    }
  });
  await target.tap();
}

export function tapButton(page: Page, name: string) {
  return tapAfterTransition(getButton(page, name));
}

export function chooseOption(page: Page, name: string) {
  return tapAfterTransition(page.getByRole('radio', { name, exact: true }));
}

export async function chooseMenuItem(page: Page, menuLabel: string, name: string) {
  await tapButton(page, menuLabel);
  // Until then the menu is still being placed, and a tap could land on its backdrop.
  await expect(page.getByTestId('menu-surface')).toHaveCSS('opacity', '1');
  const item = page.getByRole('menuitem', { name, exact: true });
  await item.tap();
  await expect(item).toBeHidden();
}

/** From Welcome to Projects. */
export function continueOffline(page: Page) {
  return tapButton(page, 'Continue offline');
}

/** From Projects to the new project's screen. */
export async function createProject(page: Page, name: string) {
  await tapButton(page, 'New project');
  await page.getByRole('textbox', { name: 'Project name' }).fill(name);
  await tapButton(page, 'Create');
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** From Project to the new sheet's canvas. By default it is "Sheet 1", unbounded, at 1:50 m. */
export async function createBlankSheet(page: Page, sheet?: BlankSheet) {
  await tapButton(page, 'New sheet');
  await tapButton(page, 'Blank paper');
  await submitSheetForm(page, sheet);
}

/** Completes the form of blank paper or of a built-in template. */
export async function submitSheetForm(page: Page, { name, paper, units, scale }: BlankSheet = {}) {
  if (name) await page.getByRole('textbox', { name: 'Sheet name' }).fill(name);
  for (const choice of [paper, units, scale]) {
    if (choice) await chooseOption(page, choice);
  }
  await tapButton(page, 'Create sheet');
  await expect(getButton(page, 'Create sheet')).toBeHidden();
}

/** From Project to the new sheet's canvas. The sheet is named after the file. */
export async function createImageSheet(page: Page, file: Parameters<typeof pickFile>[1]) {
  await tapButton(page, 'New sheet');
  await pickFile(page, file, () => tapButton(page, 'Image file'));
  await expect(getButton(page, 'Image file')).toBeHidden({ timeout: 90_000 });
}

/** From Projects, where a reload arrives, to a sheet's canvas. */
export async function openSheet(page: Page, projectName: string, sheetName: string) {
  await tapButton(page, `Open ${projectName}`);
  await tapButton(page, `Open ${sheetName}`);
}
