import { parseName } from '@/core/document/names';
import type { AccountRecord } from '@/core/records/accountRecord';
import { useApp } from '@/hooks/app/useApp';
import { useLibraryAction } from '@/hooks/projects/useLibraryAction';

interface CustomStencilActions {
  renameStencil(): void;
  deleteStencil(): Promise<unknown>;
}

export function useCustomStencilActions({
  id,
  name,
}: AccountRecord<'stencil'>): CustomStencilActions {
  const { library, feedback, services } = useApp();
  const runAction = useLibraryAction();
  return {
    renameStencil: () =>
      feedback.requestText({
        title: 'Rename stencil',
        label: 'Stencil name',
        initialText: name,
        submitLabel: 'Rename',
        onSubmit: (text) => library.putRecord('stencil', { id, name: parseName('stencil', text) }),
      }),
    deleteStencil: () =>
      runAction("Couldn't delete the stencil.", async () => {
        // A stencil that cannot be read can still be deleted, only without Undo.
        const content = await library.loadRecordContent('stencil', id).catch(() => null);
        await library.removeRecord('stencil', id);
        services.haptics.play('destructive');
        const text = `Deleted “${name}”. Placed copies stay.`;
        if (!content) return feedback.showMessage({ text });
        const onPress = (): Promise<unknown> =>
          runAction("Couldn't restore the stencil.", async () => {
            await library.putRecord('stencil', { id, name }, content);
          });
        feedback.showMessage({ text, action: { label: 'Undo', onPress } });
      }),
  };
}
