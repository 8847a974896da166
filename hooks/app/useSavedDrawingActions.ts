import { parseName } from '@/core/document/names';
import { useLibraryAction } from '@/hooks/projects/useLibraryAction';

import { useApp } from './useApp';

const TEXTS = {
  stencil: { nameLabel: 'Stencil name', deletionNote: ' Placed copies stay.' },
  template: { nameLabel: 'Template name', deletionNote: '' },
};

interface SavedDrawing {
  readonly id: string;
  readonly name: string;
}

interface SavedDrawingActions {
  renameDrawing(drawing: SavedDrawing): void;
  deleteDrawing(drawing: SavedDrawing): Promise<void>;
}

/** For the account's records whose content is a sheet. */
export function useSavedDrawingActions(kind: keyof typeof TEXTS): SavedDrawingActions {
  const { library, feedback, services } = useApp();
  const runAction = useLibraryAction();
  const { nameLabel, deletionNote } = TEXTS[kind];

  return {
    renameDrawing: ({ id, name }) =>
      feedback.requestText({
        title: `Rename ${kind}`,
        label: nameLabel,
        initialText: name,
        submitLabel: 'Rename',
        onSubmit: (text) => library.putRecord(kind, { id, name: parseName(kind, text) }),
      }),
    deleteDrawing: ({ id, name }) =>
      runAction(`Couldn't delete the ${kind}.`, async () => {
        // A record whose content is unreadable can still be deleted, but not restored.
        const content = await library.loadRecordContent(kind, id).catch(() => undefined);
        await library.removeRecord(kind, id);
        services.haptics.play('destructive');
        const restoreDrawing = (): Promise<void> =>
          runAction(`Couldn't restore the ${kind}.`, () =>
            library.putRecord(kind, { id, name }, content),
          );
        const action = content && { label: 'Undo', onPress: restoreDrawing };
        feedback.showMessage({ text: `Deleted “${name}”.${deletionNote}`, action });
      }),
  };
}
