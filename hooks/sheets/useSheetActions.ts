import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { useLibraryAction } from '@/hooks/projects/useLibraryAction';
import { requestTemplateSave } from '@/hooks/templates/requestTemplateSave';
import type { SheetSummary } from '@/types/document';

interface SheetActions {
  openSheet(sheet: SheetSummary): void;
  exportSheet(sheet: SheetSummary): void;
  renameSheet(sheet: SheetSummary): void;
  duplicateSheet(sheet: SheetSummary): void;
  saveTemplate(sheet: SheetSummary): void;
  deleteSheet(sheet: SheetSummary): void;
  /** Resolves to whether the stored order is the requested one. */
  moveSheet(fromIndex: number, toIndex: number): Promise<boolean>;
}

export function useSheetActions(projectId: string): SheetActions {
  const app = useApp();
  const { library, feedback, services } = app;
  const navigation = useAppNavigation();
  const runAction = useLibraryAction();
  return {
    openSheet: ({ id }) => navigation.navigate('Canvas', { projectId, sheetId: id }),
    exportSheet: ({ id }) => navigation.navigate('Export', { projectId, sheetId: id }),
    renameSheet: ({ id, name }) =>
      feedback.requestText({
        title: 'Rename sheet',
        label: 'Sheet name',
        initialText: name,
        submitLabel: 'Rename',
        onSubmit: (text) => library.renameSheet(projectId, id, text),
      }),
    duplicateSheet: ({ id }) =>
      runAction("Couldn't duplicate the sheet.", () => library.duplicateSheet(projectId, id)),
    saveTemplate: (sheet) => requestTemplateSave(app, projectId, sheet),
    deleteSheet: ({ id, name }) =>
      runAction("Couldn't delete the sheet.", async () => {
        const undoDeletion = await library.deleteSheet(projectId, id);
        services.haptics.play('destructive');
        feedback.showMessage({
          text: `Deleted “${name}”.`,
          action: {
            label: 'Undo',
            onPress: () => runAction("Couldn't restore the sheet.", undoDeletion),
          },
        });
      }),
    async moveSheet(fromIndex, toIndex) {
      if (fromIndex === toIndex) return true;
      const sheetIds = library.store.getState().sheets[projectId].map((sheet) => sheet.id);
      sheetIds.splice(toIndex, 0, ...sheetIds.splice(fromIndex, 1));
      services.haptics.play('reorder');
      try {
        await library.reorderSheets(projectId, sheetIds);
        return true;
      } catch (error) {
        feedback.showError(error, "Couldn't reorder the sheets.");
        return false;
      }
    },
  };
}
