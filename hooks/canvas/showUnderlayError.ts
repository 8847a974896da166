import type { App } from '@/hooks/app/useApp';
import type { Underlay } from '@/types/document';

export function showUnderlayError(
  { feedback, sync }: App,
  underlay: Underlay | null,
  error: unknown,
): void {
  if (underlay && sync.store.getState().missingAssetIds.has(underlay.assetId)) {
    feedback.showMessage({ text: "The underlay hasn't synced yet. It appears when it arrives." });
  } else {
    feedback.showError(error, "Couldn't show the underlay.");
  }
}
