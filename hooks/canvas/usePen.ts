import { getUsablePen } from '@/core/pens/getUsablePen';
import { PENS, type PenSettings } from '@/core/pens/pens';
import { useApp, useSettings } from '@/hooks/app/useApp';
import { useTier } from '@/hooks/tiers/useFeatureGate';
import type { PenKind } from '@/types/elements';

interface PenControls {
  readonly pen: PenKind;
  readonly settings: PenSettings;
  selectPen(pen: PenKind): void;
  /** Each pen keeps its own width and opacity. */
  adjustPen(changes: Partial<PenSettings>): void;
}

export function usePenSettings(pen: PenKind): PenSettings {
  return useSettings(({ penSettings }) => penSettings[pen] ?? PENS[pen].defaults);
}

export function usePen(): PenControls {
  const { settingsStore } = useApp();
  const selectedPen = useSettings((state) => state.pen);
  const pen = getUsablePen(selectedPen, useTier());
  const settings = usePenSettings(pen);
  return {
    pen,
    settings,
    selectPen: (nextPen) => settingsStore.setState({ pen: nextPen }),
    adjustPen: (changes) =>
      settingsStore.setState(({ penSettings }) => ({
        penSettings: { ...penSettings, [pen]: { ...settings, ...changes } },
      })),
  };
}
