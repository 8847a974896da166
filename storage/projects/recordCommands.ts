import { truncateName } from '@/core/document/names';
import type { AccountRecord, AccountRecordKind } from '@/core/records/accountRecord';
import { createId } from '@/utils/createId';
import { UserFacingError } from '@/utils/UserFacingError';

import type { Library } from './Library';
import type { LibraryContext } from './LibraryContext';

type RecordCommands = Pick<Library, 'putRecord' | 'removeRecord' | 'loadRecordContent'>;

export function createRecordCommands(context: LibraryContext): RecordCommands {
  const { records } = context;

  return {
    putRecord: (kind, input, content) =>
      context.runExclusive(async () => {
        const id = input.id ?? createId();
        const previous = records.find({ kind, id })?.value;
        const sheet = content && { ...content, name: truncateName('sheet', content.name) };
        const record = {
          ...input,
          id,
          createdAt: previous?.createdAt ?? context.now(),
          updatedAt: Math.max(context.now(), (previous?.updatedAt ?? 0) + 1),
          sheets: sheet ? [await context.sheets.write(sheet)] : (previous?.sheets ?? []),
        };
        await records.writeEdit({ kind, id, value: record });
        return record as AccountRecord<typeof kind>;
      }),

    removeRecord: (kind, id) => context.runExclusive(() => context.deleteRecord({ kind, id })),

    async loadRecordContent(kind: AccountRecordKind, id: string) {
      const entry = records.find({ kind, id })?.value?.sheets[0];
      if (!entry) throw new UserFacingError('This item no longer exists.');
      return context.readEntry(entry);
    },
  };
}
