import { useCallback } from 'react';

import { useApp, useSettings } from '@/hooks/app/useApp';

const MAX_RECENT_COLOR_COUNT = 7;

interface InkColor {
  /** `#rrggbb` */
  readonly color: string;
  selectColor(color: string): void;
}

export function useInkColor(): InkColor {
  const { settingsStore } = useApp();
  return {
    color: useSettings((settings) => settings.color),
    selectColor: useCallback(
      (color: string) =>
        settingsStore.setState(({ recentColors }) => ({
          color,
          recentColors: [...new Set([color, ...recentColors])].slice(0, MAX_RECENT_COLOR_COUNT),
        })),
      [settingsStore],
    ),
  };
}
