import { useRef } from 'react';

import { parseName } from '@/core/document/names';
import type { AccountRecord } from '@/core/records/accountRecord';
import { useAccountRecords } from '@/hooks/app/useAccountRecords';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { useLibraryAction } from '@/hooks/projects/useLibraryAction';
import { useAddSheets } from '@/hooks/sheets/useAddSheets';
import type { TemplateKind } from '@/types/templates';
import { createId } from '@/utils/createId';

export type SavedTemplate = AccountRecord<'template'>;

interface TemplatesLogic {
  readonly savedTemplates: readonly SavedTemplate[];
  openBuiltInTemplate(template: TemplateKind): void;
  addSavedTemplate(template: SavedTemplate): Promise<void>;
  renameTemplate(template: SavedTemplate): void;
  deleteTemplate(template: SavedTemplate): Promise<void>;
}

export function useTemplatesLogic(projectId: string): TemplatesLogic {
  const { library, feedback, services } = useApp();
  const navigation = useAppNavigation();
  const addSheets = useAddSheets(projectId);
  const runAction = useLibraryAction();
  const isAddingRef = useRef(false);

  return {
    savedTemplates: useAccountRecords('template'),
    openBuiltInTemplate: (template) => navigation.navigate('BlankSheet', { projectId, template }),
    async addSavedTemplate({ id, name }) {
      if (isAddingRef.current) return;
      isAddingRef.current = true;
      await runAction("Couldn't add the sheet.", async () => {
        const content = await library.loadRecordContent('template', id);
        await addSheets([{ ...content, id: createId(), name, isTemplate: false }]);
      });
      isAddingRef.current = false;
    },
    renameTemplate: ({ id, name }) =>
      feedback.requestText({
        title: 'Rename template',
        label: 'Template name',
        initialText: name,
        submitLabel: 'Rename',
        onSubmit: (text) =>
          library.putRecord('template', { id, name: parseName('template', text) }),
      }),
    deleteTemplate: ({ id, name }) =>
      runAction("Couldn't delete the template.", async () => {
        // A template whose content is unreadable can still be deleted, but not restored.
        const content = await library.loadRecordContent('template', id).catch(() => undefined);
        await library.removeRecord('template', id);
        services.haptics.play('destructive');
        const restoreTemplate = (): Promise<void> =>
          runAction("Couldn't restore the template.", () =>
            library.putRecord('template', { id, name }, content),
          );
        const action = content && { label: 'Undo', onPress: restoreTemplate };
        feedback.showMessage({ text: `Deleted “${name}”.`, action });
      }),
  };
}
