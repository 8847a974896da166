import { getRecordKey } from '@/core/records/recordKinds';
import { useApp } from '@/hooks/app/useApp';
import { useStoreWhileFocused } from '@/hooks/app/useStoreWhileFocused';
import type { SyncState, SyncStatus } from '@/storage/sync/SyncState';

export function useSyncState<T>(select: (state: SyncState) => T): T {
  return useStoreWhileFocused(useApp().sync.store, select);
}

export function useProjectSyncStatus(projectId: string): SyncStatus {
  const key = getRecordKey({ kind: 'project', id: projectId });
  return useSyncState((state) => state.statuses[key] ?? 'waiting');
}
