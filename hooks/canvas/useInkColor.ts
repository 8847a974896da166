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

/** The ink color, or `defaultColor` until the user has chosen a color for the first time. */
export function useToolColor(defaultColor: string | undefined): string {
  return useSettings(({ color, recentColors }) =>
    recentColors.length > 0 ? color : (defaultColor ?? color),
  );
}
