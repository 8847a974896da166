import { parseName } from '@/core/document/names';
import type { App } from '@/hooks/app/useApp';

/** Asks for a name, and stores the sheet, with its unsaved edits, as a template of the account. */
export function requestTemplateSave(
  { library, feedback }: App,
  projectId: string,
  sheet: { readonly id: string; readonly name: string },
): void {
  feedback.requestText({
    title: 'Save as template',
    label: 'Template name',
    initialText: sheet.name,
    submitLabel: 'Save template',
    async onSubmit(text) {
      const name = parseName('template', text);
      const content = await library.loadSheet(projectId, sheet.id);
      await library.putRecord('template', { name }, { ...content, isTemplate: true });
      feedback.showMessage({ text: `Saved “${name}”. Find it under New sheet, Template.` });
    },
  });
}
