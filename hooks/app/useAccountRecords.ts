import type { AccountRecordKind } from '@/core/records/accountRecord';
import type { AccountRecordsState } from '@/storage/projects/Library';

import { useApp } from './useApp';
import { useStoreWhileFocused } from './useStoreWhileFocused';

/** Returns the account's records of one kind, oldest first. */
export function useAccountRecords<Kind extends AccountRecordKind>(
  kind: Kind,
): AccountRecordsState[Kind] {
  return useStoreWhileFocused(useApp().library.recordStore, (state) => state[kind]);
}
