import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import type { SyncStatus } from '@/storage/sync/SyncState';

import { SYNC_STATUS_TEXT, UPGRADE_REASONS } from './syncStatusText';

/** Returns a function that explains a status in a dialog, with the action that resolves it. */
export function useExplainSyncStatus(): (status: SyncStatus) => Promise<void> {
  const { feedback, sync, services } = useApp();
  const navigation = useAppNavigation();

  async function syncNow(): Promise<void> {
    await sync.syncNow();
    const { failure } = sync.store.getState();
    if (failure) feedback.showMessage({ text: failure });
  }

  const signIn = { label: 'Sign in', run: () => navigation.navigate('SignIn') };
  const actions: Partial<Record<SyncStatus, { label: string; run(): void }>> = {
    local: services.auth.isAvailable ? signIn : undefined,
    waiting: { label: 'Sync now', run: syncNow },
    downloading: { label: 'Sync now', run: syncNow },
  };

  return async (status) => {
    const { label, explanation } = SYNC_STATUS_TEXT[status];
    const reason = UPGRADE_REASONS[status];
    const upgrade = { label: 'Upgrade', run: () => navigation.navigate('Upgrade', { reason }) };
    const action = reason === undefined ? actions[status] : upgrade;
    const isConfirmed = await feedback.requestConfirmation({
      title: label,
      message: explanation,
      confirmLabel: action?.label ?? 'OK',
      cancelLabel: action ? 'Not now' : null,
    });
    if (isConfirmed) action?.run();
  };
}
