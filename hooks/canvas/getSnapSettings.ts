import type { SnapSettings } from '@/core/snapping/Snap';
import type { App } from '@/hooks/app/useApp';

export function getSnapSettings({ settingsStore, services }: App): SnapSettings | undefined {
  const { isSnappingEnabled, isGridVisible } = settingsStore.getState();
  if (!isSnappingEnabled) return undefined;
  return { isGridVisible, onSnap: () => services.haptics.play('snap') };
}
