import type { App } from '@/hooks/app/useApp';
import type { Underlay } from '@/types/document';
import { getErrorMessage } from '@/utils/UserFacingError';

export function showUnderlayError(
  { feedback, sync }: App,
  underlay: Underlay | null,
  error: unknown,
  retry: () => void,
): void {
  if (underlay && sync.store.getState().missingAssetIds.has(underlay.assetId)) {
    feedback.showMessage({ text: "The underlay hasn't synced yet. It appears when it arrives." });
  } else {
    feedback.showMessage({
      text: getErrorMessage(error, "Couldn't show the underlay."),
      action: { label: 'Try again', onPress: retry },
    });
  }
}
