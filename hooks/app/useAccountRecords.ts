import { useStore } from 'zustand';

import type { AccountRecordKind } from '@/core/records/accountRecord';
import type { AccountRecordsState } from '@/storage/projects/Library';

import { useApp } from './useApp';

/** Returns the account's records of one kind, oldest first. */
export function useAccountRecords<Kind extends AccountRecordKind>(
  kind: Kind,
): AccountRecordsState[Kind] {
  return useStore(useApp().library.recordStore, (state) => state[kind]);
}
