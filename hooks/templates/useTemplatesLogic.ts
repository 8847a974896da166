import { useRef } from 'react';

import type { AccountRecord } from '@/core/records/accountRecord';
import { useAccountRecords } from '@/hooks/app/useAccountRecords';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { useSavedDrawingActions } from '@/hooks/app/useSavedDrawingActions';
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
  const { library } = useApp();
  const navigation = useAppNavigation();
  const addSheets = useAddSheets(projectId);
  const runAction = useLibraryAction();
  const { renameDrawing, deleteDrawing } = useSavedDrawingActions('template');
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
    renameTemplate: renameDrawing,
    deleteTemplate: deleteDrawing,
  };
}
